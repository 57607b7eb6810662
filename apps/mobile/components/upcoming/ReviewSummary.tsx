import { GLANCE_DAYS, type Id, type UpcomingReview } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { signedText } from '@/components/shared/amounts';
import { RowsCard } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Notice';
import { Tile, Tiles } from '@/components/ui/Tile';
import { usePalette } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { useProjections } from '@/hooks/upcoming';
import { countText, dayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { lowestText } from './wording';

/** The way in to the charts: the chosen account's lowest point, or else the first one's. */
function LowestLine({ accountId }: { accountId?: Id }): ReactElement | null {
  const view = useHousehold();
  const { tones } = usePalette();
  const projections = useProjections(GLANCE_DAYS);
  if (!projections) return <Skeleton heights={[62]} />;
  const shown = projections.find(({ account }) => !accountId || account.id === accountId);
  if (!shown) return null;
  return (
    <RowsCard>
      <ListRow
        testID="lowest"
        title={lowestText(shown.lowest, view)}
        details={[shown.account.name, t('upcoming.projection.within', { count: GLANCE_DAYS })]}
        leading={<IconDisc name="line-chart" color={tones[shown.lowest.balance < 0 ? 'over' : 'primary'].bar} />}
        onPress={() => router.push({ pathname: '/recurring-projection', params: accountId ? { accountId } : {} })}
      />
    </RowsCard>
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
