// The parts of a goal's page that show only when they have something to say.
import { laterDay, type GoalStory } from '@planner/core';
import type { ReactElement } from 'react';
import { shortfallInk } from '@/components/shared/amounts';
import { Card, Divider, RowsCard, Section } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { LineChart } from '@/components/ui/LineChart';
import { Fact, ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { PARTNER_COLORS } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { deadlineText } from './wording';

interface StoryProps {
  story: GoalStory;
}

export function GoalTiming({ story: { goal, left, deadline, paceDate } }: StoryProps): ReactElement | null {
  const { money } = useHousehold();
  if (!goal.targetDate && !paceDate) return null;
  return (
    <Section testID="goal-timing" title={t('goals.timing')}>
      <Card gap={10}>
        {goal.targetDate && <Fact label={t('goals.targetDate')} value={dateText(goal.targetDate)} />}
        {deadline && <Text ink={deadline.passed ? 'near' : 'primary'}>{deadlineText(deadline, left, money)}</Text>}
        {goal.targetDate && paceDate && <Divider />}
        {paceDate && <Text>{t('goals.pace', { date: dateText(paceDate) })}</Text>}
      </Card>
    </Section>
  );
}

export function PartnerTotals({ story: { byPartner } }: StoryProps): ReactElement | null {
  const { money, partners, partnerName } = useHousehold();
  if (byPartner.length === 0 || partners.length === 1) return null;
  return (
    <Section title={t('goals.byPartner')}>
      <RowsCard>
        {byPartner.map(({ partner, contributed, withdrawn, net }) => (
          <ListRow
            key={partner}
            testID={`put-in-${partner}`}
            leading={<IconDisc name={partner === 'joint' ? 'users' : 'user'} color={PARTNER_COLORS[partner]} />}
            title={partnerName(partner)}
            details={
              withdrawn > 0
                ? [
                    t('goals.contributed', { amount: money.show(contributed) }),
                    t('goals.withdrawn', { amount: money.show(withdrawn) }),
                  ]
                : []
            }
            value={money.show(net)}
            valueInk={shortfallInk(net)}
          />
        ))}
      </RowsCard>
    </Section>
  );
}

export function SavingsChart({ story: { goal, history } }: StoryProps): ReactElement | null {
  const { money, today } = useHousehold();
  const [first, last] = [history[0], history.at(-1)];
  if (!first || !last) return null;
  const target = money.show(goal.targetAmount);
  return (
    <Section title={t('goals.chart')}>
      <Card>
        <LineChart
          points={history.map(({ date, saved }) => ({ date, amount: saved }))}
          span={{ start: first.date, end: laterDay(last.date, today) }}
          today={today}
          guide={{ amount: goal.targetAmount, label: t('goals.chartTarget', { amount: target }) }}
          marked={{ date: last.date, amount: last.saved, tone: 'primary' }}
          spoken={t('goals.chartSpoken', {
            first: money.show(first.saved),
            from: dateText(first.date),
            last: money.show(last.saved),
            to: dateText(last.date),
            target,
          })}
        />
      </Card>
    </Section>
  );
}

export function LinkedAccount({ story: { linked } }: StoryProps): ReactElement | null {
  const { money } = useHousehold();
  if (!linked) return null;
  const { account, earmarked, shortfall } = linked;
  return (
    <Section testID="linked-account" title={t('goals.linkedAccount')}>
      <Card gap={8}>
        <Text variant="heading">{account.name}</Text>
        <Fact testID="linked-balance" label={t('goals.balance')} value={money.show(account.balance)} />
        <Fact label={t('goals.earmarked')} value={money.show(earmarked)} />
        {shortfall > 0 && (
          <Notice tone="near" text={t('goals.shortfall', { account: account.name, amount: money.show(shortfall) })} />
        )}
        <Text variant="caption">{t('goals.linkedHint')}</Text>
      </Card>
    </Section>
  );
}
