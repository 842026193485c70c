import { LocationError } from '../../src/platform/errors';
import type {
  LocationErrorCode,
  LocationFix,
  LocationListener,
  NotificationText,
} from '../../src/platform/types';

type FixInput = Pick<LocationFix, 'lat' | 'lng'> & Partial<LocationFix>;

function buildFix(input: FixInput): LocationFix {
  return { accuracyM: 8, timestamp: Date.now(), ...input };
}

/** Starts at 5th Ave and 3rd St in Brooklyn. A new watch receives the current fix at once. */
export function createFakeLocation() {
  const listeners = new Set<LocationListener>();
  let currentFix: FixInput | null = { lat: 40.6727, lng: -73.9833 };

  function addListener(listener: LocationListener) {
    listeners.add(listener);
    if (currentFix) listener.onFix(buildFix(currentFix));
    return () => void listeners.delete(listener);
  }

  return {
    getCurrentFix: jest.fn(async (_timeoutMs: number) => {
      if (!currentFix) throw new LocationError('timeout');
      return buildFix(currentFix);
    }),
    watchPosition: jest.fn(addListener),
    watchPositionInBackground: jest.fn((listener: LocationListener, _text: NotificationText) =>
      addListener(listener),
    ),
    emitFix(fix: FixInput) {
      currentFix = fix;
      [...listeners].forEach((listener) => listener.onFix(buildFix(fix)));
    },
    emitError(code: LocationErrorCode) {
      [...listeners].forEach((listener) => listener.onError(code));
    },
    clearFix() {
      currentFix = null;
    },
    countWatchers: () => listeners.size,
  };
}
