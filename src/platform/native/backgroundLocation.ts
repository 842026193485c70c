import notifee, { AndroidForegroundServiceType, AndroidImportance } from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import type { NotificationText } from '../types';
import { prepareAndroidOptions, RECORDING_NOTIFICATION_ID } from './androidNotification';

export function registerBackgroundLocation(): void {
  // The service runs until `stopForegroundService`, so its task never resolves.
  notifee.registerForegroundService(() => new Promise(() => {}));
}

/** Keeps an active position watch running while the screen is locked. */
export async function startBackgroundLocation(text: NotificationText): Promise<void> {
  if (Platform.OS === 'ios') {
    // Only this call sets `allowsBackgroundLocationUpdates`. Its callbacks fire only when the
    // authorization changes, so it cannot be awaited; the watch reports a denial.
    Geolocation.requestAuthorization(undefined, () => {});
    return;
  }
  const androidOptions = await prepareAndroidOptions({
    id: 'route-recording',
    name: 'Route recording',
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: RECORDING_NOTIFICATION_ID,
    ...text,
    android: {
      ...androidOptions,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      ongoing: true,
      autoCancel: false,
    },
  });
}

/** On iOS, background updates end with the position watch. */
export async function stopBackgroundLocation(): Promise<void> {
  if (Platform.OS === 'android') await notifee.stopForegroundService();
}
