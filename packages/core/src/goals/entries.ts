import sql from 'sql-template-tag';
import type * as z from 'zod';
import type { Scope } from '../db/scope';
import { findRecord, insertRecords, requireRecord } from '../db/store';
import { retireVersion, versionChain } from '../db/versions';
import { findHousehold, requirePartner, usualPartner } from '../household/household';
import type { Minor } from '../money/minor';
import * as field from '../records/fields';
import type { Id } from '../records/fields';
import { goalEntryRecord, type GoalEntryRecord, type GoalRecord, type Partner } from '../records/schemas';
import { Refusal } from '../refusal';
import { milestonesOf, netSaved, settleGoal } from './milestones';
import { newlyReached, progressOf, savingEffect, type GoalProgress, type MilestonePercent } from './progress';

export const goalEntryDraft = goalEntryRecord
  .pick({ kind: true, date: true, partner: true })
  .extend({ amount: field.typedAmount, note: field.typedText(field.LONGEST_NOTE) });
export type GoalEntryDraft = z.input<typeof goalEntryDraft>;

type Saving = Pick<GoalEntryRecord, 'kind' | 'amount'>;

/** What a new or corrected entry is judged against. */
export interface GoalEntryBasis {
  goal: GoalRecord;
  /** Contributions less withdrawals, the original included. */
  total: Minor;
  fired: MilestonePercent[];
  /** The entry being corrected or voided. */
  original: GoalEntryRecord | null;
  lastPartner: Partner;
}

export async function goalEntryBasis(scope: Scope, goalId: Id, originalId?: Id): Promise<GoalEntryBasis | null> {
  const goal = await findRecord(scope.db, 'goals', goalId);
  const original = originalId ? await findRecord(scope.db, 'goalEntries', originalId) : null;
  if (!goal || original === undefined) return null;
  const last = await scope.db.value<Partner | undefined>(
    sql`SELECT partner FROM goalEntries WHERE supersedesId IS NULL ORDER BY seq DESC LIMIT 1`,
  );
  return {
    goal,
    original,
    total: await netSaved(scope, goalId),
    fired: (await milestonesOf(scope, goalId)).map(({ percent }) => percent),
    lastPartner: last ?? usualPartner(await findHousehold(scope)),
  };
}

export interface GoalEntryOutcome extends GoalProgress {
  /** Milestones that saving would fire, for good. */
  crosses: MilestonePercent[];
  /** Why it can't be saved. */
  refusal: Refusal | null;
}

/** What saving `entry` in place of the original would do. Null voids the original. */
export function goalEntryOutcome(
  { goal, total, fired, original }: GoalEntryBasis,
  entry: Saving | null,
): GoalEntryOutcome {
  const without = total - (original ? savingEffect(original) : 0);
  const after = without + (entry ? savingEffect(entry) : 0);
  let refusal = null;
  // An imported total may be below zero already. What raises it is always allowed.
  if (after < 0 && after < total) {
    refusal =
      entry?.kind === 'withdrawal' && original?.kind !== 'contribution'
        ? new Refusal('withdrawalTooLarge', { at: 'amount', amount: Math.max(0, without) })
        : new Refusal('goalShortfall', {
            at: entry ? 'amount' : undefined,
            amount: -after,
            available: Math.max(0, total),
          });
  }
  return { ...progressOf(after, goal.targetAmount), crosses: newlyReached(after, goal.targetAmount, fired), refusal };
}

/** Adds an entry, replaces one, or with no draft voids one. */
async function applyEntry(scope: Scope, goalId: Id, draft: GoalEntryDraft | null, originalId?: Id): Promise<Id> {
  const details = draft && field.parsed(goalEntryDraft, draft);
  const basis = await goalEntryBasis(scope, goalId, originalId);
  if (!basis) throw new Refusal('notFound');
  if (basis.goal.status === 'archived') throw new Refusal('goalArchived');
  if (originalId) await retireVersion(scope.db, 'goalEntries', originalId, details ? 'superseded' : 'voided');
  const { refusal } = goalEntryOutcome(basis, details);
  if (refusal) throw refusal;

  const id = scope.newId();
  if (details) {
    await requirePartner(scope, details.partner);
    await insertRecords(scope.db, 'goalEntries', [
      { ...details, id, goalId, status: 'active', supersedesId: originalId ?? null, createdAt: scope.now },
    ]);
  }
  await settleGoal(scope, basis.goal, { partner: details?.partner, revises: originalId !== undefined });
  return id;
}

export function addGoalEntry(scope: Scope, goalId: Id, draft: GoalEntryDraft): Promise<Id> {
  return applyEntry(scope, goalId, draft);
}

export async function correctGoalEntry(scope: Scope, id: Id, draft: GoalEntryDraft): Promise<Id> {
  return applyEntry(scope, (await requireRecord(scope.db, 'goalEntries', id)).goalId, draft, id);
}

export async function voidGoalEntry(scope: Scope, id: Id): Promise<void> {
  await applyEntry(scope, (await requireRecord(scope.db, 'goalEntries', id)).goalId, null, id);
}

/** Every version of the entry, newest first. Empty when it is unknown. */
export function goalEntryHistory({ db }: Scope, id: Id): Promise<GoalEntryRecord[]> {
  return versionChain(db, 'goalEntries', id);
}
