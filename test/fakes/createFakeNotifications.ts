import { createEmitter } from '../../src/platform/createEmitter';
import type {
  LocalNotification,
  NotificationData,
  ScheduledNotification,
} from '../../src/platform/types';

export function createFakeNotifications() {
  const displayed: LocalNotification[] = [];
  const scheduled: ScheduledNotification[] = [];
  const taps = createEmitter<NotificationData>();
  const pendingTaps: NotificationData[] = [];

  function removeNotification(id: string) {
    for (const notifications of [displayed, scheduled]) {
      const index = notifications.findIndex((notification) => notification.id === id);
      if (index >= 0) notifications.splice(index, 1);
    }
  }

  return {
    displayed,
    scheduled,
    displayNotification: jest.fn(async (notification: LocalNotification) => {
      removeNotification(notification.id);
      displayed.push(notification);
    }),
    scheduleNotification: jest.fn(async (notification: ScheduledNotification) => {
      if (notification.timestamp <= Date.now()) {
        throw new Error(`timestamp must be in the future, got ${notification.timestamp}`);
      }
      removeNotification(notification.id);
      scheduled.push(notification);
    }),
    cancelNotification: jest.fn(async (id: string) => removeNotification(id)),
    listScheduledNotifications: jest.fn(async () => [...scheduled]),
    watchNotificationTaps: jest.fn((listener: (data: NotificationData) => void) => {
      pendingTaps.splice(0).forEach((data) => listener(data));
      return taps.subscribe(listener);
    }),
    /** Called before the app renders, this simulates a launch from a notification. */
    emitTap(data: NotificationData) {
      if (taps.hasListeners()) taps.emitValue(data);
      else pendingTaps.push(data);
    },
  };
}
