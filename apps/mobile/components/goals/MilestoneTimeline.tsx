import type { GoalStory, MilestoneStep } from '@planner/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Section } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Fact } from '@/components/ui/ListRow';
import { Column, Row } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { RADIUS, usePalette } from '@/constants/theme';
import { useHousehold } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { reachedText } from './wording';

function Stop({ step, next }: { step: MilestoneStep; next: GoalStory['next'] }): ReactElement {
  const theme = usePalette();
  const view = useHousehold();
  const { percent, amount, event, fallenBelow } = step;
  const isLast = percent === 100;
  const away = next?.percent === percent ? next.away : undefined;
  const disc = event
    ? { backgroundColor: theme.solid, borderColor: theme.solid }
    : { borderColor: away ? theme.ink.link : theme.inputBorder };
  return (
    <Row gap={12} testID={`milestone-${percent}`} style={styles.stop}>
      <View style={styles.rail}>
        <View style={[styles.disc, disc]}>{event && <Icon name="check" size={11} ink="onSolid" />}</View>
        {!isLast && <View style={[styles.line, { backgroundColor: theme.border }]} />}
      </View>
      <Column gap={0} grow accessible style={!isLast && styles.spaced}>
        <Fact
          label={t('goals.percent', { percent })}
          value={view.money.show(amount)}
          ink={event ? 'strong' : 'muted'}
        />
        {event && <Text variant="caption">{reachedText(event, view)}</Text>}
        {fallenBelow && (
          <Text variant="caption" ink="near">
            {t('goals.fallenBelow')}
          </Text>
        )}
        {!event && away !== undefined && (
          <Text variant="caption" ink="link">
            {t('goals.toGo', { amount: view.money.show(away) })}
          </Text>
        )}
      </Column>
    </Row>
  );
}

export function MilestoneTimeline({ story: { steps, next } }: { story: GoalStory }): ReactElement {
  return (
    <Section title={t('goals.milestones')}>
      <Card gap={0}>
        {steps.map((step) => (
          <Stop key={step.percent} step={step} next={next} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  stop: { alignItems: 'stretch' },
  rail: { alignItems: 'center' },
  disc: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  line: { flex: 1, width: 2 },
  spaced: { paddingBottom: 14 },
});
