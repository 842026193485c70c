import { LocationError } from './errors';
import type { LocationAdapter, LocationErrorCode, LocationFix, Unsubscribe } from './types';

/** A fix older than this may be far from the device's position. */
const MAX_FIX_AGE_MS = 60_000;
const MAX_PRECISE_ACCURACY_M = 100;
/** How long `waitForFix` waits for a precise fix after the first approximate one. */
const REFINEMENT_TIMEOUT_MS = 3000;

export function isFixStale(fix: LocationFix): boolean {
  return Date.now() - fix.timestamp > MAX_FIX_AGE_MS;
}

export function isFixApproximate(fix: Pick<LocationFix, 'accuracyM'>): boolean {
  return fix.accuracyM > MAX_PRECISE_ACCURACY_M;
}

/** Implements `getCurrentFix` on a watch. Skips stale fixes and prefers a precise one. */
export function waitForFix(
  watchPosition: LocationAdapter['watchPosition'],
  timeoutMs: number,
): Promise<LocationFix> {
  const timers: ReturnType<typeof setTimeout>[] = [];
  let stopWatching: Unsubscribe | undefined;

  return new Promise<LocationFix>((resolve, reject) => {
    let latestFix: LocationFix | null = null;
    let errorCode: LocationErrorCode = 'timeout';
    const settlePromise = (): void =>
      latestFix ? resolve(latestFix) : reject(new LocationError(errorCode));

    timers.push(setTimeout(settlePromise, timeoutMs));
    stopWatching = watchPosition({
      onFix(fix) {
        if (isFixStale(fix)) return;
        latestFix = fix;
        if (isFixApproximate(fix)) timers.push(setTimeout(settlePromise, REFINEMENT_TIMEOUT_MS));
        else settlePromise();
      },
      onError(code) {
        errorCode = code;
        // Both systems report `unavailable` transiently while they acquire a first fix.
        if (code === 'permission_denied') settlePromise();
      },
    });
  }).finally(() => {
    timers.forEach(clearTimeout);
    stopWatching?.();
  });
}
