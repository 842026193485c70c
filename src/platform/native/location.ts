import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';

import { waitForFix } from '../locationFix';
import type { LocationAdapter } from '../types';
import {
  registerBackgroundLocation,
  startBackgroundLocation,
  stopBackgroundLocation,
} from './backgroundLocation';
import { createSharedWatch } from './sharedWatch';

export function createNativeLocation(): LocationAdapter {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    // Applies only to `requestAuthorization`, which `startBackgroundLocation` calls.
    authorizationLevel: 'always',
    enableBackgroundLocationUpdates: false,
    // The fused provider works indoors and degrades to approximate when only that is granted.
    locationProvider: 'playServices',
  });
  registerBackgroundLocation();

  const { watchPosition, restartWatch } = createSharedWatch();
  // Serializes service starts and stops, so that a quick pause and resume cannot reorder them.
  let serviceOperation: Promise<void> = Promise.resolve();

  return {
    watchPosition,
    getCurrentFix: (timeoutMs) => waitForFix(watchPosition, timeoutMs),

    watchPositionInBackground(listener, notification) {
      function enqueueServiceOperation(operation: () => Promise<void>): void {
        serviceOperation = serviceOperation
          .then(operation)
          .catch(() => listener.onError('unavailable'));
      }

      const stopWatching = watchPosition(listener);
      enqueueServiceOperation(async () => {
        await startBackgroundLocation(notification);
        // Core Location applies `allowsBackgroundLocationUpdates` when updates start.
        if (Platform.OS === 'ios') restartWatch();
      });
      return () => {
        stopWatching();
        enqueueServiceOperation(stopBackgroundLocation);
      };
    },
  };
}
