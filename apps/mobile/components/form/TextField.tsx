import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Input, type InputProps } from '@/components/ui/Input';
import { FieldFrame, type FieldProps } from './FieldFrame';

type TextFieldProps<Draft extends FieldValues> = FieldProps<Draft> &
  Pick<InputProps, 'placeholder' | 'autoFocus' | 'multiline' | 'autoCapitalize'>;

export function TextField<Draft extends FieldValues>({
  form,
  name,
  label,
  hint,
  bare,
  ...input
}: TextFieldProps<Draft>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <FieldFrame label={label} hint={hint} bare={bare} error={error}>
      <Input
        {...input}
        ref={ref}
        aria-label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
