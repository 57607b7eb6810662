import {
  RECURRING_KINDS,
  type CalendarMonth,
  type Day,
  type Occurrence,
  type OccurrenceState,
  type RecurringRecord,
} from '@planner/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { DayMarks } from '@/components/ui/MonthGrid';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { RADIUS, usePalette, type Tone } from '@/constants/theme';
import { t } from '@/locales/i18n';
import { occurrenceId, standingOf } from './wording';

const KIND_TONES: Record<RecurringRecord['kind'], Tone> = { bill: 'primary', subscription: 'near', income: 'good' };
/** What fits under a day on the narrowest phone. */
const MOST_MARKS = 4;
const MOST_SPOKEN = 3;

/** Color gives the kind, and shape the state. */
function StateDot({ tone, state, testID }: { tone: Tone; state: OccurrenceState; testID?: string }): ReactElement {
  const { tones } = usePalette();
  const color = tones[tone].bar;
  const look = {
    upcoming: { backgroundColor: color },
    untracked: { backgroundColor: color, opacity: 0.4 },
    recorded: { borderColor: color, borderWidth: 2 },
    skipped: { backgroundColor: color, height: 2 },
    overdue: { backgroundColor: tones.over.bar, borderRadius: 0, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
  }[state];
  return <View testID={testID} style={[styles.dot, look]} />;
}

function CycleFlag(): ReactElement {
  return <Icon name="flag" size={9} ink="body" />;
}

function spokenItems(occurrences: readonly Occurrence[], today: Day): string[] {
  if (occurrences.length > MOST_SPOKEN) return [t('upcoming.calendar.dayCount', { count: occurrences.length })];
  return occurrences.map((occurrence) =>
    t('upcoming.calendar.dayItem', {
      name: occurrence.item.name,
      kind: t(`upcoming.kind.${occurrence.item.kind}`),
      standing: standingOf(occurrence, today).label,
    }),
  );
}

export function marksOn(day: Day, { days, cycleStarts }: CalendarMonth, today: Day): DayMarks {
  const occurrences = days[day] ?? [];
  const startsCycle = cycleStarts.includes(day);
  const room = MOST_MARKS - Number(startsCycle);
  const overflows = occurrences.length > room;
  // On a crowded day, the overdue ones are the last to be left out.
  const dotted = [...occurrences]
    .sort((a, b) => Number(b.state === 'overdue') - Number(a.state === 'overdue'))
    .slice(0, room - Number(overflows));
  return {
    spoken: [...(startsCycle ? [t('upcoming.calendar.cycleStart')] : []), ...spokenItems(occurrences, today)].join(
      ', ',
    ),
    marks: (
      <>
        {startsCycle && <CycleFlag />}
        {dotted.map((occurrence) => (
          <StateDot
            key={occurrenceId(occurrence)}
            testID={`dot-${occurrence.item.kind}-${occurrence.state}`}
            tone={KIND_TONES[occurrence.item.kind]}
            state={occurrence.state}
          />
        ))}
        {overflows && <Icon name="plus" size={8} ink="body" />}
      </>
    ),
  };
}

function KeyEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <Row gap={5}>
      {children}
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

/** A screen reader hears each day in words, so it skips this. */
export function MarksKey(): ReactElement {
  return (
    <Row wrap gap={12} aria-hidden style={styles.key}>
      {RECURRING_KINDS.map((kind) => (
        <KeyEntry key={kind} label={t(`upcoming.kind.${kind}`)}>
          <StateDot tone={KIND_TONES[kind]} state="upcoming" />
        </KeyEntry>
      ))}
      {(['overdue', 'recorded', 'skipped'] as const).map((state) => (
        <KeyEntry key={state} label={t(`upcoming.standing.${state}`)}>
          <StateDot tone="neutral" state={state} />
        </KeyEntry>
      ))}
      <KeyEntry label={t('upcoming.calendar.cycleStart')}>
        <CycleFlag />
      </KeyEntry>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  key: { justifyContent: 'center', rowGap: 2 },
});
