import { FREQUENCIES, nextDueDates, plusDays, stepsByMonth, type RecurringDraft } from '@planner/core';
import { type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, SwitchField } from '@/components/form/ChoiceField';
import { DateField, PickerField } from '@/components/form/PickerField';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import type { DraftForm } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { dayText, weekdayText } from '@/locales/dates';
import { t } from '@/locales/i18n';

const PREVIEWED = 6;
const HALF_MONTH = 15;
const SHIFTS = [null, 'before', 'after'] as const;

export function ScheduleFields({ form, isNew }: { form: DraftForm<RecurringDraft>; isNew: boolean }): ReactElement {
  const { today } = useHousehold();
  const [frequency, startDate, secondStartDate, endDate, endOfMonth, weekendShift] = useWatch({
    control: form.control,
    name: ['frequency', 'startDate', 'secondStartDate', 'endDate', 'endOfMonth', 'weekendShift'],
  });
  const offersTwice = isNew && frequency === 'monthly';
  const isTwice = offersTwice && Boolean(secondStartDate);
  const dates = nextDueDates(
    { frequency, startDate, secondStartDate, endDate, endOfMonth, weekendShift },
    today,
    PREVIEWED,
  );

  return (
    <>
      <ChoiceField
        form={form}
        name="frequency"
        label={t('upcoming.form.frequency')}
        hint={isNew ? undefined : t('upcoming.form.rescheduleHint')}
        options={FREQUENCIES.map((value) => ({ value, label: t(`upcoming.frequency.${value}`) }))}
      />
      <DateField
        form={form}
        name="startDate"
        label={t('upcoming.form.start')}
        hint={isNew && startDate < today ? t('upcoming.form.pastStartHint') : undefined}
      />
      {offersTwice && (
        <Toggle
          label={t('upcoming.form.twice')}
          hint={t('upcoming.form.twiceHint')}
          value={isTwice}
          onChange={(twice) =>
            form.setValue('secondStartDate', twice ? plusDays(startDate, HALF_MONTH) : null, { shouldDirty: true })
          }
        />
      )}
      {isTwice && <DateField form={form} name="secondStartDate" label={t('upcoming.form.secondStart')} />}
      {stepsByMonth(frequency) && (
        <SwitchField
          form={form}
          name="endOfMonth"
          label={t(isTwice ? 'upcoming.form.secondLastDay' : 'upcoming.form.lastDay')}
        />
      )}
      <PickerField
        form={form}
        name="weekendShift"
        label={t('upcoming.form.weekend')}
        options={SHIFTS.map((value) => ({ value, label: t(`upcoming.form.shift.${value ?? 'none'}`) }))}
      />
      <DateField form={form} name="endDate" label={t('upcoming.form.end')} optional />
      <Card tone="primary" gap={6} style={{ padding: 12 }} testID="next-dates">
        <Text variant="label" ink="body">
          {t('upcoming.form.preview')}
        </Text>
        <Row wrap gap={4} aria-live="polite">
          {dates.map((day, position) => (
            <Text
              key={position}
              testID="next-date"
              ink="strong"
              style={{ flexGrow: 1, minWidth: '48%' }}
            >{`${weekdayText(day)}, ${dayText(day, today)}`}</Text>
          ))}
          {dates.length === 0 && <Text>{t('upcoming.form.noDates')}</Text>}
        </Row>
      </Card>
    </>
  );
}
