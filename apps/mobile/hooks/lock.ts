import { locksOnReturn, noteLockSetting } from '@planner/core';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { showFailure, showNotice } from '@/components/ui/toasts';
import { t } from '@/locales/i18n';
import { hideFromAppSwitcher } from '@/platform/app-switcher';
import { authenticate, type Verdict } from '@/platform/authentication';
import { saveDeviceSetting } from './device';
import { useLockState } from './lock-state';
import { useRuntime } from './runtime';

export function useLockOnLeaving(): void {
  const isOn = useLockState((lock) => lock.enabled);
  useEffect(() => hideFromAppSwitcher(isOn), [isOn]);

  useEffect(() => {
    let leftAt: number | null = null;
    const listener = AppState.addEventListener('change', (state) => {
      const { enabled, locked } = useLockState.getState();
      const overstayed = state === 'active' && leftAt !== null && locksOnReturn(leftAt, Date.now());
      if (state === 'background') leftAt ??= Date.now();
      if (state === 'active') leftAt = null;
      useLockState.setState({ locked: locked || (enabled && overstayed), covered: enabled && state !== 'active' });
    });
    return () => listener.remove();
  }, []);
}

export interface LockActions {
  unlock(): Promise<Verdict>;
  /** Turning it on or off takes authentication, so nobody is locked out by a lock that doesn't work. */
  switchLock(enabled: boolean): Promise<void>;
  /** With no question asked. */
  storeLock(enabled: boolean): Promise<void>;
}

export function useLockActions(): LockActions {
  const { planner } = useRuntime();

  const storeLock = async (enabled: boolean): Promise<void> => {
    await saveDeviceSetting('lockEnabled', enabled);
    useLockState.setState({ enabled });
    await planner.housekeep((scope) => noteLockSetting(scope, enabled));
  };
  const ask = async (): Promise<Verdict> => {
    const verdict = await authenticate(t('lock.prompt'));
    if (verdict === 'failed') void notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
    else useLockState.setState({ locked: false });
    if (verdict === 'noPasscode') {
      showNotice(t('lock.noPasscode'));
      await storeLock(false).catch(showFailure);
    }
    return verdict;
  };

  return {
    storeLock,
    unlock: ask,
    async switchLock(enabled) {
      const verdict = await ask();
      if (verdict === 'passed') await storeLock(enabled).catch(showFailure);
      if (verdict === 'failed') showNotice(t('lock.unchanged'));
    },
  };
}
