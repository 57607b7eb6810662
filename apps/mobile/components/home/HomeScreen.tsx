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
import { useCurrentFigures } from '@/hooks/plan';
import { t } from '@/locales/i18n';
import { ClosestCategories, CycleHero } from './HomeCycle';

export function HomeScreen(): ReactElement {
  const { household, accounts } = useHousehold();
  const figures = useCurrentFigures();
  const overview = useAccountsOverview();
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
      {figures ? <CycleHero figures={figures} /> : <Skeleton heights={[150]} />}
      {figures && <ClosestCategories figures={figures} />}
      {hasAccounts &&
        (overview ? (
          <NetWorthTile overview={overview} onPress={() => router.navigate('/accounts')} />
        ) : (
          <Skeleton heights={[110]} />
        ))}

      <HomeUpcoming />
      <HomeGoals />
    </Screen>
  );
}
