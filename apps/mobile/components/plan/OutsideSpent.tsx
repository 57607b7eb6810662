import type { CycleReport } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openEntriesBehind } from '@/components/activity/FigureEntriesScreen';
import { Section } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ShortList } from '@/components/ui/ShortList';
import { usePalette } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';

const ROWS_AT_FIRST = 5;

export function OutsideSpent({
  report: { cycle, goalMoves, debtPayments },
}: {
  report: CycleReport;
}): ReactElement | null {
  const { money, accountOf } = useHousehold();
  const { tones } = usePalette();
  if (goalMoves.length + debtPayments.length === 0) return null;
  const rows = [
    ...goalMoves.map(({ goalId, name, contributed, withdrawn }) => (
      <ListRow
        key={`goal ${goalId}`}
        title={name}
        details={[
          t('plan.outside.goal'),
          withdrawn > 0 && t('plan.outside.withdrawn', { amount: money.show(withdrawn) }),
        ]}
        leading={<IconDisc name="flag" color={tones.good.bar} />}
        value={money.show(contributed)}
        onPress={() => router.navigate({ pathname: '/goal', params: { id: goalId } })}
      />
    )),
    ...debtPayments.map(({ accountId, paid, due }) => (
      <ListRow
        key={`account ${accountId}`}
        title={accountOf(accountId)?.name ?? ''}
        details={[t('plan.outside.payment'), due > 0 && t('plan.outside.stillDue', { amount: money.show(due) })]}
        leading={<IconDisc name="credit-card" color={tones.primary.bar} />}
        value={money.show(paid)}
        onPress={() => openEntriesBehind(cycle, { figure: 'debtPayments', accountId })}
      />
    )),
  ];
  return (
    <Section testID="outside-spent" title={t('plan.outside.title')}>
      <ShortList rows={rows} atFirst={ROWS_AT_FIRST} />
    </Section>
  );
}
