import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BaseMap } from '../../components/map/BaseMap';
import { buildRouteOverlay } from '../../components/map/overlays';
import { useTheme } from '../../context/ThemeContext';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import {
  NO_MAP_PADDING,
  type LatLng,
  type MapCameraHandle,
  type MapCameraTarget,
} from '../../platform/mapTypes';
import { selectRecordedSegments } from '../../recording/recordingSlice';
import { useAppSelector } from '../../store/hooks';
import { sizes, spacing } from '../../styles/tokens';

const FOLLOW_ZOOM = 15.5;
const FOLLOW_DURATION_MS = 500;

interface RecordingMapProps {
  userPosition: LatLng | null;
  isFollowing: boolean;
  /** The height of the map's bottom that the card covers. */
  bottomInset: number;
  onGestureStart: () => void;
}

export function RecordingMap({
  userPosition,
  isFollowing,
  bottomInset,
  onGestureStart,
}: RecordingMapProps): ReactElement {
  const theme = useTheme();
  const { region } = useActiveCampaign();
  const topInset = useSafeAreaInsets().top + sizes.touchTarget;
  const isAppActive = useIsAppActive();
  // Drawing takes time linear in the route's length, so it is skipped while the phone is locked.
  const segments = useAppSelector((state) => (isAppActive ? selectRecordedSegments(state) : null));
  const overlays = useMemo(
    () => [buildRouteOverlay('recorded-route', segments ?? [], theme)],
    [segments, theme],
  );

  const center = userPosition ?? segments?.at(-1)?.at(-1);
  const [lat, lng] = [center?.lat, center?.lng];
  const camera = useMemo((): MapCameraTarget | null => {
    if (lat === undefined || lng === undefined) return null;
    const padding = { ...NO_MAP_PADDING, top: topInset, bottom: bottomInset };
    return { center: { lat, lng }, zoom: FOLLOW_ZOOM, padding };
  }, [lat, lng, topInset, bottomInset]);
  const [initialCamera] = useState(camera ?? { bounds: region });
  const cameraRef = useRef<MapCameraHandle>(null);
  const hasCenteredRef = useRef(false);

  useEffect(() => {
    if (!camera || !isFollowing) return;
    cameraRef.current?.moveCamera(camera, hasCenteredRef.current ? FOLLOW_DURATION_MS : 0);
    hasCenteredRef.current = true;
  }, [camera, isFollowing, theme]);

  return (
    <BaseMap
      ref={cameraRef}
      aria-label="Map of your route"
      initialCamera={initialCamera}
      overlays={overlays}
      userPosition={userPosition}
      creditPosition={{ bottom: bottomInset + spacing.sm, left: spacing.lg }}
      onGestureStart={onGestureStart}
    />
  );
}
