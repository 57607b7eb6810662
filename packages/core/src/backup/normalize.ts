import { storedOpening } from '../accounts/accounts';
import { groupedBy, sumOf } from '../collections';
import { localInstant, type Day } from '../dates/day';
import { newlyReached, savingEffect } from '../goals/progress';
import type { PlanFile } from './format';

/** Fills in, in place, what a valid file may leave unsaid. A file that this app exported is left as it is. */
export function normalize(file: PlanFile, today: Day): void {
  file.household.partnerBName ||= null;
  for (const account of file.accounts) account.openingBalance = storedOpening(account);
  for (const item of file.recurring) item.trackFrom ??= today;

  const entriesOf = groupedBy(
    file.goalEntries.filter(({ status }) => status === 'active'),
    ({ goalId }) => goalId,
  );
  const firedFor = groupedBy(file.milestones, ({ goalId }) => goalId);
  const takenIds = new Set(file.milestones.map(({ id }) => id));
  for (const goal of file.goals) {
    const { id: goalId, targetAmount } = goal;
    const saved = sumOf(entriesOf.get(goalId) ?? [], savingEffect);
    if (goal.status === 'active' && saved >= targetAmount) goal.status = 'completed';
    for (const percent of newlyReached(
      saved,
      targetAmount,
      (firedFor.get(goalId) ?? []).map((event) => event.percent),
    )) {
      // The same file always gives the same id, so importing it again loses nothing.
      let id = `${goalId}:${percent}`;
      while (takenIds.has(id)) id += '+';
      takenIds.add(id);
      file.milestones.push({
        id,
        goalId,
        percent,
        reachedAt: file.exportedAt ?? localInstant(today, 12).toISOString(),
        targetAmount,
      });
    }
  }
}
