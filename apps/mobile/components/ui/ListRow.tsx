import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER, usePalette, type Ink, type Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { longestAmount, useTextScale } from './text-scale';
import { Touch } from './Touch';

interface ListRowProps {
  title: string;
  /** Joined with dots; empty parts are left out. */
  details?: (string | false | null | undefined)[];
  leading?: ReactNode;
  /** A figure, at the end of the row. */
  value?: string;
  valueInk?: Ink;
  /** The value no longer counts. */
  struck?: boolean;
  /** Under the value, or alone at the end. */
  trailing?: ReactNode;
  stripe?: Tone;
  onPress?(): void;
  testID?: string;
}

/** Below this width for each character of its longest amount, a row's value would squeeze the title out and goes under it. */
const WIDTH_PER_FIGURE = 26;
/** With large text, so does any value. */
const LEAST_WIDTH = 280;

export function ListRow({
  title,
  details = [],
  leading,
  value,
  valueInk,
  struck,
  trailing,
  stripe,
  onPress,
  testID,
}: ListRowProps): ReactElement {
  const theme = usePalette();
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const detail = details.filter(Boolean).join(' · ');
  const figures = Math.max(value?.length ?? 0, longestAmount(detail));
  const stacked = value !== undefined && Math.max(figures * WIDTH_PER_FIGURE, LEAST_WIDTH) * scale > width;
  const end = (value !== undefined || trailing) && (
    <Column gap={2} style={stacked ? styles.under : styles.end}>
      {value !== undefined && (
        <Text variant="heading" ink={struck ? 'muted' : valueInk} style={[styles.figure, struck && styles.struck]}>
          {value}
        </Text>
      )}
      {trailing}
    </Column>
  );
  const content = (
    <>
      {stripe && <View style={[styles.stripe, { backgroundColor: theme.tones[stripe].bar }]} />}
      {leading}
      <Column gap={0} grow>
        <Text variant="row" numberOfLines={2} style={styles.start}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" numberOfLines={3} style={styles.start}>
            {detail}
          </Text>
        ) : null}
        {stacked && end}
      </Column>
      {!stacked && end}
      {onPress && !end && <Icon name="angle-right" size={20} />}
    </>
  );
  return onPress ? (
    <Touch onPress={onPress} style={styles.row} testID={testID}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row} testID={testID}>
      {content}
    </View>
  );
}

interface FactProps {
  label: string;
  value: string;
  ink?: Ink;
  testID?: string;
}

/** A label and its value on one line, or on two when they don't fit. */
export function Fact({ label, value, ink, testID }: FactProps): ReactElement {
  return (
    <Row spread wrap testID={testID}>
      <Text style={styles.shrink}>{label}</Text>
      <Text variant="strong" ink={ink} style={[styles.figure, styles.shrink]}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  start: { textAlign: 'left' },
  end: { alignItems: 'flex-end' },
  under: { alignItems: 'flex-start' },
  figure: { fontVariant: ['tabular-nums'] },
  struck: { textDecorationLine: 'line-through' },
  shrink: { flexShrink: 1 },
});
