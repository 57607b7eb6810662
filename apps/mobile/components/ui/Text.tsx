import { useState, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, useWindowDimensions, View, type TextProps } from 'react-native';
import { FONTS, inkColor, usePalette, type Ink } from '@/constants/theme';

const variants = StyleSheet.create({
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
});

export type TextVariant = keyof typeof variants;

const USUAL_INK: Partial<Record<TextVariant, Ink>> = { body: 'body', caption: 'muted', label: 'muted' };

export interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  center?: boolean;
  /** Takes the spare width of its row, and wraps inside it. */
  grow?: boolean;
}

export function Text({ variant = 'body', ink, center, grow, style, ...props }: StyledTextProps): ReactElement {
  const color = inkColor(usePalette(), ink ?? USUAL_INK[variant] ?? 'strong');
  return (
    <NativeText
      {...props}
      style={[variants[variant], { color }, center && styles.center, grow && styles.grow, style]}
    />
  );
}

/** The average width of Inter's bold figures and separators, as a share of the font size. */
const FIGURE_WIDTH = 0.64;

interface FigureProps {
  children: string;
  size?: number;
  ink?: Ink;
  center?: boolean;
}

/** A large number that shrinks to fit its line, since a cut or wrapped amount would misread. */
export function Figure({ children, size = 20, ink = 'strong', center }: FigureProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const wanted = size * useWindowDimensions().fontScale;
  const fontSize = Math.min(wanted, width / (children.length * FIGURE_WIDTH));
  return (
    // A hidden screen measures zero.
    <View style={styles.line} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      <Text
        ink={ink}
        center={center}
        numberOfLines={1}
        allowFontScaling={false}
        style={[styles.figure, { fontSize, lineHeight: wanted * 1.25 }]}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0, textAlign: 'left' },
  line: { alignSelf: 'stretch' },
  figure: { fontFamily: FONTS.bold, fontVariant: ['tabular-nums'] },
});
