// The dates and amounts of one recurring item, worked out from its record alone.
import {
  dayInMonth,
  dayOfMonth,
  daysFrom,
  earlierDay,
  monthNumber,
  plusDays,
  weekdayOf,
  type Day,
  type DaySpan,
} from '../dates/day';
import type { Minor } from '../money/minor';
import type { RecurringRecord } from '../records/schemas';

export type Frequency = RecurringRecord['frequency'];
export type Schedule = Pick<RecurringRecord, 'frequency' | 'startDate' | 'endDate' | 'endOfMonth' | 'weekendShift'>;
export type OccurrenceChange = NonNullable<RecurringRecord['exceptions']>[number];

const STEPS: Record<Frequency, { size: number; unit: 'days' | 'months'; perYear: number }> = {
  weekly: { size: 7, unit: 'days', perYear: 52 },
  biweekly: { size: 14, unit: 'days', perYear: 26 },
  monthly: { size: 1, unit: 'months', perYear: 12 },
  quarterly: { size: 3, unit: 'months', perYear: 4 },
  yearly: { size: 12, unit: 'months', perYear: 1 },
};

/** The furthest that a weekend shift moves a date. */
export const SHIFT_REACH = 2;

export function stepsByMonth(frequency: Frequency): boolean {
  return STEPS[frequency].unit === 'months';
}

export function timesPerYear(frequency: Frequency): number {
  return STEPS[frequency].perYear;
}

/** Counted from the start, never from the date before, so that a short month does not pull later dates in. */
function nthNominalOf({ frequency, startDate, endOfMonth }: Schedule): (n: number) => Day {
  const { size, unit } = STEPS[frequency];
  if (unit === 'days') return (n) => plusDays(startDate, n * size);
  const [month, date] = [monthNumber(startDate), endOfMonth ? 31 : dayOfMonth(startDate)];
  return (n) => dayInMonth(month + n * size, date);
}

function stepsTo({ frequency, startDate }: Schedule, day: Day): number {
  const { size, unit } = STEPS[frequency];
  return Math.floor((unit === 'days' ? daysFrom(startDate, day) : monthNumber(day) - monthNumber(startDate)) / size);
}

export function nominalDates(schedule: Schedule, span: DaySpan, most = Infinity): Day[] {
  const end = earlierDay(span.end, schedule.endDate ?? span.end);
  const nthNominal = nthNominalOf(schedule);
  const dates: Day[] = [];
  for (
    let n = Math.max(0, stepsTo(schedule, span.start)), last = stepsTo(schedule, end);
    n <= last && dates.length < most;
    n++
  ) {
    const date = nthNominal(n);
    if (date >= span.start && date <= end) dates.push(date);
  }
  return dates;
}

export function isNominalDate(schedule: Schedule, day: Day): boolean {
  return nominalDates(schedule, { start: day, end: day }).length > 0;
}

export function shiftedDate({ weekendShift }: Schedule, nominal: Day): Day {
  if (!weekendShift) return nominal;
  const weekday = weekdayOf(nominal);
  if (weekday === 6) return plusDays(nominal, weekendShift === 'before' ? -1 : 2);
  if (weekday === 0) return plusDays(nominal, weekendShift === 'before' ? -2 : 1);
  return nominal;
}

/** The price on a nominal date, before any change to that one occurrence. */
export function priceOn(item: Pick<RecurringRecord, 'amount' | 'earlierAmounts'>, nominal: Day): Minor {
  return item.earlierAmounts?.find(({ until }) => until > nominal)?.amount ?? item.amount;
}
