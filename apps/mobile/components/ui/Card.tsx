import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { GUTTER, RADIUS, usePalette, type Tone } from '@/constants/theme';
import { Column, Row } from './Stacks';
import { Text } from './Text';
import { Touch } from './Touch';

interface CardProps {
  children: ReactNode;
  /** Tints it. `primary` is the hero tile. */
  tone?: Tone;
  onPress?(): void;
  gap?: number;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ tone, onPress, gap = 12, style, ...props }: CardProps): ReactElement {
  const theme = usePalette();
  const colors = tone
    ? { backgroundColor: theme.tones[tone].fill, borderColor: theme.tones[tone].edge }
    : { backgroundColor: theme.card, borderColor: theme.border };
  const look = [styles.card, colors, { gap }, tone === 'primary' && styles.hero, style];
  return onPress ? <Touch {...props} onPress={onPress} style={look} /> : <View {...props} style={look} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().border }} />;
}

/** A card of rows with a line between each two. */
export function RowsCard({ children, testID }: Pick<CardProps, 'children' | 'testID'>): ReactElement {
  return (
    <Card gap={0} style={styles.rows} testID={testID}>
      {Children.toArray(children).map((child, position) => (
        <Fragment key={isValidElement(child) ? child.key : position}>
          {position > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row's slice of a `RowsCard`, for lists too long to draw at once. */
export function CardSlice({
  first,
  last,
  children,
}: {
  first: boolean;
  last: boolean;
  children: ReactNode;
}): ReactElement {
  const theme = usePalette();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: theme.card, borderColor: theme.border },
        first && styles.first,
        last && styles.last,
      ]}
    >
      {children}
    </View>
  );
}

interface SectionProps {
  title: string;
  /** A link or a total, at the end of the heading. */
  aside?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Section({ title, aside, children, testID }: SectionProps): ReactElement {
  return (
    <Column gap={8} testID={testID}>
      <Row spread wrap style={styles.heading}>
        <Text variant="label" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {aside ? <View style={styles.aside}>{aside}</View> : null}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: GUTTER, borderWidth: 1, borderRadius: RADIUS.card },
  hero: { borderRadius: RADIUS.hero },
  rows: { padding: 0, overflow: 'hidden' },
  slice: { borderWidth: 1, borderTopWidth: 0, overflow: 'hidden' },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  heading: { minHeight: 28, marginTop: 4, alignContent: 'center' },
  title: { flexShrink: 1, textAlign: 'left' },
  // A link keeps its full touch target without making the heading taller.
  aside: { marginVertical: -8 },
});
