import { signedEffect } from '../accounts/balances';
import { groupedBy, memoized, sumOf } from '../collections';
import { daysOf, laterDay, monthAround, plusDays, type Day, type DaySpan } from '../dates/day';
import type { Scope } from '../db/scope';
import type { Minor } from '../money/minor';
import { cycleAfter, cycleOn } from '../plan/cycles';
import { currentPayCycle } from '../plan/pay-cycle';
import type { Id } from '../records/fields';
import type { Partner, RecurringRecord } from '../records/schemas';
import {
  horizonOf,
  isExpectedIncome,
  isScheduled,
  movementOf,
  occurrencesIn,
  everyOpenOccurrence,
  type Occurrence,
} from './occurrences';

export interface ReviewFilter {
  kind?: RecurringRecord['kind'];
  partner?: Partner;
  accountId?: Id;
}

export interface MoneyFlow {
  moneyIn: Minor;
  moneyOut: Minor;
  net: Minor;
}

export interface ReviewGroup extends MoneyFlow, DaySpan {
  /** `restOfCycle` runs from payday to the end of the cycle that payday falls in. */
  kind: 'overdue' | 'beforePayday' | 'restOfCycle' | 'cycle';
  occurrences: Occurrence[];
}

export interface UpcomingReview {
  /** The next open income after today, or else the first day of the next cycle. */
  payday: Day;
  paydayIsIncome: boolean;
  /** Only groups that hold something. */
  groups: ReviewGroup[];
}

/** What an occurrence adds to the chosen account, or to the account it is paid from. */
export function occurrenceEffect(occurrence: Occurrence, accountId?: Id): Minor {
  return signedEffect(movementOf(occurrence), accountId);
}

function flowOf(occurrences: readonly Occurrence[], accountId?: Id): MoneyFlow {
  const effects = occurrences.map((occurrence) => occurrenceEffect(occurrence, accountId));
  const [moneyIn, moneyOut] = [
    sumOf(effects, (effect) => Math.max(0, effect)),
    sumOf(effects, (effect) => Math.max(0, -effect)),
  ];
  return { moneyIn, moneyOut, net: moneyIn - moneyOut };
}

function matches({ item }: Occurrence, { kind, partner, accountId }: ReviewFilter): boolean {
  return (
    (!kind || item.kind === kind) &&
    (!partner || item.partner === partner) &&
    (!accountId || item.accountId === accountId || item.toAccountId === accountId)
  );
}

export async function upcomingReview(scope: Scope, filter: ReviewFilter = {}): Promise<UpcomingReview> {
  const { today } = scope;
  const payCycle = await currentPayCycle(scope);
  const open = await everyOpenOccurrence(scope);
  const income = open.find((occurrence) => isExpectedIncome(occurrence) && occurrence.due > today);
  const payday = income?.due ?? cycleAfter(payCycle, cycleOn(payCycle, today)).start;

  const headOf = memoized((due: Day): Pick<ReviewGroup, 'kind' | 'start' | 'end'> => {
    if (due < today) return { kind: 'overdue', start: open[0]?.due ?? due, end: plusDays(today, -1) };
    if (due < payday) return { kind: 'beforePayday', start: today, end: plusDays(payday, -1) };
    const { start, end } = cycleOn(payCycle, due);
    return { kind: start < payday ? 'restOfCycle' : 'cycle', start: laterDay(start, payday), end };
  });
  const shown = open.filter((occurrence) => matches(occurrence, filter));
  const groups = [...groupedBy(shown, ({ due }) => headOf(due).start)].map(([start, occurrences]) => ({
    ...headOf(start),
    ...flowOf(occurrences, filter.accountId),
    occurrences,
  }));
  return { payday, paydayIsIncome: income !== undefined, groups };
}

export interface CalendarMonth extends MoneyFlow {
  /** Every state, by due date. The totals leave out skipped and paused ones. */
  days: Record<Day, Occurrence[]>;
  cycleStarts: Day[];
  /** No occurrence is listed after this day. */
  horizon: Day;
}

export async function calendarMonth(scope: Scope, day: Day): Promise<CalendarMonth> {
  const month = monthAround(day);
  const payCycle = await currentPayCycle(scope);
  const occurrences = (await occurrencesIn(scope, month)).filter(
    (occurrence) => isScheduled(occurrence) || occurrence.state === 'skipped',
  );
  return {
    ...flowOf(occurrences.filter(isScheduled)),
    days: Object.fromEntries(groupedBy(occurrences, ({ due }) => due)),
    cycleStarts: daysOf(month).filter((date) => cycleOn(payCycle, date).start === date),
    horizon: horizonOf(scope.today),
  };
}
