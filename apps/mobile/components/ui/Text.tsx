import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View, type TextProps } from 'react-native';
import { FONTS, inkColor, usePalette, type Ink } from '@/constants/theme';
import { MOST_SCALE, scaleForAmounts, useFittedSize, useTextScale } from './text-scale';

const VARIANTS = {
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  row: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: FONTS.semibold, fontSize: 12, lineHeight: 16, letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;
const variants = StyleSheet.create({ ...VARIANTS });

export type TextVariant = keyof typeof VARIANTS;

/** A line may break between a sign and a currency symbol, which would leave a debt looking like a credit. */
function withSignsJoined(text: string): string {
  return text.replace(/ [−+](?=\p{Sc})/gu, '$&\u2060');
}

const USUAL_INK: Partial<Record<TextVariant, Ink>> = { body: 'body', caption: 'muted', label: 'muted' };

export interface StyledTextProps extends TextProps {
  variant?: TextVariant;
  ink?: Ink;
  center?: boolean;
  /** Takes the spare width of its row, and wraps inside it. */
  grow?: boolean;
  /** How far it follows the system's text size. */
  mostScale?: number;
}

export function Text({
  variant = 'body',
  ink,
  center,
  grow,
  mostScale = variant === 'title' ? MOST_SCALE.title : undefined,
  numberOfLines,
  style,
  children,
  ...props
}: StyledTextProps): ReactElement {
  const color = inkColor(usePalette(), ink ?? USUAL_INK[variant] ?? 'strong');
  const { fontSize, lineHeight } = VARIANTS[variant];
  const text = typeof children === 'string' ? withSignsJoined(children) : null;
  const scale = scaleForAmounts(useTextScale(mostScale), text ?? '', fontSize);
  const scaled = scale !== 1 && { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      // Larger text gets more lines, so that no more of it is cut.
      numberOfLines={
        numberOfLines && numberOfLines > 1 ? Math.floor(numberOfLines * Math.max(1, scale)) : numberOfLines
      }
      style={[variants[variant], { color }, scaled, center && styles.center, grow && styles.grow, style]}
    >
      {text ?? children}
    </NativeText>
  );
}

interface FigureProps {
  children: string;
  size?: number;
  ink?: Ink;
  center?: boolean;
}

/** A large number that shrinks to fit its line, since a cut or wrapped amount would misread. */
export function Figure({ children, size = 20, ink = 'strong', center }: FigureProps): ReactElement {
  const wanted = size * useTextScale(MOST_SCALE.title);
  const [fontSize, measure] = useFittedSize(children, wanted);
  return (
    <View style={styles.line} onLayout={measure}>
      <Text
        ink={ink}
        center={center}
        numberOfLines={1}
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
