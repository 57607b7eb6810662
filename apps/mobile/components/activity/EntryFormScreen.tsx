import {
  addEntry,
  categorySuits,
  correctEntry,
  ENTRY_TYPES,
  entryDraft,
  isRefund,
  type EntryDraft,
} from '@planner/core';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { NoAccounts } from '@/components/accounts/NoAccounts';
import { AmountField } from '@/components/form/AmountField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { DateField } from '@/components/form/PickerField';
import { AccountField, CategoryField, PartnerField } from '@/components/form/RecordFields';
import { TextField } from '@/components/form/TextField';
import { Chip, ChipStrip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { AbsentScreen, Screen } from '@/components/ui/Screen';
import { usePayeeSuggestions, useStartingDraft, type EntryPurpose } from '@/hooks/activity';
import { useDraft, type DraftForm } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { dayIfValid, useRouteQuery } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { OpeningNotice } from './OpeningNotice';

function EarlierPayees({ form }: { form: DraftForm<EntryDraft> }): ReactElement | null {
  const [type, typed, categoryId] = useWatch({ control: form.control, name: ['type', 'payee', 'categoryId'] });
  const suggestions = usePayeeSuggestions(type, typed ?? '').filter(
    (earlier) => earlier.payee !== typed || (earlier.categoryId && !categoryId),
  );
  if (suggestions.length === 0) return null;
  const take = (earlier: (typeof suggestions)[number]): void => {
    form.setValue('payee', earlier.payee, { shouldDirty: true });
    if (!categoryId) form.setValue('categoryId', earlier.categoryId, { shouldDirty: true });
  };
  return (
    <ChipStrip>
      {suggestions.map((earlier) => (
        <Chip
          key={earlier.payee}
          label={earlier.payee}
          spoken={t('activity.earlierPayee', { payee: earlier.payee })}
          onPress={() => take(earlier)}
        />
      ))}
    </ChipStrip>
  );
}

function EntryEditor({
  purpose: { correctsId, settles },
  start,
}: {
  purpose: EntryPurpose;
  start: Partial<EntryDraft>;
}): ReactElement {
  const { categoryOf } = useHousehold();
  const form = useDraft(entryDraft, start);
  const [type, date, accountId, toAccountId, categoryId] = useWatch({
    control: form.control,
    name: ['type', 'date', 'accountId', 'toAccountId', 'categoryId'],
  });
  const category = categoryOf(categoryId);
  const isTransfer = type === 'transfer';
  useEffect(() => {
    if (category && !categorySuits(type, category)) form.setValue('categoryId', null);
  }, [form, type, category]);

  const newTitle = settles ? t('activity.recordTitle', { name: start.payee ?? '' }) : t('activity.add');
  return (
    <FormScreen
      title={correctsId ? t('activity.correctTitle') : newTitle}
      form={form}
      save={(scope, draft) => (correctsId ? correctEntry(scope, correctsId, draft) : addEntry(scope, draft, settles))}
    >
      {correctsId ? <Notice text={t('activity.correctionHint')} /> : null}
      <ChoiceField
        bare
        form={form}
        name="type"
        label={t('activity.typeLabel')}
        options={ENTRY_TYPES.map((value) => ({ value, label: t(`activity.type.${value}`) }))}
      />
      <AmountField large autoFocus={start.amount === undefined} form={form} name="amount" label={t('common.amount')} />
      <TextField form={form} name="payee" label={t('activity.payee')} autoCapitalize="words" />
      <EarlierPayees form={form} />
      {!isTransfer && (
        <CategoryField
          form={form}
          name="categoryId"
          offers={type === 'income' ? 'incomeOrRefund' : 'expense'}
          hint={isRefund({ type }, category) ? t('activity.refundHint') : undefined}
        />
      )}
      <AccountField form={form} name="accountId" label={t(isTransfer ? 'activity.fromAccount' : 'common.account')} />
      {isTransfer && <AccountField form={form} name="toAccountId" label={t('activity.toAccount')} />}
      <DateField form={form} name="date" label={t('common.date')} />
      <OpeningNotice type={type} date={date} accountId={accountId} toAccountId={toAccountId} />
      <PartnerField form={form} name="partner" />
      <TextField form={form} name="note" label={t('common.note')} multiline />
    </FormScreen>
  );
}

export function NeedsAccountScreen({ title }: { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <NoAccounts text={t('activity.needsAccount')} />
    </Screen>
  );
}

export function EntryFormScreen(): ReactElement {
  const { corrects, recurringId, occurrenceDate, accountId, categoryId, date } = useRouteQuery<
    'corrects' | 'recurringId' | 'occurrenceDate' | 'accountId' | 'categoryId' | 'date'
  >();
  const nominal = dayIfValid(occurrenceDate);
  const purpose = {
    correctsId: corrects,
    settles: recurringId && nominal ? { recurringId, occurrenceDate: nominal } : undefined,
    preset: { accountId, categoryId, date: dayIfValid(date) },
  };
  const start = useStartingDraft(purpose);
  if (!start) return <AbsentScreen title={t('activity.entryTitle')} record={start} />;
  return start.accountId ? (
    <EntryEditor purpose={purpose} start={start} />
  ) : (
    <NeedsAccountScreen title={t('activity.add')} />
  );
}
