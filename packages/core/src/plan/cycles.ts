import {
  dayInMonth,
  dayOfMonth,
  daysFrom,
  earlierDay,
  laterDay,
  monthNumber,
  plusDays,
  spanLength,
  type Day,
  type DaySpan,
} from '../dates/day';
import type { CycleRule, PayCycleRecord } from '../records/schemas';

export interface Cycle extends DaySpan {
  /** Cut by a change of rule. */
  short: boolean;
}

interface Reign {
  rule: CycleRule;
  from?: Day;
  /** Exclusive. */
  until?: Day;
}

function nthStart({ cycleType, anchorDate }: CycleRule, n: number): Day {
  switch (cycleType) {
    case 'weekly':
      return plusDays(anchorDate, n * 7);
    case 'biweekly':
      return plusDays(anchorDate, n * 14);
    case 'semimonthly':
      return dayInMonth(Math.floor(n / 2), n % 2 ? 16 : 1);
    case 'monthly':
      return dayInMonth(n, dayOfMonth(anchorDate));
  }
}

function cycleNumber(rule: CycleRule, day: Day): number {
  switch (rule.cycleType) {
    case 'weekly':
      return Math.floor(daysFrom(rule.anchorDate, day) / 7);
    case 'biweekly':
      return Math.floor(daysFrom(rule.anchorDate, day) / 14);
    case 'semimonthly':
      return monthNumber(day) * 2 + Number(dayOfMonth(day) >= 16);
    case 'monthly':
      return monthNumber(day) - Number(day < nthStart(rule, monthNumber(day)));
  }
}

function reignOn(payCycle: PayCycleRecord, day: Day): Reign {
  const earlier = payCycle.earlier ?? [];
  const ended = earlier.filter((rule) => rule.until <= day);
  const former = earlier[ended.length];
  return { rule: former ?? payCycle, from: ended.at(-1)?.until, until: former?.until };
}

export function cycleOn(payCycle: PayCycleRecord, day: Day): Cycle {
  const { rule, from, until } = reignOn(payCycle, day);
  const n = cycleNumber(rule, day);
  const [fullStart, fullEnd] = [nthStart(rule, n), plusDays(nthStart(rule, n + 1), -1)];
  const start = from ? laterDay(fullStart, from) : fullStart;
  const end = until ? earlierDay(fullEnd, plusDays(until, -1)) : fullEnd;
  return { start, end, short: start !== fullStart || end !== fullEnd };
}

export function cycleAfter(payCycle: PayCycleRecord, cycle: DaySpan): Cycle {
  return cycleOn(payCycle, plusDays(cycle.end, 1));
}

export function cycleBefore(payCycle: PayCycleRecord, cycle: DaySpan): Cycle {
  return cycleOn(payCycle, plusDays(cycle.start, -1));
}

/** The cycle that holds `day` and its neighbours in one direction, `count` in all, oldest first. */
export function cycleRun(
  payCycle: PayCycleRecord,
  day: Day,
  count: number,
  direction: 'onward' | 'back' = 'onward',
): Cycle[] {
  const step = direction === 'onward' ? cycleAfter : cycleBefore;
  const run: Cycle[] = [];
  for (let cycle = cycleOn(payCycle, day); run.length < count; cycle = step(payCycle, cycle)) run.push(cycle);
  return direction === 'onward' ? run : run.reverse();
}

/** How many cycles hold a day of the span. */
export function cyclesTouching(payCycle: PayCycleRecord, { start, end }: DaySpan): number {
  const { rule, until } = reignOn(payCycle, start);
  const crosses = until !== undefined && until <= end;
  const within = cycleNumber(rule, crosses ? plusDays(until, -1) : end) - cycleNumber(rule, start) + 1;
  return within + (crosses ? cyclesTouching(payCycle, { start: until, end }) : 0);
}

function sameRhythm(a: CycleRule, b: CycleRule): boolean {
  if (a.cycleType !== b.cycleType) return false;
  if (a.cycleType === 'monthly') return dayOfMonth(a.anchorDate) === dayOfMonth(b.anchorDate);
  return a.cycleType === 'semimonthly' || nthStart(a, cycleNumber(a, b.anchorDate)) === b.anchorDate;
}

/** `rule` holds from `from` on, in place of any change set for later. Every day before it keeps its rule. */
export function withRuleFrom(payCycle: PayCycleRecord, rule: CycleRule, from: Day): PayCycleRecord {
  const { cycleType, anchorDate } = reignOn(payCycle, plusDays(from, -1)).rule;
  const earlier = (payCycle.earlier ?? []).filter(({ until }) => until < from);
  if (!sameRhythm({ cycleType, anchorDate }, rule)) earlier.push({ cycleType, anchorDate, until: from });
  return earlier.length ? { ...rule, earlier } : rule;
}

export interface CyclePosition {
  timing: 'past' | 'current' | 'future';
  length: number;
  /** 1 on the first day; 0 before it and `length` after the last. */
  dayNumber: number;
  /** Includes today. */
  daysLeft: number;
}

export function positionIn(cycle: DaySpan, today: Day): CyclePosition {
  const length = spanLength(cycle);
  if (today > cycle.end) return { timing: 'past', length, dayNumber: length, daysLeft: 0 };
  if (today < cycle.start) return { timing: 'future', length, dayNumber: 0, daysLeft: length };
  const elapsed = daysFrom(cycle.start, today);
  return { timing: 'current', length, dayNumber: elapsed + 1, daysLeft: length - elapsed };
}
