import { isDay, localDay, type Day } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { t } from '@/locales/i18n';
import { Button } from './Button';
import { Input } from './Input';
import { MonthGrid } from './MonthGrid';
import { Sheet } from './Sheet';
import { Column, Row } from './Stacks';
import { Text } from './Text';

interface DateSheetProps {
  title: string;
  value: Day | null;
  /** Offers to clear the date. */
  optional?: boolean;
  onChange(day: Day | null): void;
  onClose(): void;
}

const DAY_LENGTH = 'YYYY-MM-DD'.length;

export function DateSheet({ title, value, optional, onChange, onClose }: DateSheetProps): ReactElement {
  const [today] = useState(() => localDay(new Date()));
  const [month, setMonth] = useState(value ?? today);
  const [typed, setTyped] = useState('');
  const invalid = typed.length >= DAY_LENGTH;
  const choose = (day: Day | null): void => {
    onClose();
    onChange(day);
  };
  const type = (text: string): void => {
    const day = text.trim().replace(/^(\d{4})\D?(\d\d)\D?(\d\d)$/, '$1-$2-$3');
    if (isDay(day)) choose(day);
    else setTyped(day);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthGrid
        month={month}
        onMonthChange={setMonth}
        today={today}
        selected={value}
        onSelect={choose}
        withYearSteps
      />
      <Row>
        <Column grow>
          <Input
            aria-label={t('common.typeDate')}
            placeholder={t('common.datePattern')}
            inputMode="numeric"
            value={typed}
            onChangeText={type}
            invalid={invalid}
          />
        </Column>
        <Button look="link" label={t('common.today')} onPress={() => choose(today)} />
        {optional && <Button look="link" label={t('common.clear')} onPress={() => choose(null)} />}
      </Row>
      {invalid && (
        <Text variant="caption" ink="over" role="alert">
          {t('problem.badDate')}
        </Text>
      )}
    </Sheet>
  );
}
