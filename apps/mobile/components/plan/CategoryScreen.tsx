import { isPlannable, setCarryOver, type CategoryRecord, type CategoryReport, type Day } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAddEntry } from '@/components/activity/add-entry';
import { openEntriesBehind } from '@/components/activity/FigureEntriesScreen';
import { categoryName } from '@/components/shared/CategoryDisc';
import { EntryLine } from '@/components/shared/EntryLine';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { EmptyBox } from '@/components/ui/Notice';
import { useQuestion } from '@/components/ui/Question';
import { AbsentScreen, Screen } from '@/components/ui/Screen';
import { ShortList } from '@/components/ui/ShortList';
import { Row } from '@/components/ui/Stacks';
import { Toggle } from '@/components/ui/Toggle';
import { OccurrenceLine } from '@/components/upcoming/OccurrenceLine';
import { occurrenceId } from '@/components/upcoming/wording';
import { useFeed } from '@/hooks/activity';
import { useHousehold } from '@/hooks/household';
import { dayIfValid, useRouteQuery } from '@/hooks/navigation';
import { useCategoryReport } from '@/hooks/plan';
import { useAttempt } from '@/hooks/writing';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { Legend, partnerParts } from './Breakdown';
import { CategoryPlanCard } from './CategoryPlanCard';
import { CycleStepper } from './CycleStepper';
import { MoveButton } from './MoveSheet';
import { TrendChart } from './TrendChart';

const ROWS_AT_FIRST = 6;

function CarryToggle({ category: { id, carryFrom } }: { category: CategoryRecord }): ReactElement {
  const attempt = useAttempt();
  const [dialog, ask] = useQuestion();
  const set = (carries: boolean): void => void attempt((scope) => setCarryOver(scope, id, carries));
  const confirmStop = (): void =>
    ask({
      title: t('plan.detail.stopCarryTitle'),
      text: t('plan.detail.stopCarryText'),
      confirm: t('plan.detail.stopCarry'),
      onConfirm: () => set(false),
    });
  return (
    <Card>
      <Toggle
        label={t('plan.detail.carry')}
        hint={carryFrom ? t('plan.detail.carryOn', { date: dateText(carryFrom) }) : t('plan.detail.carryOff')}
        value={Boolean(carryFrom)}
        onChange={(carries) => (carries ? set(true) : confirmStop())}
      />
      {dialog}
    </Card>
  );
}

function CycleEntries({
  report: {
    figures: { cycle },
    line,
  },
}: {
  report: CategoryReport;
}): ReactElement | null {
  const narrowing = { categoryId: line.id, figure: 'spending' } as const;
  const { entries } = useFeed({ ...narrowing, from: cycle.start, to: cycle.end });
  if (!entries) return null;
  return (
    <Section
      title={t('plan.detail.entries')}
      aside={
        entries.length > ROWS_AT_FIRST && (
          <Button look="link" label={t('common.seeAll')} onPress={() => openEntriesBehind(cycle, narrowing)} />
        )
      }
    >
      {entries.length ? (
        <ShortList
          atFirst={ROWS_AT_FIRST}
          rows={entries.map((entry) => (
            <EntryLine key={entry.id} entry={entry} categoryId={line.id} withDate />
          ))}
        />
      ) : (
        <EmptyBox text={t('plan.detail.noEntries')} />
      )}
    </Section>
  );
}

function CategoryActions({ report: { figures, line } }: { report: CategoryReport }): ReactElement {
  const addEntry = useAddEntry();
  const { category } = line;
  const preset = {
    ...(category && { categoryId: category.id }),
    ...(figures.timing !== 'current' && { date: figures.cycle.start }),
  };
  // What has money left is offered as the source, and what has none as the target.
  const side = line.planned > 0 && line.remaining > 0 ? { fromCategoryId: line.id } : { toCategoryId: line.id };
  return (
    <Row wrap>
      <Button grow icon="plus" label={t('plan.addExpense')} onPress={() => addEntry(preset)} />
      {category && isPlannable(category) && <MoveButton grow look="outline" figures={figures} {...side} />}
    </Row>
  );
}

export function CategoryScreen(): ReactElement {
  const { id = '', day } = useRouteQuery<'id' | 'day'>();
  const view = useHousehold();
  const report = useCategoryReport(id, dayIfValid(day));
  if (!report) return <AbsentScreen title={t('common.category')} record={report} />;

  const { figures, line, bills, trend } = report;
  const goTo = (other: Day | undefined): void => router.setParams({ day: other });
  return (
    <Screen title={categoryName(line.category)} pinned={<CycleStepper figures={figures} onChange={goTo} />}>
      <CategoryPlanCard line={line} position={figures} />
      <CategoryActions report={report} />
      {bills.length > 0 && (
        <Section testID="bills" title={t('plan.billsDue')}>
          <ShortList
            atFirst={ROWS_AT_FIRST}
            rows={bills.map((bill) => (
              <OccurrenceLine key={occurrenceId(bill)} occurrence={bill} />
            ))}
          />
        </Section>
      )}
      <CycleEntries report={report} />
      {view.partners.length > 1 && line.byPartner.length > 0 && (
        <Section title={t('plan.detail.byPartner')}>
          <Card style={{ paddingVertical: 4 }}>
            <Legend
              parts={partnerParts(line.byPartner, view, (partner) =>
                openEntriesBehind(figures.cycle, { type: 'expense', categoryId: id, partner }),
              )}
            />
          </Card>
        </Section>
      )}
      <Section title={t('plan.detail.trend')}>
        <TrendChart trend={trend} onSelect={goTo} />
      </Section>
      {line.category?.kind === 'expense' && <CarryToggle category={line.category} />}
    </Screen>
  );
}
