import type { ReactElement, Ref } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { TOUCH } from '@/constants/theme';

export interface TouchProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Anything that can be tapped: big enough for a thumb, and visibly pressed. */
export function Touch({ role = 'button', style, onPress, disabled, ...props }: TouchProps): ReactElement {
  // In the browser, the space bar presses only buttons by itself.
  const keys = Platform.OS === 'web' &&
    role !== 'button' && {
      onKeyDown(event: KeyboardEvent) {
        if (event.key !== ' ') return;
        event.preventDefault();
        onPress();
      },
    };
  return (
    <Pressable
      {...props}
      {...keys}
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [{ minHeight: TOUCH }, style, pressed && { opacity: 0.6 }, disabled && { opacity: 0.45 }]}
    />
  );
}
