import Geolocation, {
  type GeolocationError,
  type GeolocationOptions,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';

import type { LocationErrorCode, LocationFix, LocationListener, Unsubscribe } from '../types';

const MAX_CACHED_FIX_AGE_MS = 10_000;
const MAX_CLOCK_SKEW_MS = 30_000;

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

interface SharedWatch {
  watchPosition: (listener: LocationListener) => Unsubscribe;
  /** Does nothing while there is no listener. */
  restartWatch: () => void;
}

/**
 * Android can stamp a fix with satellite time. Its watch delivers no old fix, so a large difference
 * means that the device's clock is wrong, which would otherwise make every fix look stale.
 */
function convertToDeviceTime(timestamp: number): number {
  const isSkewed = Math.abs(Date.now() - timestamp) > MAX_CLOCK_SKEW_MS;
  return Platform.OS === 'android' && isSkewed ? Date.now() : Math.round(timestamp);
}

/**
 * All listeners share one native watch: the library reuses the ids of concurrent watches, and on
 * iOS its `getCurrentPosition` stops a running watch.
 */
export function createSharedWatch(): SharedWatch {
  const listeners = new Set<LocationListener>();
  let watchId: number | null = null;
  let clearWatchTimer: ReturnType<typeof setTimeout> | undefined;
  let cachedFix: LocationFix | null = null;
  let hasFailed = false;

  function handlePosition({ coords, timestamp }: GeolocationResponse): void {
    // Android suspends `clearWatchTimer` while the app is in the background.
    if (listeners.size === 0) clearWatch();
    // Core Location marks an invalid coordinate with a negative accuracy.
    if (coords.accuracy < 0) return;
    const fix: LocationFix = {
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy,
      timestamp: convertToDeviceTime(timestamp),
    };
    cachedFix = fix;
    hasFailed = false;
    [...listeners].forEach((listener) => listener.onFix(fix));
  }

  function handleError({ code }: GeolocationError): void {
    hasFailed = true;
    [...listeners].forEach((listener) => listener.onError(ERROR_CODES[code] ?? 'unavailable'));
  }

  function startWatch(): void {
    watchId ??= Geolocation.watchPosition(handlePosition, handleError, WATCH_OPTIONS);
  }

  function clearWatch(): void {
    if (watchId !== null) Geolocation.clearWatch(watchId);
    watchId = null;
    hasFailed = false;
  }

  function restartWatch(): void {
    if (listeners.size === 0) return;
    clearWatch();
    startWatch();
  }

  /** An Android watch that started while location services were off never recovers by itself. */
  function restartFailedWatch(): void {
    if (hasFailed) restartWatch();
  }

  function watchPosition(listener: LocationListener): Unsubscribe {
    clearTimeout(clearWatchTimer);
    listeners.add(listener);
    restartFailedWatch();
    startWatch();
    if (cachedFix && Date.now() - cachedFix.timestamp <= MAX_CACHED_FIX_AGE_MS) {
      listener.onFix(cachedFix);
    }

    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        clearWatchTimer = setTimeout(clearWatch, CLEAR_WATCH_DELAY_MS);
      }
    };
  }

  if (Platform.OS === 'android') {
    // Unlike `change`, `focus` also follows Quick Settings, where location can be turned on.
    AppState.addEventListener('focus', restartFailedWatch);
  } else {
    // Core Location pauses updates after a long stop, and leaves it to the app to restart them.
    AppState.addEventListener('change', (status) => {
      if (status === 'active') restartWatch();
    });
  }

  return { watchPosition, restartWatch };
}
