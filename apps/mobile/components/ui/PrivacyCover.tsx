import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/constants/theme';
import { useLockState } from '@/hooks/lock-state';
import { Icon } from './Icon';

/** Hides everything from the app switcher while the lock is on. */
export function PrivacyCover(): ReactElement | null {
  const backgroundColor = usePalette().page;
  if (!useLockState((lock) => lock.covered)) return null;
  return (
    <View
      testID="privacy-cover"
      style={[StyleSheet.absoluteFill, { backgroundColor, alignItems: 'center', justifyContent: 'center' }]}
    >
      <Icon name="lock" size={48} />
    </View>
  );
}
