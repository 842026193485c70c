import notifee, {
  AlarmType,
  AndroidImportance,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { createEmitter } from '../createEmitter';
import type { LocalNotification, NotificationData, NotificationsAdapter } from '../types';
import { prepareAndroidOptions, RECORDING_NOTIFICATION_ID } from './androidNotification';

/** On Android, notifee parses the title and the body as HTML. */
function encodeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

function decodeText(text: string): string {
  return Platform.OS === 'android' ? text.replaceAll('&lt;', '<').replaceAll('&amp;', '&') : text;
}

function parseNotification(notification: Notification): LocalNotification {
  const { id = '', title = '', body = '', data = {} } = notification;
  return {
    id,
    title: decodeText(title),
    body: decodeText(body),
    data: Object.fromEntries(Object.entries(data).map(([key, value]) => [key, String(value)])),
  };
}

async function buildNotification(notification: LocalNotification): Promise<Notification> {
  return {
    id: notification.id,
    title: encodeText(notification.title),
    body: encodeText(notification.body),
    data: notification.data,
    android: await prepareAndroidOptions({
      id: 'updates',
      name: 'Updates and reminders',
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    ios: { sound: 'default' },
  };
}

export function createNativeNotifications(): NotificationsAdapter {
  const taps = createEmitter<NotificationData>();
  const pendingTaps: NotificationData[] = [];
  // Android reports a launching tap both as a background event and as the initial notification.
  const tappedIds = new Set<string>();

  function handleTap(notification: Notification): void {
    const { id, data } = parseNotification(notification);
    if (id === RECORDING_NOTIFICATION_ID || tappedIds.has(id)) return;
    tappedIds.add(id);
    if (taps.hasListeners()) taps.emitValue(data);
    else pendingTaps.push(data);
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS && detail.notification) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async displayNotification(notification) {
      tappedIds.delete(notification.id);
      await notifee.displayNotification(await buildNotification(notification));
    },

    async scheduleNotification(notification) {
      tappedIds.delete(notification.id);
      await notifee.createTriggerNotification(await buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        // An inexact alarm fires in Doze mode and needs no SCHEDULE_EXACT_ALARM permission.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    },

    cancelNotification: (id) => notifee.cancelNotification(id),

    async listScheduledNotifications() {
      const entries = await notifee.getTriggerNotifications();
      return entries.flatMap(({ notification, trigger }) =>
        trigger.type === TriggerType.TIMESTAMP
          ? [{ ...parseNotification(notification), timestamp: trigger.timestamp }]
          : [],
      );
    },

    watchNotificationTaps(listener) {
      const unsubscribe = taps.subscribe(listener);
      pendingTaps.splice(0).forEach((data) => listener(data));
      void notifee.getInitialNotification().then((initial) => {
        if (initial) handleTap(initial.notification);
      });
      return unsubscribe;
    },
  };
}
