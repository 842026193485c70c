import { useEffect, useEffectEvent } from 'react';

import type { CurrentPosition } from '../../hooks/useCurrentPosition';
import { getDistanceMeters } from '../../utils/distance';
import type { LocationValue } from './locationValue';

/** Smaller movements are GPS jitter, and would re-render the form on every fix. */
const MIN_MOVEMENT_M = 5;

/** Returns the value that GPS mode should hold, or null when `value` is still current. */
function computeGpsUpdate(
  { position }: LocationValue,
  { status, fix }: CurrentPosition,
): LocationValue | null {
  if (status === 'permission_denied') return { mode: 'pin', position: null };
  // A stale or approximate fix could credit the wrong neighborhood, so it is never saved.
  if (status !== 'ready' || !fix) return position ? { mode: 'gps', position: null } : null;
  if (position && getDistanceMeters(position, fix) < MIN_MOVEMENT_M) return null;
  return { mode: 'gps', position: { lat: fix.lat, lng: fix.lng } };
}

/** Keeps a value in GPS mode at the device's position. */
export function useGpsSync(
  value: LocationValue,
  currentPosition: CurrentPosition,
  onChange: (value: LocationValue) => void,
): void {
  const syncValue = useEffectEvent(() => {
    const update = computeGpsUpdate(value, currentPosition);
    if (update) onChange(update);
  });
  const hasPosition = value.position !== null;

  useEffect(() => {
    if (value.mode === 'gps') syncValue();
  }, [value.mode, hasPosition, currentPosition.status, currentPosition.fix]);
}
