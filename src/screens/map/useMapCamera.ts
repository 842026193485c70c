import { type RefObject, useCallback, useEffect, useRef, useState } from 'react';
import * as z from 'zod';

import { isInsideBounds } from '../../components/map/mapGeometry';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useStoredValue } from '../../hooks/useStoredValue';
import type {
  LatLng,
  MapCameraHandle,
  MapCameraTarget,
  MapViewport,
} from '../../platform/mapTypes';
import type { StoredValueDefinition } from '../../storage/storedValue';

export const NEIGHBORHOOD_ZOOM = 14;
/** The zoom of the server's finest grid: beyond it a cluster no longer splits. */
export const STREET_ZOOM = 17;

const MOVE_DURATION_MS = 450;
const REGION_PADDING = { top: 140, right: 12, bottom: 110, left: 12 };

const LAST_CAMERA: StoredValueDefinition<{ campaignId: string; center: LatLng; zoom: number }> = {
  key: 'lastMapCamera',
  version: 1,
  schema: z.object({
    campaignId: z.string(),
    center: z.object({ lat: z.number(), lng: z.number() }),
    zoom: z.number(),
  }),
};

interface MapCamera {
  cameraRef: RefObject<MapCameraHandle | null>;
  initialCamera: MapCameraTarget;
  /** Null until the map has loaded. */
  viewport: MapViewport | null;
  moveCamera: (target: MapCameraTarget) => void;
  handleGestureStart: () => void;
  handleViewportChange: (viewport: MapViewport) => void;
}

/**
 * Starts where the user left this campaign's map, or on its whole region. The first `userPosition`
 * inside the region then centers the map, unless the camera has been moved by then.
 */
export function useMapCamera(userPosition: LatLng | null): MapCamera {
  const { id: campaignId, region } = useActiveCampaign();
  const [lastCamera, storeLastCamera] = useStoredValue(LAST_CAMERA);
  const cameraRef = useRef<MapCameraHandle>(null);
  const hasMovedRef = useRef(false);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [initialCamera] = useState<MapCameraTarget>(() =>
    lastCamera?.campaignId === campaignId && isInsideBounds(lastCamera.center, region)
      ? { center: lastCamera.center, zoom: lastCamera.zoom }
      : { bounds: region, padding: REGION_PADDING },
  );

  const moveCamera = useCallback((target: MapCameraTarget) => {
    hasMovedRef.current = true;
    cameraRef.current?.moveCamera(target, MOVE_DURATION_MS);
  }, []);

  useEffect(() => {
    if (userPosition && !hasMovedRef.current && isInsideBounds(userPosition, region)) {
      hasMovedRef.current = true;
      cameraRef.current?.moveCamera({ center: userPosition, zoom: NEIGHBORHOOD_ZOOM }, 0);
    }
  }, [userPosition, region]);

  function handleGestureStart(): void {
    hasMovedRef.current = true;
  }

  function handleViewportChange(nextViewport: MapViewport): void {
    setViewport(nextViewport);
    storeLastCamera({ campaignId, center: nextViewport.center, zoom: nextViewport.zoom });
  }

  return {
    cameraRef,
    initialCamera,
    viewport,
    moveCamera,
    handleGestureStart,
    handleViewportChange,
  };
}
