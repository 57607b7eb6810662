import { reconcileReminders, serialQueue, wantedReminders, type Planner, type Reminder } from '@planner/core';
import { Platform } from 'react-native';
import { monthDayText } from '@/locales/dates';
import { t } from '@/locales/i18n';
import { notifier } from '@/platform/notifier';
import { saveDeviceSetting, useDevice } from './device';

/** Lets the screen that follows a save have the database first. */
const SETTLE_MS = 300;

/** It shows on a locked phone, so it holds no amount. */
function reminderTitle({ name, due, daysAhead }: Reminder): string {
  if (daysAhead === 0) return t('upcoming.reminder.today', { name });
  if (daysAhead === 1) return t('upcoming.reminder.tomorrow', { name });
  return t('upcoming.reminder.later', { name, date: monthDayText(due) });
}

/** Returns the function that brings the pending reminders in line with the plan. */
export function reminderSync(planner: Planner): () => void {
  const enqueue = serialQueue();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const reconcile = async (): Promise<void> =>
    reconcileReminders(notifier, await planner.read(wantedReminders), reminderTitle);
  return () => {
    clearTimeout(timer);
    // A failure is put right by the next run, and the calendar works without reminders.
    timer = setTimeout(() => void enqueue(reconcile).catch(() => undefined), SETTLE_MS);
  };
}

/** Asks for permission to notify, unless this device was asked before. */
export async function askToRemindOnce(): Promise<void> {
  // Android would ask again after a refusal. iOS never does, and its keychain would keep a note past a reinstall.
  if (Platform.OS === 'ios') return notifier.requestPermission();
  if (useDevice.getState().notificationsAsked) return;
  await notifier.requestPermission();
  await saveDeviceSetting('notificationsAsked', true);
}
