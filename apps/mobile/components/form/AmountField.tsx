import { readTypedAmount, type Minor, type MoneyNotation } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { Input, type InputProps } from '@/components/ui/Input';
import { useHousehold } from '@/hooks/household';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface AmountFieldProps<Draft extends FieldValues>
  extends FieldProps<Draft>, Pick<InputProps, 'autoFocus' | 'large' | 'onSubmitEditing'> {
  /** Offers a keypad with a minus. */
  signed?: boolean;
  /** A blank field means zero. */
  blankIsZero?: boolean;
}

/** The form's value while the field is blank is null, and NaN while its text is no amount. Every schema refuses NaN. */
export function isAmount(value: unknown): value is Minor {
  return Number.isInteger(value);
}

const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

function editable(value: unknown, money: MoneyNotation, blankIsZero?: boolean): string {
  return isAmount(value) && !(blankIsZero && value === 0) ? money.editable(value) : '';
}

export function AmountField<Draft extends FieldValues>({
  form,
  name,
  label,
  hint,
  bare,
  signed,
  blankIsZero,
  ...input
}: AmountFieldProps<Draft>): ReactElement {
  const { money } = useHousehold();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const [typed, setTyped] = useState<{ text: string; value: Minor | null } | null>(null);
  // What was typed stays as typed, until something else sets the value.
  const text = typed && Object.is(typed.value, value ?? null) ? typed.text : editable(value, money, blankIsZero);
  const problem = text.trim() ? readTypedAmount(text, money).problem : undefined;

  const type = (next: string): void => {
    const blank = blankIsZero ? 0 : null;
    const amount = next.trim() ? (readTypedAmount(next, money).amount ?? NaN) : blank;
    setTyped({ text: next, value: amount });
    onChange(amount);
  };
  const isUnreadable = Number.isNaN(value);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      bare={bare}
      error={error && isUnreadable ? { message: problem ?? 'amountMalformed' } : error}
    >
      <Input
        {...input}
        figure
        ref={ref}
        aria-label={label}
        prefix={money.symbol}
        placeholder={money.editable(0)}
        keyboardType={signed ? SIGNED_KEYPAD : 'decimal-pad'}
        autoCorrect={false}
        autoComplete="off"
        value={text}
        onChangeText={type}
        onBlur={onBlur}
        invalid={error !== undefined}
      />
    </FieldFrame>
  );
}
