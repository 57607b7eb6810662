import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { usePalette } from '@/constants/theme';

/** Each screen draws its own header, the same on every platform. */
export function ScreenStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: usePalette().page } }} />;
}
