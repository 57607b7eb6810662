import { localDay, memoized, plusDays, type Day, type DaySpan } from '@planner/core';
import { getLocales } from 'expo-localization';
import { firstWeekday } from '@/platform/week';
import { t } from './i18n';

export const DEVICE_LOCALE: string = getLocales()[0].languageTag;

/** 0 is Sunday. */
export const FIRST_WEEKDAY: number = firstWeekday();

function dayFormat(options: Intl.DateTimeFormatOptions): (day: Day) => string {
  // The plan's months are Gregorian whatever calendar the device shows, and its days belong to no time zone.
  const format = new Intl.DateTimeFormat(DEVICE_LOCALE, { ...options, timeZone: 'UTC', calendar: 'gregory' });
  return memoized((day: Day) => format.format(new Date(day)));
}

/** Feb 1 */
export const monthDayText = dayFormat({ month: 'short', day: 'numeric' });
/** Feb 1, 2026 */
export const dateText = dayFormat({ year: 'numeric', month: 'short', day: 'numeric' });
/** Sunday, February 1, 2026 */
export const spokenDateText = dayFormat({ weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' });
/** February 2026 */
export const monthText = dayFormat({ year: 'numeric', month: 'long' });
/** Sun */
export const weekdayText = dayFormat({ weekday: 'short' });

/** With the year only when it is not this one. */
export function dayText(day: Day, today: Day): string {
  return day.slice(0, 4) === today.slice(0, 4) ? monthDayText(day) : dateText(day);
}

/** Today, Yesterday, Tomorrow, or the weekday and date. */
export function nearDayText(day: Day, today: Day): string {
  if (day === today) return t('common.today');
  if (day === plusDays(today, -1)) return t('common.yesterday');
  if (day === plusDays(today, 1)) return t('common.tomorrow');
  return `${weekdayText(day)}, ${dayText(day, today)}`;
}

export function spanText({ start, end }: DaySpan, today: Day): string {
  return start === end ? dayText(end, today) : `${monthDayText(start)} – ${dayText(end, today)}`;
}

/** The local day of a stored timestamp. */
export function timestampText(timestamp: string): string {
  return dateText(localDay(new Date(timestamp)));
}

export const countText: (count: number) => string = new Intl.NumberFormat(DEVICE_LOCALE).format;
