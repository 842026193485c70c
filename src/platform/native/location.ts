import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';

import { waitForFix } from '../locationFix';
import type {
  LocationAdapter,
  LocationErrorCode,
  LocationFix,
  LocationListener,
  Unsubscribe,
} from '../types';
import {
  registerBackgroundLocation,
  startBackgroundLocation,
  stopBackgroundLocation,
} from './backgroundLocation';

const MAX_CACHED_FIX_AGE_MS = 10_000;

const WATCH_OPTIONS: GeolocationOptions = {
  enableHighAccuracy: true,
  // A stationary device must keep reporting, or its fix would look stale.
  distanceFilter: 0,
  interval: 2000,
  fastestInterval: 1000,
  maximumAge: MAX_CACHED_FIX_AGE_MS,
  timeout: 30_000,
};

/** Play services starts a watch asynchronously, and leaks one that is cleared before it starts. */
const CLEAR_WATCH_DELAY_MS = 2000;

const ERROR_CODES: Record<number, LocationErrorCode> = { 1: 'permission_denied', 3: 'timeout' };

/**
 * All listeners share one native watch: the library reuses the ids of concurrent watches, and on
 * iOS its `getCurrentPosition` stops a running watch.
 */
function createSharedWatch(): LocationAdapter['watchPosition'] {
  const listeners = new Set<LocationListener>();
  let watchId: number | null = null;
  let clearWatchTimer: ReturnType<typeof setTimeout> | undefined;
  let cachedFix: LocationFix | null = null;
  let hasFailed = false;

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    // Core Location marks an invalid coordinate with a negative accuracy.
    if (coords.accuracy < 0) return;
    const fix: LocationFix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestamp: Math.round(timestamp),
    };
    cachedFix = fix;
    hasFailed = false;
    [...listeners].forEach((listener) => listener.onFix(fix));
  }

  function handleError({ code }: GeolocationError): void {
    hasFailed = true;
    [...listeners].forEach((listener) => listener.onError(ERROR_CODES[code] ?? 'unavailable'));
  }

  function clearWatch(): void {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
    hasFailed = false;
  }

  return (listener): Unsubscribe => {
    clearTimeout(clearWatchTimer);
    listeners.add(listener);
    // An Android watch that started while location services were off never recovers.
    if (hasFailed) clearWatch();
    watchId ??= Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
    if (cachedFix && Date.now() - cachedFix.timestamp <= MAX_CACHED_FIX_AGE_MS) {
      listener.onFix(cachedFix);
    }

    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        clearWatchTimer = setTimeout(clearWatch, CLEAR_WATCH_DELAY_MS);
      }
    };
  };
}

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

  const watchPosition = createSharedWatch();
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
      enqueueServiceOperation(() => startBackgroundLocation(notification));
      return () => {
        stopWatching();
        enqueueServiceOperation(stopBackgroundLocation);
      };
    },
  };
}
