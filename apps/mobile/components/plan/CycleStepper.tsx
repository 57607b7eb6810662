import { FIRST_DAY, spanHolds, type Cycle, type CycleFigures, type Day } from '@planner/core';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';

interface CycleStepperProps {
  figures: CycleFigures;
  /** With no day for the current cycle, so that the screen follows it into the next. */
  onChange(day: Day | undefined): void;
}

export function CycleStepper({
  figures: { cycle, previous, next, timing, dayNumber, length },
  onChange,
}: CycleStepperProps): ReactElement {
  const { today } = useHousehold();
  const goTo = (other: Cycle) => () => onChange(spanHolds(other, today) ? undefined : other.start);
  const place =
    timing === 'current' ? t('plan.dayOf', { day: dayNumber, length }) : t(`plan.${timing}`, { count: length });
  return (
    <Row gap={0} style={{ marginHorizontal: -8 }}>
      <IconButton
        icon="angle-left"
        label={t('plan.previousCycle')}
        disabled={previous.start < FIRST_DAY}
        onPress={goTo(previous)}
      />
      <Column gap={0} grow aria-live="polite" testID="cycle-dates">
        <Text variant="heading" center>
          {spanText(cycle, today)}
        </Text>
        <Text variant="caption" center>
          {cycle.short ? `${place} · ${t('plan.short')}` : place}
        </Text>
      </Column>
      <IconButton icon="angle-right" label={t('plan.nextCycle')} onPress={goTo(next)} />
    </Row>
  );
}
