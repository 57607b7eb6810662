import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Line, Path } from 'react-native-svg';
import { usePalette, type Tone } from '@/constants/theme';
import { useEased } from './Bar';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RingProps {
  /** Every share runs from 0 to 1, clockwise from the top. */
  share: number;
  ticks: readonly number[];
  size: number;
  tone: Tone;
  /** What the ring shows, in words. */
  spoken: string;
  /** Drawn in the middle. */
  children: ReactNode;
}

/** It goes on a card. Its ends are square, since round ones would close the gap left at 99%. */
export function Ring({ share, ticks, size, tone, spoken, children }: RingProps): ReactElement {
  const theme = usePalette();
  const { bar, edge } = theme.tones[tone];
  const middle = size / 2;
  const thickness = size * 0.1;
  const radius = middle - 1 - thickness / 2;
  const length = 2 * Math.PI * radius;
  const halfTurn = `a${radius} ${radius} 0 0 1 0`;
  const circle = `M${middle} ${middle - radius}${halfTurn} ${2 * radius}${halfTurn} ${-2 * radius}`;
  const point = (at: number, distance: number): [x: number, y: number] => [
    middle + distance * Math.sin(2 * Math.PI * at),
    middle - distance * Math.cos(2 * Math.PI * at),
  ];

  const filled = useEased(share, 700);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - filled.get()) }));

  return (
    <View accessible role="img" aria-label={spoken} style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Path d={circle} fill={theme.card} stroke={edge} strokeWidth={thickness} />
        <AnimatedPath
          testID="ring-arc"
          d={circle}
          fill="none"
          stroke={bar}
          strokeWidth={thickness}
          strokeDasharray={[length, length]}
          animatedProps={arc}
        />
        {ticks.map((at) => {
          const [[x1, y1], [x2, y2]] = [point(at, radius - thickness), point(at, middle)];
          return <Line key={at} testID="ring-tick" {...{ x1, y1, x2, y2 }} stroke={theme.card} strokeWidth={2} />;
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
