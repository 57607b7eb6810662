import type { AccountKind, BalancedAccount } from '@planner/core';
import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { Section } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { IconDisc, type IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Skeleton } from '@/components/ui/Notice';
import { Frame } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/constants/theme';
import { useAccountsOverview } from '@/hooks/accounts';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { balanceText } from './balance-text';
import { NetWorthTile } from './NetWorthTile';
import { NoAccounts, useAddAccount } from './NoAccounts';

const KIND_ICONS: Record<AccountKind, IconName> = {
  checking: 'bank',
  savings: 'archive',
  credit_card: 'credit-card',
  loan: 'file-text-o',
  investment: 'line-chart',
  income_source: 'briefcase',
  other: 'folder-o',
};

function AccountLine({ account }: { account: BalancedAccount }): ReactElement {
  const { money, partners, partnerName } = useHousehold();
  const { tones } = usePalette();
  const { value, label } = balanceText(account.kind, account.balance, money);
  return (
    <ListRow
      testID="account"
      title={account.name}
      details={[partners.length > 1 && partnerName(account.owner), account.archived && t('common.archived')]}
      leading={<IconDisc name={KIND_ICONS[account.kind]} color={tones[account.archived ? 'neutral' : 'primary'].bar} />}
      value={value}
      valueInk={account.balance < 0 ? 'moneyOut' : 'strong'}
      trailing={label && <Text variant="caption">{label}</Text>}
      onPress={() => router.navigate({ pathname: '/account', params: { id: account.id } })}
    />
  );
}

export function AccountsScreen(): ReactElement {
  const { money } = useHousehold();
  const overview = useAccountsOverview();
  const groups = useMemo(
    () =>
      (overview?.groups ?? []).map(({ kind, total, accounts }) => ({
        key: kind,
        items: accounts,
        heading: (
          <Section
            title={t('accounts.group', { kind: t(`accounts.kind.${kind}`), count: accounts.length })}
            aside={<Text variant="strong">{money.show(total)}</Text>}
          />
        ),
      })),
    [overview, money],
  );
  const summary = overview && (groups.length ? <NetWorthTile lead overview={overview} /> : <NoAccounts />);
  return (
    <Frame kind="tab" title={t('accounts.title')} add={{ label: t('accounts.add'), onPress: useAddAccount() }}>
      <GroupedList
        header={summary ?? <Skeleton />}
        groups={groups}
        keyOf={({ id }) => id}
        renderRow={(account) => <AccountLine account={account} />}
      />
    </Frame>
  );
}
