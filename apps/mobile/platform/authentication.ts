import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';

export type Verdict = 'passed' | 'failed' | 'noPasscode';

export const LOCK_AVAILABLE: boolean = true;

/** Asks for biometrics. The system falls back to the passcode by itself. */
export async function authenticate(promptMessage: string): Promise<Verdict> {
  const result = await authenticateAsync({ promptMessage }).catch(() => null);
  if (result?.success) return 'passed';
  // Android says not_enrolled only for a device with no screen lock. On iOS that code means no biometrics.
  const noPasscode = Platform.OS === 'android' ? 'not_enrolled' : 'passcode_not_set';
  return result?.error === noPasscode ? 'noPasscode' : 'failed';
}
