import { createEmitter } from '../../../src/platform/createEmitter';
import type {
  LocalNotification,
  NotificationData,
  NotificationsAdapter,
  ScheduledNotification,
} from '../../../src/platform/types';
import { controlsStore } from '../controls';
import { createPersistentStore, createValueStore } from '../valueStore';

const SCHEDULER_INTERVAL_MS = 1000;

export const bannerStore = createValueStore<LocalNotification | null>(null);
export const notificationTaps = createEmitter<NotificationData>();

const scheduleStore = createPersistentStore<Record<string, ScheduledNotification>>(
  'preview.scheduledNotifications',
  {},
);

function showBanner(notification: LocalNotification): void {
  if (controlsStore.getValue().permissions.notifications === 'granted') {
    bannerStore.setValue(notification);
  }
}

function removeFromSchedule(id: string): void {
  const schedule = { ...scheduleStore.getValue() };
  delete schedule[id];
  scheduleStore.setValue(schedule);
}

export function startNotificationScheduler(): void {
  setInterval(() => {
    for (const notification of Object.values(scheduleStore.getValue())) {
      if (notification.timestamp > Date.now()) continue;
      removeFromSchedule(notification.id);
      showBanner(notification);
    }
  }, SCHEDULER_INTERVAL_MS);
}

export const browserNotifications: NotificationsAdapter = {
  displayNotification: async (notification) => showBanner(notification),

  async scheduleNotification(notification) {
    if (notification.timestamp <= Date.now()) {
      throw new Error(`timestamp must be in the future, got ${notification.timestamp}`);
    }
    scheduleStore.setValue({ ...scheduleStore.getValue(), [notification.id]: notification });
  },

  async cancelNotification(id) {
    removeFromSchedule(id);
    if (bannerStore.getValue()?.id === id) bannerStore.setValue(null);
  },

  listScheduledNotifications: async () => Object.values(scheduleStore.getValue()),
  watchNotificationTaps: notificationTaps.subscribe,
};
