import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NetWorthTile } from '@/components/accounts/NetWorthTile';
import { NoAccounts } from '@/components/accounts/NoAccounts';
import { useAddEntry } from '@/components/activity/add-entry';
import { HomeGoals } from '@/components/goals/HomeGoals';
import { IconButton } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { HomeUpcoming } from '@/components/upcoming/HomeUpcoming';
import { useAccountsOverview } from '@/hooks/accounts';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { HomeCycle } from './HomeCycle';

function HomeNetWorth(): ReactElement {
  const overview = useAccountsOverview();
  if (!overview) return <Skeleton heights={[110]} />;
  return <NetWorthTile overview={overview} onPress={() => router.navigate('/accounts')} />;
}

/** Each section asks its own question, so they are answered from the top down. One asked here would be answered last. */
export function HomeScreen(): ReactElement {
  const { household, accounts } = useHousehold();
  const addEntry = useAddEntry();
  const hasAccounts = accounts.length > 0;
  const actions = (
    <>
      <IconButton
        icon="calendar"
        label={t('home.calendar')}
        onPress={() => router.navigate({ pathname: '/upcoming', params: { view: 'calendar' } })}
      />
      <IconButton icon="cog" label={t('settings.title')} onPress={() => router.navigate('/settings')} />
    </>
  );
  return (
    <Screen
      kind="tab"
      title={household.name}
      actions={actions}
      add={hasAccounts ? { label: t('activity.add'), onPress: addEntry } : undefined}
    >
      {!hasAccounts && <NoAccounts />}
      <HomeCycle />
      {hasAccounts && <HomeNetWorth />}
      <HomeUpcoming />
      <HomeGoals />
    </Screen>
  );
}
