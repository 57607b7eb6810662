import sql, { join, raw } from 'sql-template-tag';
import type { Scope } from '../db/scope';
import { insertRecords, saveRecords, selectRecords } from '../db/store';
import type { Minor } from '../money/minor';
import type { Id } from '../records/fields';
import type { GoalRecord, MilestoneRecord, Partner } from '../records/schemas';
import { newlyReached, savingEffect, type MilestonePercent } from './progress';

/** SQL for what a goal entry adds. */
export const SIGNED_SAVING = raw(`iif(kind = 'contribution', amount, -amount)`);

/** Contributions less withdrawals. Only an import can make it negative. */
export function netSaved({ db }: Scope, goalId: Id): Promise<Minor> {
  return db.value(
    sql`SELECT coalesce(sum(${SIGNED_SAVING}), 0) FROM goalEntries WHERE goalId = ${goalId} AND status = 'active'`,
  );
}

export function milestonesOf({ db }: Scope, goalId: Id): Promise<MilestoneRecord[]> {
  return selectRecords(db, 'milestones', sql`WHERE goalId = ${goalId} ORDER BY percent`);
}

/** The most the goal ever held, taking entries in the order saved and each correction in its original's place. */
async function highestSaved({ db }: Scope, goalId: Id): Promise<Minor> {
  const entries = await selectRecords(db, 'goalEntries', sql`WHERE goalId = ${goalId} ORDER BY seq`);
  const correctionOf = new Map(entries.map((entry) => [entry.supersedesId, entry]));
  let [held, highest] = [0, 0];
  for (let entry of entries.filter(({ supersedesId }) => supersedesId === null)) {
    for (let newer = correctionOf.get(entry.id); newer; newer = correctionOf.get(entry.id)) entry = newer;
    if (entry.status === 'active') held += savingEffect(entry);
    highest = Math.max(highest, held);
  }
  return highest;
}

export interface GoalChange {
  /** Who made it, where an entry did. */
  partner?: Partner;
  /** It may have undone what once met the target: a correction, a void or a higher target. */
  revises: boolean;
}

/** Stores the goal with the status its entries give it, and fires each milestone that is crossed for the first time. */
export async function settleGoal(scope: Scope, goal: GoalRecord, { partner, revises }: GoalChange): Promise<void> {
  const saved = await netSaved(scope, goal.id);
  const { id: goalId, targetAmount } = goal;
  const staysCompleted =
    goal.status === 'completed' && (!revises || (await highestSaved(scope, goalId)) >= targetAmount);
  const reached = saved >= targetAmount || staysCompleted ? 'completed' : 'active';
  await saveRecords(scope.db, 'goals', [{ ...goal, status: goal.status === 'archived' ? 'archived' : reached }]);

  const fired = (await milestonesOf(scope, goalId)).map(({ percent }) => percent);
  const events = newlyReached(saved, targetAmount, fired).map((percent) => ({
    id: scope.newId(),
    goalId,
    percent,
    reachedAt: scope.now,
    partner,
    targetAmount,
  }));
  await insertRecords(scope.db, 'milestones', events);
  await setAwaiting(
    scope,
    events.map(({ id }) => id),
    true,
  );
}

async function setAwaiting({ db }: Scope, milestoneIds: readonly Id[], awaiting: boolean): Promise<void> {
  if (milestoneIds.length)
    await db.all(
      sql`UPDATE milestones SET awaitsCelebration = ${Number(awaiting)} WHERE id IN (${join(milestoneIds)})`,
    );
}

export interface Celebration {
  goal: GoalRecord;
  saved: Minor;
  /** The highest of the milestones that share this sheet. */
  top: MilestoneRecord;
  percents: MilestonePercent[];
  milestoneIds: Id[];
}

/** The sheet to show next. It stays pending, across restarts, until it is dismissed. */
export async function pendingCelebration(scope: Scope): Promise<Celebration | null> {
  const [goal] = await selectRecords(
    scope.db,
    'goals',
    sql`WHERE deletedAt IS NULL AND id IN (SELECT goalId FROM milestones WHERE awaitsCelebration) ORDER BY seq LIMIT 1`,
  );
  if (!goal) return null;
  const events = await selectRecords(
    scope.db,
    'milestones',
    sql`WHERE goalId = ${goal.id} AND awaitsCelebration ORDER BY percent`,
  );
  return {
    goal,
    saved: Math.max(0, await netSaved(scope, goal.id)),
    top: events.reduce((_, higher) => higher),
    percents: events.map(({ percent }) => percent),
    milestoneIds: events.map(({ id }) => id),
  };
}

export function dismissCelebration(scope: Scope, { milestoneIds }: Pick<Celebration, 'milestoneIds'>): Promise<void> {
  return setAwaiting(scope, milestoneIds, false);
}
