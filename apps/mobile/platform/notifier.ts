import type { Notifier } from '@planner/core';
import { NativeModules } from 'react-native';
import { t } from '@/locales/i18n';

type Library = typeof import('@notifee/react-native');

const CHANNEL_ID = 'bills';

let library: Library | undefined;

/** Undefined without the native module, as in Expo Go. Notifee throws on import there, which Metro treats as fatal. */
function loadLibrary(): Library | undefined {
  if (!library && NativeModules.NotifeeApiModule) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    library = require('@notifee/react-native') as Library;
    // A tap only opens the app, but notifee warns of every event that has no handler.
    library.default.onBackgroundEvent(async () => undefined);
  }
  return library;
}

export const notifier: Notifier = {
  async schedule(id, date, title) {
    const loaded = loadLibrary();
    if (!loaded) return;
    const { default: notifee, AuthorizationStatus, TriggerType } = loaded;
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus < AuthorizationStatus.AUTHORIZED) return;
    await notifee.createChannel({ id: CHANNEL_ID, name: t('upcoming.reminder.channel') });
    // Notifee throws on a time that has passed.
    if (date.getTime() <= Date.now()) return;
    await notifee.createTriggerNotification(
      { id, title, android: { channelId: CHANNEL_ID, pressAction: { id: 'default' } } },
      // With no `alarmManager`, Android uses WorkManager, which needs no permission for exact alarms.
      { type: TriggerType.TIMESTAMP, timestamp: date.getTime() },
    );
  },
  async cancel(id) {
    await loadLibrary()?.default.cancelTriggerNotification(id);
  },
  async pendingIds() {
    return (await loadLibrary()?.default.getTriggerNotificationIds()) ?? [];
  },
  async requestPermission() {
    await loadLibrary()?.default.requestPermission({ alert: true, sound: true, badge: false, carPlay: false });
  },
};
