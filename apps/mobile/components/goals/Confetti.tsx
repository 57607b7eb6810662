import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useReducedMotion, type SharedValue } from 'react-native-reanimated';
import { useEased } from '@/components/ui/Bar';
import { PARTNER_COLORS, usePalette } from '@/constants/theme';

/** Steps of this angle, in radians, spread any number of pieces evenly and with no pattern. */
const GOLDEN_ANGLE = 2.39996;
const FALL = 50;

interface PieceProps {
  position: number;
  distance: number;
  color: string | undefined;
  time: SharedValue<number>;
}

function Piece({ position, distance, color, time }: PieceProps): ReactElement {
  const flight = useAnimatedStyle(() => {
    const elapsed = time.get();
    const out = distance * (1 - (1 - elapsed) ** 4);
    return {
      opacity: interpolate(elapsed, [0, 0.08, 0.75, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: out * Math.cos(position * GOLDEN_ANGLE) },
        { translateY: 0.6 * out * Math.sin(position * GOLDEN_ANGLE) + FALL * elapsed ** 2 },
        { rotate: `${position + elapsed * (position % 2 ? 9 : -7)}rad` },
      ],
    };
  });
  return <Animated.View style={[styles.piece, { backgroundColor: color }, flight]} />;
}

/** One burst from the middle of its parent. Nothing is drawn when the device asks for reduced motion. */
export function Confetti({
  pieces,
  reach,
  duration,
}: {
  pieces: number;
  reach: number;
  duration: number;
}): ReactElement | null {
  const { good, near } = usePalette().tones;
  const time = useEased(1, duration);
  if (useReducedMotion()) return null;
  const colors = [PARTNER_COLORS.a, PARTNER_COLORS.b, good.bar, near.bar];
  return (
    <View testID="confetti" aria-hidden style={[StyleSheet.absoluteFill, styles.middle]}>
      {Array.from({ length: pieces }, (_, position) => (
        <Piece
          key={position}
          position={position}
          distance={reach * (0.55 + (0.45 * position) / pieces)}
          color={colors[position % colors.length]}
          time={time}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  piece: { position: 'absolute', width: 6, height: 11, borderRadius: 2 },
});
