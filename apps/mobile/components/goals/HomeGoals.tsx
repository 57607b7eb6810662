import type { GoalStanding } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { EmptyBox, Skeleton } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useGoalsOverview } from '@/hooks/goals';
import { t } from '@/locales/i18n';
import { useOpenNewGoal } from './links';
import { StandingCard } from './StandingCard';

const MOST_SHOWN = 4;

function activeFirst(standings: readonly GoalStanding[]): GoalStanding[] {
  return ['active', 'completed'].flatMap((status) => standings.filter(({ goal }) => goal.status === status));
}

export function HomeGoals(): ReactElement {
  const overview = useGoalsOverview();
  const openNewGoal = useOpenNewGoal();
  const standings = activeFirst(overview?.standings ?? []);
  const seeAll = (
    <Button
      look="link"
      label={t('common.seeAll')}
      spoken={t('goals.seeAll')}
      onPress={() => router.navigate('/goals')}
    />
  );
  return (
    <Section testID="home-goals" title={t('goals.title')} aside={overview?.standings.length ? seeAll : null}>
      {!overview && <Skeleton heights={[94]} />}
      {overview && standings.length === 0 && (
        <EmptyBox
          text={t('goals.homeEmpty')}
          action={{ look: 'outline', label: t('goals.start'), onPress: openNewGoal }}
        />
      )}
      {standings.slice(0, MOST_SHOWN).map((standing) => (
        <StandingCard testID="home-goal" key={standing.goal.id} standing={standing} />
      ))}
      {standings.length > MOST_SHOWN && (
        <Text variant="caption" center>
          {t('goals.more', { count: standings.length - MOST_SHOWN })}
        </Text>
      )}
    </Section>
  );
}
