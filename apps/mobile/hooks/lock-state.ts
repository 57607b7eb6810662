import type { HouseholdRecord } from '@planner/core';
import { create } from 'zustand';
import { LOCK_AVAILABLE } from '@/platform/authentication';
import { useDevice } from './device';

interface LockState {
  enabled: boolean;
  /** Authentication is needed before anything shows. */
  locked: boolean;
  /** The app is not in front, and its preview must show nothing. */
  covered: boolean;
}

export const useLockState = create<LockState>(() => ({ enabled: false, locked: false, covered: false }));

export function startLock(household: HouseholdRecord | null): void {
  // The household's copy keeps the lock on when the keychain can't be read.
  const enabled = LOCK_AVAILABLE && household !== null && (useDevice.getState().lockEnabled ?? household.lockEnabled);
  useLockState.setState({ enabled, locked: enabled, covered: false });
}
