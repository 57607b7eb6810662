import { daysFrom, type Day, type DaySpan, type Minor } from '@planner/core';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { usePalette, type Tone } from '@/constants/theme';
import { dayText } from '@/locales/dates';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { MOST_SCALE } from './text-scale';

export interface ChartPoint {
  date: Day;
  amount: Minor;
}

interface LineChartProps {
  /** Oldest first. Each amount holds until the next point, and the last until the span ends. */
  points: readonly ChartPoint[];
  span: DaySpan;
  today: Day;
  /** A dashed line, such as a target or zero. */
  guide: { amount: Minor; label: string };
  marked?: ChartPoint & { tone: Tone };
  /** What the chart shows, in words. */
  spoken: string;
}

const HEIGHT = 140;
const INSET = 7;

/** An amount over time, drawn in steps because money moves on days and not between them. */
export function LineChart({ points, span, today, guide, marked, spoken }: LineChartProps): ReactElement {
  const theme = usePalette();
  const [width, setWidth] = useState(0);
  const low = points.reduce((least, { amount }) => Math.min(least, amount), Math.min(0, guide.amount));
  const high = points.reduce((most, { amount }) => Math.max(most, amount), guide.amount);
  const x = (date: Day): number =>
    INSET + (daysFrom(span.start, date) / (daysFrom(span.start, span.end) || 1)) * (width - 2 * INSET);
  const y = (amount: Minor): number => HEIGHT - INSET - ((amount - low) / (high - low || 1)) * (HEIGHT - 2 * INSET);
  const steps = points.map(
    ({ date, amount }, position) =>
      `${position ? 'H' : 'M'}${x(date).toFixed(1)}${position ? 'V' : ' '}${y(amount).toFixed(1)}`,
  );
  const line = `${steps.join('')}H${width - INSET}`;
  const color = theme.tones.primary.bar;
  const guideY = y(guide.amount);

  return (
    <Column gap={4} accessible role="img" aria-label={spoken}>
      <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
        {width > 0 && points[0] && (
          <Svg aria-hidden width={width} height={HEIGHT}>
            <Path d={`${line}V${y(0)}H${x(points[0].date)}Z`} fill={color} fillOpacity={0.1} />
            <Line x1={0} x2={width} y1={guideY} y2={guideY} stroke={theme.ink.muted} strokeDasharray="5 4" />
            <Path d={line} fill="none" stroke={color} strokeWidth={2} strokeLinejoin="round" />
            {marked && (
              <Circle
                cx={x(marked.date)}
                cy={y(marked.amount)}
                r={5}
                fill={theme.tones[marked.tone].bar}
                stroke={theme.card}
                strokeWidth={2}
              />
            )}
          </Svg>
        )}
      </View>
      <Row spread wrap>
        <Text variant="caption" mostScale={MOST_SCALE.bar}>
          {dayText(span.start, today)}
        </Text>
        <Text variant="caption" mostScale={MOST_SCALE.bar}>{`- - ${guide.label}`}</Text>
        <Text variant="caption" mostScale={MOST_SCALE.bar}>
          {dayText(span.end, today)}
        </Text>
      </Row>
    </Column>
  );
}
