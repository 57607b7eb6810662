import type * as z from 'zod';
import type { Scope } from '../db/scope';
import { markDeleted, requireRecord, saveRecords } from '../db/store';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { goalRecord } from '../records/schemas';
import { milestonesOf, settleGoal } from './milestones';

export const goalDraft = goalRecord
  .pick({ targetDate: true, linkedAccountId: true })
  .extend({ name: field.typedName, targetAmount: field.typedAmount });
export type GoalDraft = z.input<typeof goalDraft>;

export async function saveGoal(scope: Scope, draft: GoalDraft, id?: Id): Promise<Id> {
  const details = field.parsed(goalDraft, draft);
  const before = id ? await requireRecord(scope.db, 'goals', id) : undefined;
  if (details.linkedAccountId && details.linkedAccountId !== before?.linkedAccountId) {
    await requireRecord(scope.db, 'accounts', details.linkedAccountId, 'linkedAccountId');
  }
  const goal = { id: scope.newId(), status: 'active' as const, createdAt: scope.now, ...before, ...details };
  await settleGoal(scope, goal, { revises: before !== undefined && details.targetAmount > before.targetAmount });
  return goal.id;
}

export async function setGoalArchived(scope: Scope, id: Id, archived: boolean): Promise<void> {
  const goal = await requireRecord(scope.db, 'goals', id);
  if (archived) return saveRecords(scope.db, 'goals', [{ ...goal, status: 'archived' }]);
  if (goal.status !== 'archived') return;
  const onceCompleted = (await milestonesOf(scope, id)).some(({ percent }) => percent === 100);
  await settleGoal(scope, { ...goal, status: onceCompleted ? 'completed' : 'active' }, { revises: true });
}

export function removeGoal({ db, now }: Scope, id: Id): Promise<void> {
  return markDeleted(db, 'goals', id, now);
}
