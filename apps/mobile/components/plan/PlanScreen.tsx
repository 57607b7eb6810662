import type { CycleReport, Day } from '@planner/core';
import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useAddEntry } from '@/components/activity/add-entry';
import { openEntriesBehind } from '@/components/activity/FigureEntriesScreen';
import { shortfallInk, signedText } from '@/components/shared/amounts';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Tile, Tiles } from '@/components/ui/Tile';
import { useHousehold } from '@/hooks/household';
import { dayIfValid, useRouteQuery } from '@/hooks/navigation';
import { useCycleReport } from '@/hooks/plan';
import { t } from '@/locales/i18n';
import { Breakdown } from './Breakdown';
import { CategoryPlanCard, openCategory } from './CategoryPlanCard';
import { CycleStepper } from './CycleStepper';
import { IncomeSection } from './IncomeSection';
import { MoveButton } from './MoveSheet';
import { OutsideSpent } from './OutsideSpent';
import { openPlanEditor, UnplannedNotice } from './UnplannedNotice';

interface CycleProps {
  report: CycleReport;
  day?: Day;
}

function CycleTiles({ report: { cycle, totals, perDay, daysLeft }, day }: CycleProps): ReactElement {
  const { money } = useHousehold();
  const { planned, spent, remaining, carried, refunded, billsDue, afterBills } = totals;
  const openSpending = (): void => openEntriesBehind(cycle, { figure: 'spending' });
  return (
    <Tiles>
      <Tile
        lead
        testID="remaining"
        label={t('plan.remaining')}
        value={money.show(remaining)}
        ink={shortfallInk(remaining)}
        note={billsDue ? t('plan.amountAfterBills', { amount: money.show(afterBills) }) : undefined}
        onPress={openSpending}
      />
      <Tile
        testID="per-day"
        label={t('plan.perDay')}
        value={perDay === null ? '–' : money.show(perDay)}
        note={perDay === null ? t('plan.cycleOver') : t('plan.daysLeft', { count: daysLeft })}
        onPress={openSpending}
      />
      <Tile
        testID="planned"
        label={t('plan.planned')}
        value={money.show(planned)}
        note={carried ? t('plan.plusCarried', { amount: signedText(carried, money) }) : undefined}
        onPress={() => openPlanEditor(day)}
      />
      <Tile
        testID="spent"
        label={t('plan.spent')}
        value={money.show(spent)}
        note={refunded ? t('plan.lessRefunds', { amount: money.show(refunded) }) : undefined}
        onPress={() => openEntriesBehind(cycle, { type: 'expense' })}
      />
    </Tiles>
  );
}

/** More than fit on any screen under the tiles. */
const CARDS_AT_FIRST = 4;

function CycleSections({ report, day }: CycleProps): ReactElement {
  // What is below the fold is drawn a moment later, so the tab opens as fast with 25 categories as with 4.
  const drawsAll = useDeferredValue(true, false);
  const lines = drawsAll ? report.lines : report.lines.slice(0, CARDS_AT_FIRST);
  return (
    <>
      <CycleTiles report={report} day={day} />
      {report.totals.planned === 0 && <UnplannedNotice day={day} />}
      <IncomeSection report={report} onPlan={() => openPlanEditor(day)} />
      {report.lines.length > 0 && (
        <Section title={t('plan.categories')} aside={<MoveButton look="link" figures={report} />}>
          {lines.map((line) => (
            <CategoryPlanCard key={line.id} line={line} position={report} onPress={() => openCategory(line.id, day)} />
          ))}
          {report.timing === 'current' && <Text variant="caption">{t('plan.barKey')}</Text>}
        </Section>
      )}
      {drawsAll && <Breakdown figures={report} day={day} />}
      {drawsAll && <OutsideSpent report={report} />}
    </>
  );
}

export function PlanScreen(): ReactElement {
  const report = useCycleReport(dayIfValid(useRouteQuery<'day'>().day));
  const addEntry = useAddEntry();
  // Taken from the report, so that every action is about the cycle on screen, even while the next one loads.
  const day = report?.timing === 'current' ? undefined : report?.cycle.start;
  const goTo = (other: Day | undefined): void => router.setParams({ day: other });
  const actions = (
    <Row>
      {day && (
        <Button
          look="link"
          label={t('common.today')}
          spoken={t('plan.backToCurrent')}
          icon="undo"
          onPress={() => goTo(undefined)}
        />
      )}
      <Button look="link" icon="pencil" label={t('plan.edit')} onPress={() => openPlanEditor(day)} />
    </Row>
  );
  return (
    <Screen
      kind="tab"
      title={t('plan.title')}
      actions={actions}
      pinned={report && <CycleStepper figures={report} onChange={goTo} />}
      add={{ label: t('activity.add'), onPress: addEntry }}
    >
      {report ? <CycleSections report={report} day={day} /> : <Skeleton />}
    </Screen>
  );
}
