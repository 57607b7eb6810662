import { accountIsInUse, isDebtKind, removeAccount, setAccountArchived, type BalancedAccount } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useAddEntry } from '@/components/activity/add-entry';
import { EntryFeed } from '@/components/activity/EntryFeed';
import { Button, IconButton } from '@/components/ui/Button';
import { EmptyBox, Notice } from '@/components/ui/Notice';
import { useQuestion } from '@/components/ui/Question';
import { AbsentScreen, Frame } from '@/components/ui/Screen';
import { Tile } from '@/components/ui/Tile';
import { useBalancedAccount } from '@/hooks/accounts';
import { useHousehold } from '@/hooks/household';
import { goBack, useRouteQuery } from '@/hooks/navigation';
import { useRuntime } from '@/hooks/runtime';
import { useAttempt } from '@/hooks/writing';
import { dateText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { balanceText } from './balance-text';

function DeleteButton({ account: { id, name } }: { account: BalancedAccount }): ReactElement {
  const { planner } = useRuntime();
  const attempt = useAttempt();
  const [dialog, ask] = useQuestion();
  const offerArchive = (): void =>
    ask({
      title: t('accounts.archiveTitle', { name }),
      text: t('problem.accountInUse'),
      confirm: t('common.archive'),
      onConfirm: () => attempt((scope) => setAccountArchived(scope, id, true)),
    });
  const offerDelete = (): void =>
    ask({
      title: t('accounts.deleteTitle', { name }),
      text: t('accounts.deleteText'),
      confirm: t('common.delete'),
      destructive: true,
      onConfirm: () => attempt((scope) => removeAccount(scope, id), { onDone: goBack }),
    });
  const start = async (): Promise<void> =>
    (await planner.read((scope) => accountIsInUse(scope, id))) ? offerArchive() : offerDelete();
  return (
    <>
      <IconButton icon="trash-o" ink="muted" label={t('accounts.delete')} onPress={start} />
      {dialog}
    </>
  );
}

export function AccountScreen(): ReactElement {
  const { id = '' } = useRouteQuery<'id'>();
  const { money, partnerName } = useHousehold();
  const account = useBalancedAccount(id);
  const addEntry = useAddEntry();
  const attempt = useAttempt();
  if (!account) return <AbsentScreen title={t('common.account')} record={account} />;

  const { value, label = t('accounts.balance') } = balanceText(account.kind, account.balance, money);
  const opened = t(isDebtKind(account.kind) ? 'accounts.openedOwing' : 'accounts.opened', {
    amount: balanceText(account.kind, account.openingBalance, money).value,
    date: dateText(account.openingDate),
  });
  const header = (
    <>
      <Tile
        lead
        wide
        testID="balance"
        label={label}
        value={value}
        note={[t(`accounts.kind.${account.kind}`), partnerName(account.owner), opened].join(' · ')}
      />
      {account.archived && (
        <Notice text={t('accounts.archivedNotice')}>
          <Button
            look="outline"
            label={t('common.restore')}
            onPress={() => attempt((scope) => setAccountArchived(scope, id, false))}
          />
        </Notice>
      )}
    </>
  );
  const actions = (
    <>
      <DeleteButton account={account} />
      <IconButton
        icon="pencil"
        label={t('accounts.edit')}
        onPress={() => router.navigate({ pathname: '/account-form', params: { id } })}
      />
    </>
  );
  return (
    <Frame
      title={account.name}
      actions={actions}
      add={account.archived ? undefined : { label: t('activity.add'), onPress: () => addEntry({ accountId: id }) }}
    >
      <EntryFeed filter={{ accountId: id }} header={header} empty={<EmptyBox text={t('accounts.noEntries')} />} />
    </Frame>
  );
}
