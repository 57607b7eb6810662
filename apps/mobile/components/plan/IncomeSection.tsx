import type { CycleReport, Minor } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openEntriesBehind } from '@/components/activity/FigureEntriesScreen';
import { EntryLine } from '@/components/shared/EntryLine';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { ShortList } from '@/components/ui/ShortList';
import { OccurrenceLine } from '@/components/upcoming/OccurrenceLine';
import { occurrenceId } from '@/components/upcoming/wording';
import type { Ink } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';

/** How the plan stands against income, from income less planned. */
export function unplannedIncome(amount: Minor): { label: string; size: Minor; ink: Ink } {
  return {
    label: t(amount < 0 ? 'plan.income.beyond' : 'plan.income.notYetPlanned'),
    size: Math.abs(amount),
    ink: amount < 0 ? 'moneyOut' : 'strong',
  };
}

/** Enough for two people's paydays, without pushing the categories out of sight. */
const ROWS_AT_FIRST = 3;

export function IncomeSection({ report, onPlan }: { report: CycleReport; onPlan(): void }): ReactElement {
  const { money } = useHousehold();
  const { entries, occurrences, received, expected, total } = report.income;
  const rows = [
    ...entries.map((entry) => (
      <EntryLine key={entry.id} entry={entry} categoryId={entry.categoryId ?? undefined} withDate />
    )),
    ...occurrences.map((occurrence) => <OccurrenceLine key={occurrenceId(occurrence)} occurrence={occurrence} />),
  ];
  const { label, size, ink } = unplannedIncome(report.notYetPlanned);

  return (
    <Section
      testID="income"
      title={t('plan.income.title')}
      aside={
        entries.length > 0 && (
          <Button
            look="link"
            label={t('common.seeAll')}
            spoken={t('activity.figure.income')}
            onPress={() => openEntriesBehind(report.cycle, { figure: 'income' })}
          />
        )
      }
    >
      <ShortList rows={rows} atFirst={ROWS_AT_FIRST}>
        {total === 0 && (
          <ListRow
            title={t('plan.income.none')}
            details={[t('plan.income.noneHint')]}
            onPress={() => router.navigate('/upcoming')}
          />
        )}
        <ListRow
          title={label}
          details={[
            t('plan.income.received', { amount: money.show(received) }),
            t('plan.income.expected', { amount: money.show(expected) }),
            t('plan.amountPlanned', { amount: money.show(report.totals.planned) }),
          ]}
          value={money.show(size)}
          valueInk={ink}
          onPress={onPlan}
        />
      </ShortList>
    </Section>
  );
}
