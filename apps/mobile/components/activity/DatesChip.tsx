import { cycleOn, monthAround, type Day, type DaySpan, type FeedFilter } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { FieldFrame } from '@/components/form/FieldFrame';
import { Opener } from '@/components/form/PickerField';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { DateSheet } from '@/components/ui/DateSheet';
import { Sheet } from '@/components/ui/Sheet';
import { Row } from '@/components/ui/Stacks';
import { useHousehold } from '@/hooks/household';
import { usePayCycle } from '@/hooks/plan';
import { dateText, dayText, spanText } from '@/locales/dates';
import { t } from '@/locales/i18n';

type Range = Pick<FeedFilter, 'from' | 'to'>;

interface DatesChipProps {
  range: Range;
  onChange(range: Range): void;
}

export function rangeText({ from, to }: Range, today: Day): string | undefined {
  if (from && to) return spanText({ start: from, end: to }, today);
  if (from) return t('activity.since', { date: dayText(from, today) });
  return to && t('activity.until', { date: dayText(to, today) });
}

function DatesSheet({ range, onChange, onClose }: DatesChipProps & { onClose(): void }): ReactElement {
  const { today } = useHousehold();
  const payCycle = usePayCycle();
  const choose = (span?: DaySpan): void => {
    onChange({ from: span?.start, to: span?.end });
    onClose();
  };
  const backwards = range.from !== undefined && range.to !== undefined && range.to < range.from;
  return (
    <Sheet title={t('activity.dates')} onClose={onClose}>
      <Row wrap style={{ rowGap: 0 }}>
        <Chip label={t('activity.anyDate')} onPress={() => choose()} />
        <Chip label={t('activity.thisCycle')} onPress={() => choose(payCycle && cycleOn(payCycle, today))} />
        <Chip label={t('activity.thisMonth')} onPress={() => choose(monthAround(today))} />
      </Row>
      {(['from', 'to'] as const).map((end) => (
        <FieldFrame
          key={end}
          label={t(`activity.${end}`)}
          error={backwards && end === 'to' ? { message: 'endBeforeStart' } : undefined}
        >
          <Opener
            label={t(`activity.${end}`)}
            text={range[end] && dateText(range[end])}
            placeholder={t('activity.anyDate')}
            icon="calendar-o"
            renderSheet={(close) => (
              <DateSheet
                optional
                title={t(`activity.${end}`)}
                value={range[end] ?? null}
                onChange={(day) => onChange({ [end]: day ?? undefined })}
                onClose={close}
              />
            )}
          />
        </FieldFrame>
      ))}
      <Button label={t('activity.done')} onPress={onClose} />
    </Sheet>
  );
}

export function DatesChip(props: DatesChipProps): ReactElement {
  const [open, setOpen] = useState(false);
  const text = rangeText(props.range, useHousehold().today);
  return (
    <>
      <Chip
        label={text ?? t('activity.dates')}
        spoken={text && `${t('activity.dates')}: ${text}`}
        selected={text !== undefined}
        trailing="caret-down"
        onPress={() => setOpen(true)}
      />
      {open && <DatesSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
