import type { Verdict } from './authentication';

export const LOCK_AVAILABLE: boolean = false;

export async function authenticate(): Promise<Verdict> {
  return 'noPasscode';
}
