import { useEffect, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { isFixApproximate, isFixStale } from '../platform/locationFix';
import type { LocationFix } from '../platform/types';
import { useIsAppActive } from './useIsAppActive';
import { isPermissionDenied, usePermission } from './usePermission';

/** A first fix is slow when it has not arrived by the first check. */
const SIGNAL_CHECK_INTERVAL_MS = 6000;

export type PositionStatus =
  | 'permission_required'
  | 'permission_denied'
  | 'locating'
  | 'slow'
  | 'unavailable'
  | 'stale'
  | 'approximate'
  | 'ready';

export interface CurrentPosition {
  status: PositionStatus;
  /** Set when `status` is `stale`, `approximate` or `ready`. */
  fix: LocationFix | null;
}

const LOCATING: CurrentPosition = { status: 'locating', fix: null };

function classifyFix(fix: LocationFix): CurrentPosition {
  if (isFixStale(fix)) return { status: 'stale', fix };
  return { status: isFixApproximate(fix) ? 'approximate' : 'ready', fix };
}

function recheckPosition(position: CurrentPosition): CurrentPosition {
  if (position.status === 'locating') return { status: 'slow', fix: null };
  const hasExpired = position.status !== 'stale' && position.fix && isFixStale(position.fix);
  return hasExpired ? { ...position, status: 'stale' } : position;
}

function discardStaleFix(position: CurrentPosition): CurrentPosition {
  return position.fix && !isFixStale(position.fix) ? position : LOCATING;
}

/** Watches the position while the app is in the foreground. Never prompts for the permission. */
export function useCurrentPosition({
  enabled = true,
}: { enabled?: boolean } = {}): CurrentPosition {
  const { location } = usePlatform();
  const { status: permissionStatus } = usePermission('location');
  const isAppActive = useIsAppActive();
  const [position, setPosition] = useState(LOCATING);
  const isWatching = enabled && isAppActive && permissionStatus === 'granted';

  useEffect(() => {
    // Runs when the watch resumes. A recent fix survives a short pause, such as taking a photo.
    if (!isWatching) return () => setPosition(discardStaleFix);
    const timer = setInterval(() => setPosition(recheckPosition), SIGNAL_CHECK_INTERVAL_MS);
    const stopWatching = location.watchPosition({
      onFix: (fix) => setPosition(classifyFix(fix)),
      // Errors are often transient, so an existing fix is kept until it is stale.
      onError: () =>
        setPosition((current) => (current.fix ? current : { status: 'unavailable', fix: null })),
    });
    return () => {
      clearInterval(timer);
      stopWatching();
    };
  }, [isWatching, location]);

  if (permissionStatus === 'requestable') return { status: 'permission_required', fix: null };
  if (isPermissionDenied(permissionStatus)) return { status: 'permission_denied', fix: null };
  return position;
}
