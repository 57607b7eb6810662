import {
  newlyReached,
  plusDays,
  plusMonths,
  savingEffect,
  type GoalEntryRecord,
  type GoalRecord,
  type MilestonePercent,
  type PlanFile,
} from '../../src';
import { GOALS, nth } from './catalog';
import { near, noonOf, PARTNER_MIX, type Setting } from './setting';

type Savings = Pick<PlanFile, 'goals' | 'goalEntries' | 'milestones'>;

const USUAL_SAVING = 10000;
/** Roughly how far along each goal is, in turn. */
const PROGRESS = [0.6, 0.3, 1.3, 0.85, 0.15];

export function savingsOf({ dice, life, accounts }: Setting, goalCount: number, entriesEach: number): Savings {
  const savings: Savings = { goals: [], goalEntries: [], milestones: [] };
  const pots = accounts.filter(({ kind }) => kind === 'savings');
  for (let n = 0; n < goalCount; n++) {
    const { item, named } = nth(GOALS, n);
    const targetAmount = Math.ceil((entriesEach * 0.85) / nth(PROGRESS, n).item) * USUAL_SAVING;
    const goal: GoalRecord = {
      id: dice.uuid(),
      name: named(item),
      targetAmount,
      targetDate: n % 2 ? null : plusMonths(life.end, dice.between(6, 24)),
      linkedAccountId: n % 3 ? null : dice.pick(pots).id,
      status: 'active',
      createdAt: noonOf(life.start),
    };
    const days = Array.from({ length: entriesEach - 1 }, () => dice.dayIn({ ...life, end: plusDays(life.end, -1) }));
    const fired: MilestonePercent[] = [];
    let saved = 0;
    [...days.sort(), life.end].forEach((date, position) => {
      const withdraws = position % 10 === 4;
      const entry: GoalEntryRecord = {
        id: dice.uuid(),
        goalId: goal.id,
        kind: withdraws ? 'withdrawal' : 'contribution',
        amount: near(dice, withdraws ? USUAL_SAVING / 2 : USUAL_SAVING),
        date,
        partner: dice.pick(PARTNER_MIX),
        note: withdraws ? 'Needed early' : null,
        status: 'active',
        supersedesId: null,
        createdAt: noonOf(date),
      };
      if (position % 20 === 2) {
        const original = { ...entry, id: dice.uuid(), amount: entry.amount - 100, status: 'superseded' as const };
        savings.goalEntries.push(original);
        entry.supersedesId = original.id;
      }
      if (position % 40 === 6) savings.goalEntries.push({ ...entry, id: dice.uuid(), status: 'voided' });
      savings.goalEntries.push(entry);

      saved += savingEffect(entry);
      for (const percent of newlyReached(saved, targetAmount, fired)) {
        fired.push(percent);
        const { goalId, createdAt: reachedAt, partner } = entry;
        savings.milestones.push({ id: dice.uuid(), goalId, percent, reachedAt, partner, targetAmount });
      }
    });
    if (fired.includes(100)) goal.status = 'completed';
    savings.goals.push(n % 10 === 9 ? { ...goal, status: 'archived' } : goal);
  }
  return savings;
}
