import { type Celebration, type Partner } from '@planner/core';
import { ImpactFeedbackStyle, impactAsync, NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useEased } from '@/components/ui/Bar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stacks';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/constants/theme';
import { useHousehold, type HouseholdView } from '@/hooks/household';
import { t } from '@/locales/i18n';
import { Confetti } from './Confetti';
import { GoalRing } from './GoalRing';
import { percentsText } from './wording';

const FANFARES = {
  milestone: {
    ringSize: 120,
    burst: { pieces: 24, reach: 140, duration: 1500 },
    buzz: () => impactAsync(ImpactFeedbackStyle.Medium),
  },
  complete: {
    ringSize: 168,
    burst: { pieces: 72, reach: 250, duration: 2600 },
    buzz: () => notificationAsync(NotificationFeedbackType.Success),
  },
};

/** No partner is recorded when a lower target or a voided withdrawal crossed it. */
function crosserText(partner: Partner | null | undefined, { partnerName }: HouseholdView): string {
  if (!partner) return t('goals.celebration.byChange');
  return partner === 'joint'
    ? t('goals.celebration.together')
    : t('goals.celebration.by', { partner: partnerName(partner) });
}

export function CelebrationSheet({
  celebration,
  onClose,
}: {
  celebration: Celebration;
  onClose(): void;
}): ReactElement {
  const view = useHousehold();
  const theme = usePalette();
  const { goal, saved, top, percents } = celebration;
  const occasion = top.percent === 100 ? 'complete' : 'milestone';
  const { ringSize, burst, buzz } = FANFARES[occasion];
  const headline = t('goals.celebration.headline', { name: goal.name, percent: top.percent });
  const crosser = crosserText(top.partner, view);

  useEffect(() => {
    Keyboard.dismiss();
    // Not every device can vibrate.
    buzz().catch(() => undefined);
    AccessibilityInfo.announceForAccessibilityWithOptions?.(`${headline}. ${crosser}`, { queue: true });
  }, [buzz, headline, crosser]);

  const arrived = useEased(1);
  const growing = useAnimatedStyle(() => ({ transform: [{ scale: 0.6 + 0.4 * arrived.get() }] }));

  return (
    <Sheet title={t(`goals.celebration.${occasion}`)} onClose={onClose}>
      <View style={styles.stage}>
        <Confetti {...burst} />
        <Animated.View style={growing}>
          <GoalRing size={ringSize} standing={{ goal, percent: top.percent }}>
            {occasion === 'complete' && (
              <View testID="trophy">
                <Icon name="trophy" size={52} color={theme.tones.near.bar} />
              </View>
            )}
          </GoalRing>
        </Animated.View>
      </View>
      <Column gap={4} role="alert" style={styles.words}>
        <Text variant="title" center>
          {headline}
        </Text>
        <Text variant="row" center>
          {crosser}
        </Text>
        <Text center>
          {t('goals.celebration.saved', { saved: view.money.show(saved), target: view.money.show(goal.targetAmount) })}
        </Text>
        {percents.length > 1 && (
          <Text variant="strong" ink="primary" center>
            {t('goals.celebration.several', { count: percents.length, percents: percentsText(percents) })}
          </Text>
        )}
      </Column>
      <Button label={t('goals.celebration.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingVertical: 8 },
  words: { marginBottom: 8 },
});
