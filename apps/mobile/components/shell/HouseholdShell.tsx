import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { CelebrationHost } from '@/components/goals/CelebrationHost';
import { UpgradeSheet } from '@/components/settings/UpgradeSheet';
import { OccurrenceHost } from '@/components/upcoming/OccurrenceHost';
import { HouseholdContext, useFollowToday, useHouseholdIfAny, type HouseholdView } from '@/hooks/household';
import { ScreenStack } from './ScreenStack';

function WithHousehold({ view }: { view: HouseholdView }): ReactElement {
  useFollowToday(view.today);
  return (
    <HouseholdContext value={view}>
      <ScreenStack />
      <OccurrenceHost>
        <UpgradeSheet />
      </OccurrenceHost>
      <CelebrationHost />
    </HouseholdContext>
  );
}

export function HouseholdShell(): ReactElement | null {
  const view = useHouseholdIfAny();
  if (view === undefined) return null;
  return view ? <WithHousehold view={view} /> : <Redirect href="/onboarding" />;
}
