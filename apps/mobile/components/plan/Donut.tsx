import { sumOf, type Minor } from '@planner/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { usePalette } from '@/constants/theme';

export interface Slice {
  id: string;
  amount: Minor;
  color: string;
}

interface DonutProps {
  slices: readonly Slice[];
  selectedId?: string;
  onSelect(id: string | undefined): void;
  spoken: string;
  /** Goes in the hole. */
  children: ReactNode;
}

const SIZE = 208;
const MIDDLE = SIZE / 2;
const THICKNESS = 26;
const RADIUS = MIDDLE - THICKNESS / 2 - 4;
const AROUND = 2 * Math.PI * RADIUS;
const GAP = 2;

export function Donut({ slices, selectedId, onSelect, spoken, children }: DonutProps): ReactElement {
  const theme = usePalette();
  const total = sumOf(slices, ({ amount }) => amount);
  const arcs = slices.map((slice, position) => ({
    ...slice,
    from: sumOf(slices.slice(0, position), ({ amount }) => amount) / total,
    share: slice.amount / total,
  }));

  // A tap is matched by its angle, which gives thin slices a target as deep as a thumb.
  const selectAt = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
    const [x, y] = [locationX - MIDDLE, locationY - MIDDLE];
    const turn = (Math.atan2(x, -y) / (2 * Math.PI) + 1) % 1;
    const tapped =
      Math.hypot(x, y) > RADIUS - THICKNESS ? arcs.find(({ from, share }) => turn < from + share) : undefined;
    onSelect(tapped?.id === selectedId ? undefined : tapped?.id);
  };
  const ring = { cx: MIDDLE, cy: MIDDLE, r: RADIUS, fill: 'none' };

  return (
    <View testID="donut" accessible role="img" aria-label={spoken} style={styles.donut}>
      <Svg aria-hidden width={SIZE} height={SIZE} style={styles.fromTop}>
        {arcs.length === 0 && <Circle {...ring} stroke={theme.border} strokeWidth={THICKNESS} />}
        {arcs.map(({ id, color, from, share }) => (
          <Circle
            key={id}
            {...ring}
            stroke={color}
            strokeWidth={id === selectedId ? THICKNESS + 8 : THICKNESS}
            strokeOpacity={selectedId === undefined || id === selectedId ? 1 : 0.35}
            strokeDasharray={[share === 1 ? AROUND : Math.max(share * AROUND - GAP, share * AROUND * 0.6), AROUND]}
            strokeDashoffset={-from * AROUND}
          />
        ))}
      </Svg>
      <View style={styles.hole}>{children}</View>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={selectAt} />
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { alignSelf: 'center', width: SIZE, height: SIZE },
  fromTop: { transform: [{ rotate: '-90deg' }] },
  hole: { position: 'absolute', inset: THICKNESS + 18, alignItems: 'center', justifyContent: 'center' },
});
