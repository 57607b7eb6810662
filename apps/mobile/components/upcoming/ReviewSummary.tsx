import { GLANCE_DAYS, type Id, type UpcomingReview } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { shortfallInk, signedText } from '@/components/shared/amounts';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useHousehold } from '@/hooks/household';
import { useProjections } from '@/hooks/upcoming';
import { countText, dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { lowestText } from './wording';

/** The way in to the charts: the chosen account's lowest point, or else the first one's. */
function LowestLine({ accountId }: { accountId?: Id }): ReactElement | null {
  const view = useHousehold();
  const projections = useProjections(GLANCE_DAYS);
  if (!projections) return <Skeleton heights={[86]} />;
  const shown = projections.find(({ account }) => !accountId || account.id === accountId);
  if (!shown) return null;
  return (
    <Card
      testID="lowest"
      gap={2}
      style={{ padding: 12 }}
      onPress={() => router.navigate({ pathname: '/recurring-projection', params: accountId ? { accountId } : {} })}
    >
      <Row>
        <Text variant="label" grow>
          {t('upcoming.projection.title')}
        </Text>
        <Icon name="line-chart" size={14} ink="link" />
        <Icon name="angle-right" ink="link" />
      </Row>
      <Text variant="heading" ink={shortfallInk(shown.lowest.balance)}>
        {lowestText(shown.lowest, view)}
      </Text>
      <Text variant="caption">
        {t('upcoming.projection.within', { account: shown.account.name, count: GLANCE_DAYS })}
      </Text>
    </Card>
  );
}

export function ReviewSummary({ review, accountId }: { review: UpcomingReview; accountId?: Id }): ReactElement {
  const { money, today } = useHousehold();
  const [overdue, beforePayday] = ['overdue', 'beforePayday'].map((kind) =>
    review.groups.find((group) => group.kind === kind),
  );
  return (
    <>
      <Tiles>
        <Tile
          lead
          testID="before-payday"
          label={t('upcoming.review.dueBeforePayday')}
          value={money.show(beforePayday?.moneyOut ?? 0)}
          note={t(review.paydayIsIncome ? 'upcoming.review.payday' : 'upcoming.review.nextCycle', {
            date: dayText(review.payday, today),
          })}
        />
        <Tile
          testID="overdue"
          label={t('upcoming.review.group.overdue')}
          value={countText(overdue?.occurrences.length ?? 0)}
          ink={overdue && 'moneyOut'}
          note={
            overdue
              ? t('upcoming.review.overdueNet', { amount: signedText(overdue.net, money) })
              : t('upcoming.review.noneOverdue')
          }
        />
      </Tiles>
      <LowestLine accountId={accountId} />
    </>
  );
}
