// How occurrences, items and their figures are put into words.
import {
  isExpectedIncome,
  type BalancePoint,
  type Day,
  type Equivalents,
  type Minor,
  type MoneyNotation,
  type Occurrence,
  type RecurringRecord,
} from '@planner/core';
import type { Tone } from '@/constants/theme';
import type { HouseholdView } from '@/hooks/household';
import { dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';

const STANDING_TONES = {
  overdue: 'over',
  today: 'near',
  upcoming: 'primary',
  expected: 'primary',
  recorded: 'good',
  skipped: 'neutral',
  untracked: 'neutral',
} as const satisfies Record<string, Tone>;

function standingName(occurrence: Occurrence, today: Day): keyof typeof STANDING_TONES {
  if (occurrence.state !== 'upcoming') return occurrence.state;
  if (isExpectedIncome(occurrence)) return 'expected';
  return occurrence.due === today ? 'today' : 'upcoming';
}

/** The label and color of an occurrence's status. */
export function standingOf(occurrence: Occurrence, today: Day): { label: string; tone: Tone } {
  const name = standingName(occurrence, today);
  return { label: t(`upcoming.standing.${name}`), tone: STANDING_TONES[name] };
}

export function occurrenceId({ item, nominal }: Occurrence): string {
  return `${item.id} ${nominal}`;
}

/** Its account, or both accounts of a payment. */
export function accountsText({ accountId, toAccountId }: RecurringRecord, { accountOf }: HouseholdView): string {
  const [from = '', to] = [accountId, toAccountId].map((id) => accountOf(id)?.name);
  return to ? t('activity.fromTo', { from, to }) : from;
}

export function lowestText({ balance, date }: BalancePoint, { money, today }: HouseholdView): string {
  return t('upcoming.projection.lowest', { amount: money.show(balance), date: dayText(date, today) });
}

export function equivalentsText({ monthly, yearly }: Equivalents, money: MoneyNotation): string {
  return t('upcoming.items.equivalents', { monthly: money.show(monthly), yearly: money.show(yearly) });
}

/** What was recorded against what was expected. */
export function differenceText(recorded: Minor, expected: Minor, money: MoneyNotation): string {
  if (recorded === expected) return t('upcoming.occurrence.asExpected');
  return t(recorded > expected ? 'upcoming.occurrence.more' : 'upcoming.occurrence.less', {
    amount: money.show(Math.abs(recorded - expected)),
  });
}

export function noticeText(days: number): string {
  return days === 0 ? t('upcoming.form.sameDay') : t('upcoming.form.daysBefore', { count: days });
}
