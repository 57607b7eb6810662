import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Chip } from '@/components/ui/Chip';
import { Segmented } from '@/components/ui/Segmented';
import { Row } from '@/components/ui/Stacks';
import { Toggle } from '@/components/ui/Toggle';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { OptionsFieldProps } from './PickerField';

const MOST_SEGMENTS = 3;

/** Every option in view: a few as segments, more as chips. */
export function ChoiceField<Draft extends FieldValues>({
  form,
  name,
  options,
  ...frame
}: OptionsFieldProps<Draft>): ReactElement {
  const {
    field: { value = null, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <FieldFrame {...frame} error={error}>
      {options.length <= MOST_SEGMENTS ? (
        <Segmented label={frame.label} options={options} value={value} onChange={onChange} />
      ) : (
        <Row wrap role="radiogroup" aria-label={frame.label} style={{ rowGap: 0 }}>
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="radio"
              label={option.label}
              selected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </Row>
      )}
    </FieldFrame>
  );
}

export function SwitchField<Draft extends FieldValues>({ form, name, label, hint }: FieldProps<Draft>): ReactElement {
  const {
    field: { value, onChange },
  } = useController({ control: form.control, name });
  return <Toggle label={label} hint={hint} value={Boolean(value)} onChange={onChange} />;
}
