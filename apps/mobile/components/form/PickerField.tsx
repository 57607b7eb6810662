import type { Day } from '@planner/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { DateSheet } from '@/components/ui/DateSheet';
import { Icon, type IconName } from '@/components/ui/Icon';
import { inputBox } from '@/components/ui/Input';
import { OptionSheet, type Option } from '@/components/ui/OptionSheet';
import { Text } from '@/components/ui/Text';
import { Touch, type TouchProps } from '@/components/ui/Touch';
import { usePalette } from '@/constants/theme';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface OpenerProps extends Pick<TouchProps, 'ref'> {
  label: string;
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  leading?: ReactNode;
  invalid?: boolean;
  renderSheet(close: () => void): ReactNode;
}

/** A button that looks like an input and opens a sheet. */
export function Opener({
  label,
  text,
  placeholder,
  icon,
  leading,
  invalid,
  renderSheet,
  ref,
}: OpenerProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touch
        ref={ref}
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={() => setOpen(true)}
        style={inputBox(usePalette(), invalid)}
      >
        {leading}
        <Text variant="row" ink={text ? 'strong' : 'muted'} numberOfLines={2} grow style={{ paddingVertical: 6 }}>
          {text ?? placeholder}
        </Text>
        <Icon name={icon} />
      </Touch>
      {open && renderSheet(() => setOpen(false))}
    </>
  );
}

export interface OptionsFieldProps<Draft extends FieldValues> extends FieldProps<Draft> {
  options: readonly Option<string | number | null>[];
}

export function PickerField<Draft extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: OptionsFieldProps<Draft>): ReactElement {
  const {
    field: { ref, value = null, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...frame} error={error}>
      <Opener
        ref={ref}
        label={frame.label}
        text={chosen?.label}
        placeholder={t('common.choose')}
        leading={chosen?.leading}
        icon="caret-down"
        invalid={error !== undefined}
        renderSheet={(close) => (
          <OptionSheet title={frame.label} options={options} value={value} onChange={onChange} onClose={close} />
        )}
      />
    </FieldFrame>
  );
}

export function DateField<Draft extends FieldValues>({
  form,
  name,
  optional,
  ...frame
}: FieldProps<Draft> & { optional?: boolean }): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const day: Day | null = value ?? null;
  return (
    <FieldFrame {...frame} error={error}>
      <Opener
        ref={ref}
        label={frame.label}
        text={day ? dateText(day) : undefined}
        placeholder={t(optional ? 'common.none' : 'common.choose')}
        icon="calendar-o"
        invalid={error !== undefined}
        renderSheet={(close) => (
          <DateSheet title={frame.label} value={day} optional={optional} onChange={onChange} onClose={close} />
        )}
      />
    </FieldFrame>
  );
}
