import { changeHousehold, checkHouseholdChange, householdDraft, moneyNotation } from '@planner/core';
import type { ReactElement } from 'react';
import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { useQuestion } from '@/components/ui/Question';
import { useDraft } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { useRuntime } from '@/hooks/runtime';
import { DEVICE_LOCALE } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { CurrencyField } from './CurrencyField';

export function HouseholdScreen(): ReactElement {
  const { planner } = useRuntime();
  const { household, money } = useHousehold();
  const form = useDraft(householdDraft, household);
  const [dialog, ask] = useQuestion();

  const confirmCurrency = async (submit: () => void): Promise<void> => {
    // A change that will be refused needs no question. Submitting it puts the reason at the field.
    const changed = await planner.read((scope) => checkHouseholdChange(scope, form.getValues())).catch(() => null);
    if (!changed || changed.currency === household.currency) return submit();
    const [before = '', after = ''] = [money, moneyNotation(changed.currency, DEVICE_LOCALE)].map((notation) =>
      notation.show(100 * 10 ** notation.digits),
    );
    ask({
      title: t('household.relabelTitle', { currency: changed.currency }),
      text: t('household.relabelText', { before, after }),
      confirm: t('household.relabel'),
      onConfirm: submit,
    });
  };

  return (
    <FormScreen title={t('settings.household')} form={form} save={changeHousehold} beforeSave={confirmCurrency}>
      <TextField form={form} name="name" label={t('household.name')} autoCapitalize="words" />
      <TextField form={form} name="partnerAName" label={t('household.firstPartner')} autoCapitalize="words" />
      <TextField form={form} name="partnerBName" label={t('household.secondPartner')} autoCapitalize="words" />
      <CurrencyField form={form} name="currency" />
      {dialog}
    </FormScreen>
  );
}
