import { dayOfMonth, FIRST_DAY, laterDay, monthWeeks, plusMonths, type Day } from '@planner/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, usePalette } from '@/constants/theme';
import { FIRST_WEEKDAY, monthText, spokenDateText, weekdayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { IconButton } from './Button';
import { Row } from './Stacks';
import { Text } from './Text';
import { Touch } from './Touch';

export interface DayMarks {
  /** Drawn under the day's number. */
  marks: ReactNode;
  /** The same in words, read after the date. */
  spoken: string;
}

interface MonthGridProps {
  /** Any day of the month to show. */
  month: Day;
  onMonthChange(month: Day): void;
  today: Day;
  selected: Day | null;
  onSelect(day: Day): void;
  marksFor?(day: Day): DayMarks | undefined;
  withYearSteps?: boolean;
}

export function MonthGrid({
  month,
  onMonthChange,
  today,
  selected,
  onSelect,
  marksFor,
  withYearSteps,
}: MonthGridProps): ReactElement {
  const theme = usePalette();
  const weeks = monthWeeks(month, FIRST_WEEKDAY);
  const step = (months: number) => () => onMonthChange(laterDay(FIRST_DAY, plusMonths(month, months)));

  const cell = (day: Day): ReactElement => {
    const { marks, spoken } = marksFor?.(day) ?? {};
    const label = [
      spokenDateText(day),
      day === today && t('common.today'),
      day === selected && t('common.selected'),
      spoken,
    ]
      .filter(Boolean)
      .join(', ');
    const outline =
      day === selected
        ? { borderColor: theme.ink.link, backgroundColor: theme.tones.primary.fill }
        : day === today && { borderColor: theme.inputBorder };
    return (
      <Touch
        key={day}
        testID={`day-${day}`}
        aria-label={label}
        onPress={() => onSelect(day)}
        style={[styles.cell, styles.day, outline]}
      >
        <Text
          variant={day === selected || day === today ? 'strong' : 'body'}
          ink={day === today ? 'primary' : 'strong'}
          mostScale={1.5}
        >
          {dayOfMonth(day)}
        </Text>
        {marksFor && (
          <Row gap={2} style={styles.marks}>
            {marks}
          </Row>
        )}
      </Touch>
    );
  };

  return (
    <View>
      <Row gap={0}>
        {withYearSteps && <IconButton icon="angle-double-left" label={t('common.previousYear')} onPress={step(-12)} />}
        <IconButton icon="angle-left" label={t('common.previousMonth')} onPress={step(-1)} />
        <Text variant="heading" aria-live="polite" center style={styles.cell}>
          {monthText(month)}
        </Text>
        <IconButton icon="angle-right" label={t('common.nextMonth')} onPress={step(1)} />
        {withYearSteps && <IconButton icon="angle-double-right" label={t('common.nextYear')} onPress={step(12)} />}
      </Row>
      <Row gap={0} aria-hidden style={styles.weekdays}>
        {/* A month's second week is always whole. */}
        {weeks[1]?.map(
          (day) =>
            day && (
              <Text key={day} variant="caption" center numberOfLines={1} mostScale={1.3} style={styles.cell}>
                {weekdayText(day)}
              </Text>
            ),
        )}
      </Row>
      {weeks.map((week, row) => (
        <Row key={row} gap={0}>
          {week.map((day, column) => (day ? cell(day) : <View key={column} style={[styles.cell, styles.day]} />))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: { marginBottom: 4 },
  cell: { flex: 1, minWidth: 0 },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.card,
  },
  marks: { height: 12 },
});
