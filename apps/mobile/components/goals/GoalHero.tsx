import type { GoalStanding } from '@planner/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Stacks';
import { Figure, Text } from '@/components/ui/Text';
import { RADIUS } from '@/constants/theme';
import { useGoalActions } from '@/hooks/goals';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { GOAL_TONES, GoalRing } from './GoalRing';
import { openGoalEntryForm } from './links';
import { nextMarkText } from './wording';

export function GoalHero({ standing }: { standing: GoalStanding }): ReactElement {
  const { money } = useHousehold();
  const { setArchived } = useGoalActions();
  const { goal, saved } = standing;
  return (
    <Card testID="goal-hero" style={styles.card}>
      <View style={styles.centered}>
        <GoalRing standing={standing} size={136} />
      </View>
      <Column gap={0}>
        <Figure size={32} center>
          {money.show(saved)}
        </Figure>
        <Text center>{t('goals.ofTarget', { target: money.show(goal.targetAmount) })}</Text>
      </Column>
      <Row wrap style={styles.status}>
        {goal.status !== 'active' && <Badge label={t(`goals.status.${goal.status}`)} tone={GOAL_TONES[goal.status]} />}
        <Text variant="strong" ink={GOAL_TONES[goal.status]} center style={styles.shrink}>
          {nextMarkText(standing, money)}
        </Text>
      </Row>
      {goal.status === 'archived' ? (
        <>
          <Text variant="caption" center>
            {t('goals.archivedNotice')}
          </Text>
          <Button look="outline" icon="undo" label={t('goals.restore')} onPress={() => setArchived(goal.id, false)} />
        </>
      ) : (
        <Row wrap>
          <Button
            grow
            icon="plus"
            label={t('goals.entry.contribute')}
            onPress={() => openGoalEntryForm({ goalId: goal.id })}
          />
          <Button
            grow
            look="outline"
            icon="minus"
            label={t('goals.entry.withdraw')}
            onPress={() => openGoalEntryForm({ goalId: goal.id, kind: 'withdrawal' })}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero },
  centered: { alignItems: 'center' },
  status: { justifyContent: 'center' },
  shrink: { flexShrink: 1 },
});
