import type { Deadline, GoalStanding, MilestonePercent, MilestoneRecord, Minor, MoneyNotation } from '@planner/core';
import type { HouseholdView } from '@/hooks/household';
import { timestampText } from '@/locales/dates';
import { t } from '@/locales/i18n';

/** 10%, 25% and 50% */
export function percentsText(percents: readonly MilestonePercent[]): string {
  const others = percents.map((percent) => t('goals.percent', { percent }));
  const last = others.pop() ?? '';
  return others.length ? t('goals.lastOfList', { others: others.join(', '), last }) : last;
}

/** Undefined when no milestone would be crossed. */
export function crossingText(percents: readonly MilestonePercent[]): string | undefined {
  return percents.length ? t('goals.crosses', { count: percents.length, percents: percentsText(percents) }) : undefined;
}

export function nextMarkText({ goal, next, reached }: GoalStanding, money: MoneyNotation): string {
  if (!next) return t('goals.targetMet');
  if (goal.status === 'completed') return t('goals.targetOnceMet');
  return t(reached.includes(next.percent) ? 'goals.backTo' : 'goals.toNext', {
    amount: money.show(next.away),
    percent: next.percent,
  });
}

export function deadlineText(deadline: Deadline, left: Minor, money: MoneyNotation): string {
  return deadline.passed
    ? t('goals.datePassed', { left: money.show(left) })
    : t('goals.perCycle', { left: money.show(left), count: deadline.cycles, amount: money.show(deadline.perCycle) });
}

/** When, by whom and against what target, as far as the event says. An imported one may have only its date. */
export function reachedText(
  { reachedAt, partner, targetAmount }: MilestoneRecord,
  { money, partnerName }: HouseholdView,
): string {
  const date = timestampText(reachedAt);
  let reached: string = t('goals.reachedOn', { date });
  if (partner === 'joint') reached = t('goals.reachedTogether', { date });
  else if (partner) reached = t('goals.reachedBy', { date, partner: partnerName(partner) });
  return targetAmount ? t('goals.against', { reached, target: money.show(targetAmount) }) : reached;
}
