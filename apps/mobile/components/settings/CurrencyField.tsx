import { CURRENCIES } from '@planner/core';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { t } from '@/locales/i18n';

const LISTED_FIRST = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'NZD', 'CHF', 'JPY', 'INR'];

const rank = (code: string): number => LISTED_FIRST.indexOf(code) + 1 || LISTED_FIRST.length + 1;
const OPTIONS = [...CURRENCIES]
  .sort((a, b) => rank(a.code) - rank(b.code))
  .map(({ code, name }) => ({ value: code, label: code, detail: name }));

export function CurrencyField<Draft extends FieldValues>(field: Omit<FieldProps<Draft>, 'label'>): ReactElement {
  return <PickerField {...field} label={t('household.currency')} options={OPTIONS} />;
}
