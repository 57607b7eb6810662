import { ACCOUNT_KINDS, accountDraft, isDebtKind, saveAccount, usualPartner, type AccountRecord } from '@planner/core';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { AmountField } from '@/components/form/AmountField';
import { ChoiceField, SwitchField } from '@/components/form/ChoiceField';
import { FormScreen } from '@/components/form/FormScreen';
import { DateField } from '@/components/form/PickerField';
import { PartnerField } from '@/components/form/RecordFields';
import { TextField } from '@/components/form/TextField';
import { AbsentScreen } from '@/components/ui/Screen';
import { useDraft } from '@/hooks/forms';
import { useHousehold } from '@/hooks/household';
import { useRouteQuery } from '@/hooks/navigation';
import { t } from '@/locales/i18n';

function AccountEditor({ account }: { account?: AccountRecord }): ReactElement {
  const { today, household } = useHousehold();
  const form = useDraft(
    accountDraft,
    account
      ? {
          ...account,
          openingBalance: isDebtKind(account.kind) ? Math.abs(account.openingBalance) : account.openingBalance,
        }
      : {
          name: '',
          kind: 'checking',
          openingBalance: 0,
          openingDate: today,
          owner: usualPartner(household),
          archived: false,
        },
  );
  const isDebt = isDebtKind(useWatch({ control: form.control, name: 'kind' }));
  return (
    <FormScreen
      title={t(account ? 'accounts.edit' : 'accounts.add')}
      form={form}
      save={(scope, draft) => saveAccount(scope, draft, account?.id)}
    >
      <TextField form={form} name="name" label={t('common.name')} autoFocus={!account} />
      <ChoiceField
        form={form}
        name="kind"
        label={t('common.kind')}
        options={ACCOUNT_KINDS.map((value) => ({ value, label: t(`accounts.kind.${value}`) }))}
      />
      <AmountField
        form={form}
        name="openingBalance"
        label={t(isDebt ? 'accounts.amountOwed' : 'accounts.openingBalance')}
        signed={!isDebt}
        blankIsZero
      />
      <DateField form={form} name="openingDate" label={t('accounts.openingDate')} hint={t('accounts.openingHint')} />
      <PartnerField form={form} name="owner" label={t('accounts.owner')} />
      <SwitchField form={form} name="archived" label={t('common.archived')} hint={t('accounts.archivedHint')} />
    </FormScreen>
  );
}

export function AccountFormScreen(): ReactElement {
  const { id } = useRouteQuery<'id'>();
  const account = useHousehold().accountOf(id);
  return id && !account ? (
    <AbsentScreen title={t('accounts.edit')} record={null} />
  ) : (
    <AccountEditor account={account} />
  );
}
