import type { GoalStanding } from '@planner/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { GoalRing } from './GoalRing';
import { openGoal } from './links';
import { nextMarkText } from './wording';

export function StandingCard({ standing, testID }: { standing: GoalStanding; testID: string }): ReactElement {
  const { money } = useHousehold();
  const { goal, saved } = standing;
  return (
    <Card testID={testID} onPress={() => openGoal(goal.id)} style={styles.card}>
      <GoalRing standing={standing} size={68} />
      <Column gap={2} grow>
        <Text variant="heading" numberOfLines={3} style={styles.start}>
          {goal.name}
        </Text>
        <Text style={styles.start}>
          {t('goals.savedOf', { saved: money.show(saved), target: money.show(goal.targetAmount) })}
        </Text>
        <Text variant="caption" ink={goal.status === 'completed' ? 'good' : 'muted'} style={styles.start}>
          {nextMarkText(standing, money)}
        </Text>
      </Column>
      <Icon name="angle-right" size={20} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  start: { textAlign: 'left' },
});
