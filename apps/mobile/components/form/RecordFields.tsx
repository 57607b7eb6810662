// Fields that choose one of the household's own accounts, categories or partners.
import type { AccountRecord, CategoryRecord, Id, Partner } from '@planner/core';
import type { ReactElement } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import { CategoryDisc } from '@/components/shared/CategoryDisc';
import type { Option } from '@/components/ui/OptionSheet';
import { useHousehold, type HouseholdView } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { ChoiceField } from './ChoiceField';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export function accountOption({ id, name, kind }: AccountRecord): Option<Id> {
  return { value: id, label: name, detail: t(`accounts.kind.${kind}`) };
}

export function categoryOption(category: CategoryRecord): Option<Id> {
  return { value: category.id, label: category.name, leading: <CategoryDisc category={category} size={28} /> };
}

export function partnerOptions({ partners, partnerName }: HouseholdView): Option<Partner>[] {
  return partners.map((partner) => ({ value: partner, label: partnerName(partner) }));
}

interface AccountFieldProps<Draft extends FieldValues> extends FieldProps<Draft> {
  /** Offers no account, under this label. */
  noneLabel?: string;
}

/** An archived account is offered only while it is the one chosen. */
export function AccountField<Draft extends FieldValues>({
  noneLabel,
  ...field
}: AccountFieldProps<Draft>): ReactElement {
  const chosen = useWatch({ control: field.form.control, name: field.name });
  const options = useHousehold()
    .accounts.filter(({ id, archived }) => !archived || id === chosen)
    .map(accountOption);
  return <PickerField {...field} options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options} />;
}

interface CategoryFieldProps<Draft extends FieldValues> extends Omit<FieldProps<Draft>, 'label'> {
  /** `incomeOrRefund` lists the income categories, then the expense ones as refunds. */
  offers: 'expense' | 'income' | 'incomeOrRefund';
}

export function CategoryField<Draft extends FieldValues>({
  offers,
  ...field
}: CategoryFieldProps<Draft>): ReactElement {
  const chosen = useWatch({ control: field.form.control, name: field.name });
  const usable = useHousehold().categories.filter(({ id, archived }) => !archived || id === chosen);
  const ofKind = (kind: CategoryRecord['kind']): Option<Id>[] =>
    usable.filter((category) => category.kind === kind).map(categoryOption);
  const refunds =
    offers === 'incomeOrRefund' ? ofKind('expense').map((option) => ({ ...option, detail: t('activity.refund') })) : [];
  const none = { value: null, label: t('common.uncategorized'), leading: <CategoryDisc category={null} size={28} /> };
  return (
    <PickerField
      {...field}
      label={t('common.category')}
      options={[...ofKind(offers === 'expense' ? 'expense' : 'income'), ...refunds, none]}
    />
  );
}

/** Shows nothing for one person alone. */
export function PartnerField<Draft extends FieldValues>({
  label = t('common.partner'),
  ...field
}: Omit<FieldProps<Draft>, 'label'> & { label?: string }): ReactElement | null {
  const options = partnerOptions(useHousehold());
  return options.length > 1 ? <ChoiceField {...field} label={label} options={options} /> : null;
}
