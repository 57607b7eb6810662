import { daysOf, monthAround, spanHolds, type Day } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { MonthGrid } from '@/components/ui/MonthGrid';
import { EmptyBox, Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stacks';
import { useHousehold } from '@/hooks/household';
import { useCalendarMonth, useNewItem } from '@/hooks/upcoming';
import { dateText, monthText, nearDayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { MarksKey, marksOn } from './calendar-marks';
import { FlowFigures } from './FlowFigures';
import { OccurrenceLine } from './OccurrenceLine';
import { occurrenceId } from './wording';

/** Under the grid is the whole month, day by day, until one day is chosen. */
export function CalendarView(): ReactElement {
  const { today } = useHousehold();
  const newItem = useNewItem();
  const [month, setMonth] = useState(today);
  const [selected, setSelected] = useState<Day | null>(null);
  const calendar = useCalendarMonth(month);
  const span = monthAround(month);
  const showMonth = (day: Day): void => {
    setMonth(day);
    setSelected(null);
  };

  const wholeMonth = selected && (
    <Button look="link" label={t('upcoming.calendar.wholeMonth')} onPress={() => setSelected(null)} />
  );
  const groups = (selected ? [selected] : daysOf(span))
    .map((day) => ({
      key: day,
      heading: <Section title={nearDayText(day, today)} aside={wholeMonth} />,
      items: calendar?.days[day] ?? [],
    }))
    .filter(({ items }) => selected || items.length > 0);
  const isEmpty = calendar && (selected ? !calendar.days[selected] : Object.keys(calendar.days).length === 0);
  const empty = selected ? (
    <EmptyBox
      text={t('upcoming.calendar.emptyDay')}
      action={{ look: 'outline', label: t('upcoming.calendar.addHere'), onPress: () => newItem(selected) }}
    />
  ) : (
    <EmptyBox text={t('upcoming.calendar.emptyMonth')} />
  );
  const isPastHorizon = calendar && (selected ?? span.end) > calendar.horizon;

  return (
    <GroupedList
      testID="calendar"
      groups={groups}
      keyOf={occurrenceId}
      renderRow={(occurrence) => <OccurrenceLine occurrence={occurrence} underDay />}
      header={
        <>
          <Card gap={8} style={{ padding: 4, paddingBottom: 12 }}>
            <MonthGrid
              month={month}
              onMonthChange={showMonth}
              today={today}
              selected={selected}
              onSelect={(day) => setSelected(day === selected ? null : day)}
              marksFor={(day) => calendar && marksOn(day, calendar, today)}
            />
            <MarksKey />
          </Card>
          <Column gap={0}>
            <Section
              title={t('upcoming.calendar.totals', { month: monthText(month) })}
              aside={
                !spanHolds(span, today) && (
                  <Button look="link" label={t('upcoming.calendar.thisMonth')} onPress={() => showMonth(today)} />
                )
              }
            />
            {calendar && <FlowFigures flow={calendar} testID="month-totals" />}
          </Column>
        </>
      }
      footer={
        isPastHorizon ? (
          <Notice text={t('upcoming.calendar.horizon', { date: dateText(calendar.horizon) })} />
        ) : (
          isEmpty && empty
        )
      }
    />
  );
}
