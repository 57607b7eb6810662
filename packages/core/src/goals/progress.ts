// Goal arithmetic, with no database.
import { daysFrom, plusDays, type Day } from '../dates/day';
import { scaled, type Minor } from '../money/minor';
import { cyclesTouching } from '../plan/cycles';
import { MILESTONE_PERCENTS, type GoalEntryRecord, type PayCycleRecord } from '../records/schemas';

export type MilestonePercent = (typeof MILESTONE_PERCENTS)[number];

export function savingEffect({ kind, amount }: Pick<GoalEntryRecord, 'kind' | 'amount'>): Minor {
  return kind === 'contribution' ? amount : 0 - amount;
}

/** The least amount for which `saved × 100 ≥ target × percent`. */
export function milestoneAmount(target: Minor, percent: number): Minor {
  return scaled(target, percent, 100, 'up');
}

/** Milestones that `saved` has passed and that have never fired. */
export function newlyReached(saved: Minor, target: Minor, fired: readonly MilestonePercent[]): MilestonePercent[] {
  return MILESTONE_PERCENTS.filter((percent) => saved >= milestoneAmount(target, percent) && !fired.includes(percent));
}

export interface GoalProgress {
  /** Never below 0. */
  saved: Minor;
  left: Minor;
  /** Rounded down and at most 100, so it reads 100 only when the target is met. */
  percent: number;
  /** The next mark above what is saved. */
  next: { percent: MilestonePercent; away: Minor } | null;
}

export function progressOf(total: Minor, target: Minor): GoalProgress {
  const saved = Math.max(0, total);
  const next = MILESTONE_PERCENTS.find((percent) => saved < milestoneAmount(target, percent));
  return {
    saved,
    left: Math.max(0, target - saved),
    percent: Math.min(100, scaled(saved, 100, target, 'down')),
    next: next ? { percent: next, away: milestoneAmount(target, next) - saved } : null,
  };
}

export type Deadline = { passed: true } | { passed: false; cycles: number; perCycle: Minor };

/** Counts the current cycle and the one that holds the target date. */
export function deadlineOf(left: Minor, targetDate: Day, payCycle: PayCycleRecord, today: Day): Deadline {
  if (targetDate < today) return { passed: true };
  const cycles = cyclesTouching(payCycle, { start: today, end: targetDate });
  return { passed: false, cycles, perCycle: scaled(left, 1, cycles, 'up') };
}

export interface SavedPoint {
  date: Day;
  saved: Minor;
}

export const PACE_NEEDS = { days: 3, spanDays: 14 };
const FURTHEST_PACE_DAYS = 100 * 365;

/**
 * When the pace so far would reach the target. The pace is what was added after the first day with an entry,
 * since that day's amount is often a starting balance. Null without enough entries or without growth.
 */
export function paceDate(history: readonly SavedPoint[], left: Minor, today: Day): Day | null {
  const past = history.filter(({ date }) => date <= today);
  const [first, last] = [past[0], past.at(-1)];
  if (!first || !last || past.length < PACE_NEEDS.days || left === 0) return null;
  const [elapsed, added] = [daysFrom(first.date, today), last.saved - first.saved];
  if (elapsed < PACE_NEEDS.spanDays || added <= 0) return null;
  const days = scaled(left, elapsed, added, 'up');
  return days <= FURTHEST_PACE_DAYS ? plusDays(today, days) : null;
}
