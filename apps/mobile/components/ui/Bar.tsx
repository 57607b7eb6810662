import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { RADIUS, usePalette, type Tone } from '@/constants/theme';

/** Follows `target` from zero. Reanimated jumps straight there when the device asks for reduced motion. */
export function useEased(target: number, duration = 450): SharedValue<number> {
  const value = useSharedValue(0);
  useEffect(() => value.set(withTiming(target, { duration })), [value, target, duration]);
  return value;
}

interface BarProps {
  /** Every share runs from 0 to 1. */
  share: number;
  /** A paler stretch that follows the filled one. */
  paleShare?: number;
  paleTone?: Tone;
  markAt?: number;
  tone?: Tone;
  /** Without one, the bar is decoration beside figures that say the same. */
  label?: string;
}

export function Bar({
  share,
  paleShare = 0,
  markAt,
  tone = 'primary',
  paleTone = tone,
  label,
}: BarProps): ReactElement {
  const theme = usePalette();
  const backgroundColor = theme.tones[tone].bar;
  const filled = useEased(share);
  const fill = useAnimatedStyle(() => ({ width: `${filled.get() * 100}%` }));
  const access = label
    ? ({
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': Math.round(share * 100),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View {...access}>
      <View style={[styles.track, { backgroundColor: theme.border }]}>
        <Animated.View style={[{ backgroundColor }, fill]} />
        {paleShare > 0 && (
          <View
            testID="bar-pale"
            style={{ backgroundColor: theme.tones[paleTone].bar, opacity: 0.35, width: `${paleShare * 100}%` }}
          />
        )}
      </View>
      {markAt !== undefined && (
        <View testID="bar-mark" style={[styles.mark, { backgroundColor: theme.ink.body, left: `${markAt * 100}%` }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 8, borderRadius: RADIUS.pill, overflow: 'hidden' },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, marginLeft: -1, borderRadius: 1 },
});
