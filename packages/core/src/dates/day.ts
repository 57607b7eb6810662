import moment from 'moment';
import { memoized } from '../collections';

/** A calendar day as `YYYY-MM-DD`. Days compare as strings and belong to no time zone. */
export type Day = string & { readonly brand: 'Day' };

/** Both ends are included. */
export interface DaySpan {
  start: Day;
  end: Day;
}

export const FIRST_DAY = '1900-01-01' as Day;
export const LAST_DAY = '9999-12-31' as Day;

const FORMAT = 'YYYY-MM-DD';
const DAY_MS = 86_400_000;

function asDay(date: moment.Moment): Day {
  return date.year() > 9999 ? LAST_DAY : (date.format(FORMAT) as Day);
}

// A household meets a few thousand distinct days, each of them very often, so moment is asked once for each.
const dayNumber = memoized((day: Day) => moment.utc(day).valueOf() / DAY_MS);
const numberedDay = memoized((number: number) => asDay(moment.utc(number * DAY_MS)));
const clampedDay = memoized((key: number) =>
  asDay(moment.utc([2000, 0, key % 32]).add(Math.floor(key / 32) - 2000 * 12, 'months')),
);
const isRealDay = memoized(
  (text: string) =>
    text >= FIRST_DAY && moment.utc(text.split('-').map((part, at) => Number(part) - (at === 1 ? 1 : 0))).isValid(),
);

export function isDay(value: unknown): value is Day {
  return typeof value === 'string' && /^\d{4}-\d\d-\d\d$/.test(value) && isRealDay(value);
}

export function localDay(instant: Date): Day {
  return asDay(moment(instant));
}

export function localInstant(day: Day, hour: number): Date {
  return moment(day).hour(hour).toDate();
}

export function plusDays(day: Day, days: number): Day {
  return numberedDay(dayNumber(day) + days);
}

export function daysFrom(start: Day, end: Day): number {
  return dayNumber(end) - dayNumber(start);
}

/** Months since the year 0, so that months can be counted and stepped. */
export function monthNumber(day: Day): number {
  return Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** That day of that month, or the month's last day when it is shorter. */
export function dayInMonth(month: number, date: number): Day {
  return clampedDay(month * 32 + date);
}

export function plusMonths(day: Day, months: number): Day {
  return dayInMonth(monthNumber(day) + months, dayOfMonth(day));
}

export function monthAround(day: Day): DaySpan {
  return { start: dayInMonth(monthNumber(day), 1), end: dayInMonth(monthNumber(day), 31) };
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (((dayNumber(day) + 4) % 7) + 7) % 7;
}

export function earlierDay(a: Day, b: Day): Day {
  return a < b ? a : b;
}

export function laterDay(a: Day, b: Day): Day {
  return a > b ? a : b;
}

export function compareDays(a: Day, b: Day): number {
  return a < b ? -1 : Number(a > b);
}

export function spanHolds(span: DaySpan, day: Day): boolean {
  return span.start <= day && day <= span.end;
}

export function spanLength(span: DaySpan): number {
  return daysFrom(span.start, span.end) + 1;
}

export function daysOf(span: DaySpan): Day[] {
  return Array.from({ length: spanLength(span) }, (_, offset) => plusDays(span.start, offset));
}

/** The month as rows of seven, with null outside it. */
export function monthWeeks(day: Day, firstWeekday: number): (Day | null)[][] {
  const month = monthAround(day);
  const lead = (weekdayOf(month.start) - firstWeekday + 7) % 7;
  const days = daysOf(month);
  return Array.from({ length: Math.ceil((lead + days.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => days[week * 7 + column - lead] ?? null),
  );
}
