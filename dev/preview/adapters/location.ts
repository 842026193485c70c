import { waitForFix } from '../../../src/platform/locationFix';
import type { LocationAdapter, LocationListener, Unsubscribe } from '../../../src/platform/types';
import { controlsStore } from '../controls';

const FIX_INTERVAL_MS = 2000;
const SLOW_FIX_DELAY_MS = 12_000;
const STALE_FIX_AGE_MS = 600_000;

function watchPosition(listener: LocationListener): Unsubscribe {
  const startTime = performance.now();

  function reportFix(): void {
    const { position, accuracyM, gpsSignal, gpsClockOffsetMs, permissions } =
      controlsStore.getValue();
    if (permissions.location !== 'granted') return listener.onError('permission_denied');
    if (gpsSignal === 'none') return listener.onError('unavailable');
    if (gpsSignal === 'slow' && performance.now() - startTime < SLOW_FIX_DELAY_MS) return;
    const offsetMs = gpsSignal === 'stale' ? -STALE_FIX_AGE_MS : gpsClockOffsetMs;
    listener.onFix({ ...position, accuracyM, timestamp: Date.now() + offsetMs });
  }

  const firstFixTimer = setTimeout(reportFix);
  const intervalTimer = setInterval(reportFix, FIX_INTERVAL_MS);
  const unsubscribe = controlsStore.subscribe(reportFix);
  return () => {
    clearTimeout(firstFixTimer);
    clearInterval(intervalTimer);
    unsubscribe();
  };
}

export const browserLocation: LocationAdapter = {
  getCurrentFix: (timeoutMs) => waitForFix(watchPosition, timeoutMs),
  watchPosition,
  watchPositionInBackground: watchPosition,
};
