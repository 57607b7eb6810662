import { closestToLimit, type CategoryLine, type CycleFigures } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { openCategory } from '@/components/plan/CategoryPlanCard';
import { GaugeBar, remainderText } from '@/components/plan/Gauge';
import { UnplannedNotice } from '@/components/plan/UnplannedNotice';
import { shortfallInk } from '@/components/shared/amounts';
import { CategoryDisc, categoryName } from '@/components/shared/CategoryDisc';
import { Badge } from '@/components/ui/Badge';
import { Card, RowsCard, Section } from '@/components/ui/Card';
import { Skeleton } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stacks';
import { Figure, Text } from '@/components/ui/Text';
import { Touch } from '@/components/ui/Touch';
import { GUTTER } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { useCurrentFigures } from '@/hooks/plan';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';

const CLOSEST_SHOWN = 3;

function CycleHero({ figures }: { figures: CycleFigures }): ReactElement {
  const { money, today } = useHousehold();
  const { cycle, daysLeft, totals, perDay } = figures;
  const notes = [
    perDay && t('plan.amountPerDay', { amount: money.show(perDay) }),
    totals.billsDue && t('plan.amountAfterBills', { amount: money.show(totals.afterBills) }),
  ].filter(Boolean);
  return (
    <>
      <Card tone="primary" gap={10} testID="cycle-card" onPress={() => router.navigate('/plan')}>
        <Column gap={2}>
          <Row spread wrap>
            <Text variant="label" ink="body">
              {t('home.leftIn', { dates: spanText(cycle, today) })}
            </Text>
            <Badge tone="primary" label={t('plan.daysLeft', { count: daysLeft })} />
          </Row>
          <Figure size={32} ink={shortfallInk(totals.remaining)}>
            {money.show(totals.remaining)}
          </Figure>
          {notes.length > 0 && <Text>{notes.join(' · ')}</Text>}
        </Column>
        <GaugeBar figures={totals} position={figures} />
        <Text variant="caption" ink="body">
          {t('home.spentOfPlanned', { spent: money.show(totals.spent), planned: money.show(totals.planned) })}
        </Text>
      </Card>
      {totals.planned === 0 && <UnplannedNotice />}
    </>
  );
}

function ClosestLine({ line, figures }: { line: CategoryLine; figures: CycleFigures }): ReactElement {
  const { money } = useHousehold();
  return (
    <Touch
      testID="closest"
      onPress={() => openCategory(line.id)}
      style={{ paddingHorizontal: GUTTER, paddingVertical: 10 }}
    >
      <Row gap={12}>
        <CategoryDisc category={line.category} />
        <Column gap={6} grow>
          <Row spread wrap>
            <Text variant="row" style={{ flexShrink: 1 }}>
              {categoryName(line.category)}
            </Text>
            <Text variant="strong" ink={shortfallInk(line.remaining)} style={{ flexShrink: 1 }}>
              {remainderText(line, money)}
            </Text>
          </Row>
          <GaugeBar figures={line} position={figures} />
        </Column>
      </Row>
    </Touch>
  );
}

function ClosestCategories({ figures }: { figures: CycleFigures }): ReactElement | null {
  const lines = closestToLimit(figures.lines, CLOSEST_SHOWN);
  if (lines.length === 0) return null;
  return (
    <Section title={t('home.closest')}>
      <RowsCard>
        {lines.map((line) => (
          <ClosestLine key={line.id} line={line} figures={figures} />
        ))}
      </RowsCard>
    </Section>
  );
}

export function HomeCycle(): ReactElement {
  const figures = useCurrentFigures();
  if (!figures) return <Skeleton heights={[150]} />;
  return (
    <>
      <CycleHero figures={figures} />
      <ClosestCategories figures={figures} />
    </>
  );
}
