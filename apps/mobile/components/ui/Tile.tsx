import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Ink } from '@/constants/theme';
import { Card } from './Card';
import { Row } from './Stacks';
import { Figure, Text } from './Text';
import { longestAmount, useTextScale } from './text-scale';

interface TileProps {
  label: string;
  value: string;
  note?: string;
  ink?: Ink;
  /** Tinted, for the figure that the screen is about. */
  lead?: boolean;
  /** Takes a whole row, with a larger figure. */
  wide?: boolean;
  onPress?(): void;
  testID?: string;
}

/** The least room for each character of a figure. */
const LEGIBLE_WIDTH = 9;
/** A label needs as much room as a figure this long. */
const LABEL_FIGURES = 11;
const PADDING = 12;

export function Tile({ label, value, note, ink, lead, wide, ...props }: TileProps): ReactElement {
  // A figure that would be too small to read in half a row takes a whole one.
  const { width } = useWindowDimensions();
  const scale = useTextScale();
  const figures = Math.max(value.length, longestAmount(note ?? ''), LABEL_FIGURES);
  const minWidth = Math.min(width * 0.6, figures * LEGIBLE_WIDTH * scale + 2 * PADDING);
  const quiet = lead ? 'body' : 'muted';
  return (
    <Card
      {...props}
      tone={lead ? 'primary' : undefined}
      gap={2}
      style={wide ? styles.wide : [styles.half, { minWidth }]}
    >
      <Text variant="label" ink={quiet}>
        {label}
      </Text>
      <Figure size={wide ? 32 : 22} ink={ink}>
        {value}
      </Figure>
      {note ? (
        <Text variant="caption" ink={quiet}>
          {note}
        </Text>
      ) : null}
    </Card>
  );
}

/** Two tiles to a row. */
export function Tiles({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap style={styles.grid}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  half: { flexGrow: 1, flexBasis: '40%', padding: PADDING },
  wide: { width: '100%' },
});
