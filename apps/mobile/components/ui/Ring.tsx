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
  ticks: readonly { share: number; lit: boolean }[];
  size: number;
  tone: Tone;
  /** What the ring shows, in words. */
  spoken: string;
  /** Drawn in the middle. */
  children: ReactNode;
}

/** Its ticks stand outside it and its ends are square, so that nothing hides the gap left at 99%. */
export function Ring({ share, ticks, size, tone, spoken, children }: RingProps): ReactElement {
  const theme = usePalette();
  const color = theme.tones[tone].bar;
  const middle = size / 2;
  const thickness = size * 0.09;
  const tickLength = 2 + size * 0.025;
  const radius = middle - tickLength - 3 - thickness / 2;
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
      <Svg width={size} height={size}>
        <Path
          d={circle}
          fill="none"
          stroke={tone === 'neutral' ? theme.border : theme.tones[tone].edge}
          strokeOpacity={0.7}
          strokeWidth={thickness}
        />
        <AnimatedPath
          testID="ring-arc"
          d={circle}
          fill="none"
          stroke={color}
          strokeWidth={thickness}
          strokeDasharray={[length, length]}
          animatedProps={arc}
        />
        {ticks.map((tick) => {
          const [[x1, y1], [x2, y2]] = [point(tick.share, middle - tickLength), point(tick.share, middle - 1)];
          return (
            <Line
              key={tick.share}
              testID="ring-tick"
              {...{ x1, y1, x2, y2 }}
              stroke={tick.lit ? color : theme.tones.neutral.bar}
              strokeWidth={tick.lit ? 2.5 : 1.5}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.middle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({ middle: { alignItems: 'center', justifyContent: 'center' } });
