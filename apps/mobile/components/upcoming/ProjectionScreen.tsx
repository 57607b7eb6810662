import { GLANCE_DAYS, type AccountProjection, type ProjectionReach } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { shortfallInk } from '@/components/shared/amounts';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { LineChart } from '@/components/ui/LineChart';
import { Fact } from '@/components/ui/ListRow';
import { EmptyBox, Skeleton } from '@/components/ui/Notice';
import { Frame, LongList } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { useRouteQuery } from '@/hooks/navigation';
import { useProjections } from '@/hooks/upcoming';
import { dayText, spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { lowestText } from './wording';

const REACHES = ['cycle', 30, 90] as const;

function AccountChart({ projection: { account, points, lowest } }: { projection: AccountProjection }): ReactElement {
  const view = useHousehold();
  const { money, today } = view;
  const [first = lowest, last = lowest] = [points[0], points.at(-1)];
  const span = { start: first.date, end: last.date };
  const isBelowZero = lowest.balance < 0;
  const stated = lowestText(lowest, view);
  return (
    <Card testID="projection" style={{ marginBottom: 12 }}>
      <Column gap={2}>
        <Row>
          <Text variant="label" role="heading" aria-level={2} grow>
            {account.name}
          </Text>
          {isBelowZero && <Badge label={t('upcoming.projection.belowZero')} tone="over" />}
        </Row>
        <Text variant="heading" ink={shortfallInk(lowest.balance)}>
          {stated}
        </Text>
      </Column>
      <LineChart
        points={points.map(({ date, balance }) => ({ date, amount: balance }))}
        span={span}
        today={today}
        guide={{ amount: 0, label: t('upcoming.projection.zero') }}
        marked={{ date: lowest.date, amount: lowest.balance, tone: isBelowZero ? 'over' : 'primary' }}
        spoken={t('upcoming.projection.spoken', {
          account: account.name,
          dates: spanText(span, today),
          lowest: stated,
        })}
      />
      <Column gap={4}>
        <Fact
          label={t('upcoming.projection.endOfToday')}
          value={money.show(first.balance)}
          ink={shortfallInk(first.balance)}
        />
        {last !== first && (
          <Fact
            label={t('upcoming.projection.endOf', { date: dayText(last.date, today) })}
            value={money.show(last.balance)}
            ink={shortfallInk(last.balance)}
          />
        )}
      </Column>
    </Card>
  );
}

/** `accountId` in the query puts that account at the top. */
export function ProjectionScreen(): ReactElement {
  const { accountId } = useRouteQuery<'accountId'>();
  const [reach, setReach] = useState<ProjectionReach>(GLANCE_DAYS);
  const projections = useProjections(reach);
  const isAsked = ({ account }: AccountProjection): number => Number(account.id === accountId);
  const options = REACHES.map((value) => ({
    value,
    label: value === 'cycle' ? t('upcoming.projection.cycle') : t('upcoming.projection.days', { count: value }),
  }));
  return (
    <Frame
      title={t('upcoming.projection.title')}
      pinned={
        <Segmented label={t('upcoming.projection.reachLabel')} options={options} value={reach} onChange={setReach} />
      }
    >
      <LongList
        data={[...(projections ?? [])].sort((a, b) => isAsked(b) - isAsked(a))}
        keyExtractor={({ account }) => account.id}
        renderItem={({ item }) => <AccountChart projection={item} />}
        header={
          <>
            <Text variant="caption">{t('upcoming.projection.basis')}</Text>
            {!projections && <Skeleton heights={[280]} />}
            {projections?.length === 0 && <EmptyBox icon="line-chart" text={t('upcoming.projection.empty')} />}
          </>
        }
      />
    </Frame>
  );
}
