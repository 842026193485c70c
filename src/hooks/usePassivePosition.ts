import { useEffect, useState } from 'react';

import { usePlatform } from '../context/PlatformContext';
import type { LatLng } from '../platform/mapTypes';
import { useIsAppActive } from './useIsAppActive';
import { usePermission } from './usePermission';

const FIX_TIMEOUT_MS = 20_000;
/** After this delay callers show their fallback, and a later fix still updates `position`. */
const LOADING_TIMEOUT_MS = 3000;

interface PassivePosition {
  position: LatLng | null;
  isLoading: boolean;
}

/** Takes one fix on mount and on each return to the foreground. Never prompts. */
export function usePassivePosition(): PassivePosition {
  const { location } = usePlatform();
  const { status } = usePermission('location');
  const isAppActive = useIsAppActive();
  const [position, setPosition] = useState<LatLng | null>(null);
  const [isLoading, setIsLoading] = useState(true);
  const isGranted = status === 'granted';

  useEffect(() => {
    if (!isGranted || !isAppActive) return;
    const timer = setTimeout(() => setIsLoading(false), LOADING_TIMEOUT_MS);
    location.getCurrentFix(FIX_TIMEOUT_MS).then(
      ({ lat, lng }) => {
        clearTimeout(timer);
        setPosition({ lat, lng });
        setIsLoading(false);
      },
      () => setIsLoading(false),
    );
    return () => clearTimeout(timer);
  }, [isGranted, isAppActive, location]);

  return isGranted ? { position, isLoading } : { position: null, isLoading: status === null };
}
