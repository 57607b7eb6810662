import type { GoalStory } from '@planner/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { Section } from '@/components/ui/Card';
import { GroupedList } from '@/components/ui/GroupedList';
import { EmptyBox } from '@/components/ui/Notice';
import { AbsentScreen, Frame } from '@/components/ui/Screen';
import { useGoalStory } from '@/hooks/goals';
import { useRouteQuery } from '@/hooks/navigation';
import { t } from '@/locales/i18n';
import { GoalHero } from './GoalHero';
import { GoalOptions } from './GoalOptions';
import { openGoalEntryForm } from './links';
import { MilestoneTimeline } from './MilestoneTimeline';
import { SavingLine } from './SavingLine';
import { GoalTiming, LinkedAccount, PartnerTotals, SavingsChart } from './StorySections';

function Story({ story }: { story: GoalStory }): ReactElement {
  const { goal, entries } = story;
  const add = goal.status !== 'archived' && (
    <Button look="link" label={t('goals.entry.add')} onPress={() => openGoalEntryForm({ goalId: goal.id })} />
  );
  const heading = (
    <Section title={t('goals.entry.list')} aside={add}>
      {entries.length === 0 && <EmptyBox text={t('goals.entry.none')} />}
    </Section>
  );
  return (
    <Frame
      title={goal.name}
      actions={
        <>
          <IconButton
            icon="pencil"
            label={t('goals.edit')}
            onPress={() => router.navigate({ pathname: '/goal-form', params: { id: goal.id } })}
          />
          <GoalOptions goal={goal} />
        </>
      }
    >
      <GroupedList
        testID="goal-page"
        header={
          <>
            <GoalHero standing={story} />
            <GoalTiming story={story} />
            <MilestoneTimeline story={story} />
            <PartnerTotals story={story} />
            <SavingsChart story={story} />
            <LinkedAccount story={story} />
          </>
        }
        groups={[{ key: 'entries', heading, items: entries }]}
        keyOf={({ id }) => id}
        renderRow={(entry) => <SavingLine entry={entry} />}
      />
    </Frame>
  );
}

export function GoalScreen(): ReactElement {
  const story = useGoalStory(useRouteQuery<'id'>().id);
  return story ? <Story story={story} /> : <AbsentScreen title={t('goals.goal')} record={story} />;
}
