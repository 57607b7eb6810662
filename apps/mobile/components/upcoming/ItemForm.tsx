import {
  addRecurring,
  changeRecurring,
  DEFAULT_NOTICE_DAYS,
  RECURRING_KINDS,
  recurringDraft,
  usualPartner,
  type Day,
  type RecurringDraft,
  type RecurringRecord,
  type Scope,
} from '@planner/core';
import { useEffect, useRef, type ReactElement } from 'react';
import { useWatch, type DefaultValues } from 'react-hook-form';
import { Platform } from 'react-native';
import { NoAccounts } from '@/components/accounts/NoAccounts';
import { AmountField, isAmount } from '@/components/form/AmountField';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { DateField, PickerField } from '@/components/form/PickerField';
import { AccountField, CategoryField, PartnerField } from '@/components/form/RecordFields';
import { TextField } from '@/components/form/TextField';
import { AbsentScreen, Screen } from '@/components/ui/Screen';
import { useDraft, type DraftForm } from '@/hooks/forms';
import { useHousehold, type HouseholdView } from '@/hooks/household';
import { dayIfValid, goBack, useRouteQuery } from '@/hooks/navigation';
import { useAskToRemind, useItemStory } from '@/hooks/upcoming';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { ScheduleFields } from './ScheduleFields';
import { noticeText } from './wording';

const NOTICE_CHOICES = [0, 1, 2, 3, 5, 7, 14, 30];

function initialDraft(
  { today, accounts, household }: HouseholdView,
  item?: RecurringRecord,
  start?: Day,
): DefaultValues<RecurringDraft> {
  const [only, second] = accounts.filter(({ archived }) => !archived);
  return {
    kind: item?.kind ?? 'bill',
    name: item?.name ?? '',
    amount: item?.amount,
    amountFrom: today,
    frequency: item?.frequency ?? 'monthly',
    startDate: item?.startDate ?? start ?? today,
    secondStartDate: null,
    endDate: item?.endDate ?? null,
    endOfMonth: item?.endOfMonth ?? false,
    weekendShift: item?.weekendShift ?? null,
    accountId: item?.accountId ?? (only && !second ? only.id : ''),
    toAccountId: item?.toAccountId ?? null,
    categoryId: item?.categoryId ?? null,
    partner: item?.partner ?? usualPartner(household),
    remindDaysBefore: item?.remindDaysBefore ?? DEFAULT_NOTICE_DAYS,
  };
}

interface FieldsProps {
  form: DraftForm<RecurringDraft>;
  item?: RecurringRecord;
}

function PriceFields({ form, item }: FieldsProps): ReactElement {
  const { today } = useHousehold();
  const amount = useWatch({ control: form.control, name: 'amount' });
  const isRepriced = item !== undefined && isAmount(amount) && amount !== item.amount;
  const latestFrom = item?.earlierAmounts?.at(-1)?.until;
  const hint =
    !isRepriced && latestFrom && latestFrom > today
      ? t('upcoming.form.laterPrice', { date: dateText(latestFrom) })
      : undefined;
  return (
    <>
      <AmountField form={form} name="amount" label={t('common.amount')} hint={hint} />
      {isRepriced && (
        <DateField
          form={form}
          name="amountFrom"
          label={t('upcoming.form.amountFrom')}
          hint={t('upcoming.form.amountFromHint')}
        />
      )}
    </>
  );
}

/** The fields that depend on the kind. */
function KindFields({ form, item }: FieldsProps): ReactElement {
  const [kind, toAccountId] = useWatch({ control: form.control, name: ['kind', 'toAccountId'] });
  const isIncome = kind === 'income';
  const wasIncome = useRef(isIncome);
  // Income and spending have categories of their own.
  useEffect(() => {
    if (wasIncome.current !== isIncome) form.setValue('categoryId', null);
    wasIncome.current = isIncome;
  }, [form, isIncome]);
  const isPayment = !isIncome && Boolean(toAccountId);
  const noticeDays = [...new Set([...NOTICE_CHOICES, item?.remindDaysBefore ?? DEFAULT_NOTICE_DAYS])].sort(
    (a, b) => a - b,
  );

  return (
    <>
      {(kind === 'bill' || isPayment) && (
        <AccountField
          form={form}
          name="toAccountId"
          label={t('upcoming.form.toAccount')}
          noneLabel={t('upcoming.form.noToAccount')}
          hint={t('upcoming.form.toAccountHint')}
        />
      )}
      {!isPayment && <CategoryField form={form} name="categoryId" offers={isIncome ? 'incomeOrRefund' : 'expense'} />}
      <PartnerField form={form} name="partner" />
      {!isIncome && (
        <PickerField
          form={form}
          name="remindDaysBefore"
          label={t('upcoming.form.notice')}
          hint={t(Platform.OS === 'web' ? 'upcoming.form.noticeInBrowser' : 'upcoming.form.noticeHint')}
          options={noticeDays.map((value) => ({ value, label: noticeText(value) }))}
        />
      )}
    </>
  );
}

function ItemEditor({ item, start }: { item?: RecurringRecord; start?: Day }): ReactElement {
  const view = useHousehold();
  const askToRemind = useAskToRemind();
  const form = useDraft<RecurringDraft>(recurringDraft, initialDraft(view, item, start));
  const save = async (scope: Scope, draft: RecurringDraft): Promise<RecurringDraft['kind']> => {
    await (item ? changeRecurring(scope, item.id, draft) : addRecurring(scope, draft));
    return draft.kind;
  };
  const onSaved = (kind: RecurringDraft['kind']): void => {
    goBack();
    if (kind !== 'income') askToRemind();
  };

  return (
    <FormScreen title={t(item ? 'upcoming.form.edit' : 'upcoming.add')} form={form} save={save} onSaved={onSaved}>
      <ChoiceField
        form={form}
        name="kind"
        label={t('common.kind')}
        options={RECURRING_KINDS.map((value) => ({ value, label: t(`upcoming.kind.${value}`) }))}
      />
      <TextField form={form} name="name" label={t('common.name')} />
      <PriceFields form={form} item={item} />
      <AccountField form={form} name="accountId" label={t('common.account')} />
      <ScheduleFields form={form} isNew={!item} />
      <KindFields form={form} item={item} />
    </FormScreen>
  );
}

function StoredItemEditor({ id }: { id: string }): ReactElement {
  const story = useItemStory(id);
  return story ? (
    <ItemEditor key={story.item.id} item={story.item} />
  ) : (
    <AbsentScreen title={t('upcoming.form.edit')} record={story} />
  );
}

/** Edits the item `id`, or adds one that starts on `start`. */
export function ItemForm(): ReactElement {
  const { id, start } = useRouteQuery<'id' | 'start'>();
  const { accounts } = useHousehold();
  if (id) return <StoredItemEditor id={id} />;
  if (accounts.some(({ archived }) => !archived)) return <ItemEditor start={dayIfValid(start)} />;
  return (
    <Screen title={t('upcoming.add')}>
      <NoAccounts text={t('upcoming.form.needsAccount')} />
    </Screen>
  );
}
