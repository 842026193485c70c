import { useEffect, useState } from 'react';

import { usePlatform } from '../../context/PlatformContext';
import type { LatLng } from '../../utils/distance';

const FIX_TIMEOUT_MS = 10_000;

/** Returns the position if location is already allowed, and null otherwise. */
export function usePickerPosition(): LatLng | null {
  const { location, permissions } = usePlatform();
  const [position, setPosition] = useState<LatLng | null>(null);

  useEffect(() => {
    permissions
      .checkPermission('location')
      .then((status) => (status === 'granted' ? location.getCurrentFix(FIX_TIMEOUT_MS) : null))
      .then(setPosition, () => setPosition(null));
  }, [location, permissions]);

  return position;
}
