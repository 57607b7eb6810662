import FontAwesome from '@expo/vector-icons/FontAwesome';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { inkColor, RADIUS, usePalette, type Ink } from '@/constants/theme';

export type IconName = keyof typeof FontAwesome.glyphMap;

export const ICON_FONT = FontAwesome.font;

/** An imported category may name an icon that the font lacks. */
export function knownIcon(name: string): IconName {
  return Object.hasOwn(FontAwesome.glyphMap, name) ? (name as IconName) : 'tag';
}

interface IconProps {
  name: IconName;
  size?: number;
  ink?: Ink;
  color?: string;
}

/** Decoration only: whatever holds it carries the label. */
export function Icon({ name, size = 16, ink = 'muted', color }: IconProps): ReactElement {
  const theme = usePalette();
  return <FontAwesome name={name} size={size} color={color ?? inkColor(theme, ink)} aria-hidden />;
}

export function IconDisc({ name, color, size = 36 }: { name: IconName; color: string; size?: number }): ReactElement {
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <View
        style={{ position: 'absolute', inset: 0, borderRadius: RADIUS.pill, backgroundColor: color, opacity: 0.16 }}
      />
      <Icon name={name} size={size * 0.45} color={color} />
    </View>
  );
}

export function Dot({ color, size = 10 }: { color: string; size?: number }): ReactElement {
  return <View style={{ width: size, height: size, borderRadius: RADIUS.pill, backgroundColor: color }} />;
}
