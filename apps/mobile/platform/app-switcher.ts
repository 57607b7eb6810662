import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** iOS warns the app in time to draw a cover. Android takes its picture first, so there the window is marked secure. */
export function hideFromAppSwitcher(hidden: boolean): void {
  if (Platform.OS !== 'android') return;
  (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync()).catch(() => undefined);
}
