import { type ReactElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { usePlatform } from '../../context/PlatformContext';
import { useTheme } from '../../context/ThemeContext';
import type {
  LatLng,
  MapCameraHandle,
  MapCameraTarget,
  MapOverlay,
  MapPadding,
  MapViewport,
  MapViewProps,
} from '../../platform/mapTypes';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { buildBaseStyle } from './baseStyle';
import { MapCredit, type MapCreditPosition } from './MapCredit';
import { MapPlaceholder } from './MapPlaceholder';
import { buildUserPositionOverlay } from './overlays';
import { PIN_IMAGES } from './pinImages';

const MIN_MAP_ZOOM = 8;
const MAX_MAP_ZOOM = 18.5;

const DEFAULT_CREDIT_POSITION = { bottom: spacing.xs, left: spacing.sm };

interface BaseMapProps extends Pick<
  MapViewProps,
  | 'ref'
  | 'initialCamera'
  | 'onGestureStart'
  | 'onViewportChange'
  | 'onPress'
  | 'onLongPress'
  | 'testID'
> {
  'aria-label': string;
  overlays?: MapOverlay[];
  userPosition?: LatLng | null;
  isInteractive?: boolean;
  /** Whether streets and places are named. Must not change while mounted. */
  hasLabels?: boolean;
  creditPosition?: MapCreditPosition;
  style?: StyleProp<ViewStyle>;
}

function insertBelowPins(overlays: MapOverlay[], overlay: MapOverlay): MapOverlay[] {
  const pinIndex = overlays.findIndex(({ layers }) => layers.some(({ type }) => type === 'symbol'));
  const index = pinIndex === -1 ? overlays.length : pinIndex;
  return [...overlays.slice(0, index), overlay, ...overlays.slice(index)];
}

/** A viewport's center is that of the area inside the padding of the last centered target. */
function getCenterPadding(target: MapCameraTarget): MapPadding | undefined {
  return 'center' in target ? target.padding : undefined;
}

/** The themed street map with the data credit, the user's position and the caller's overlays. */
export function BaseMap({
  ref,
  initialCamera,
  overlays,
  userPosition = null,
  isInteractive = true,
  hasLabels = true,
  creditPosition = DEFAULT_CREDIT_POSITION,
  onViewportChange,
  style,
  'aria-label': label,
  ...mapViewProps
}: BaseMapProps): ReactElement {
  const { MapView } = usePlatform();
  const theme = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const cameraRef = useRef<MapCameraHandle>(null);
  // A theme change remounts the map view, which then starts where the user left the camera.
  const [lastCamera, setLastCamera] = useState<MapCameraTarget | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const paddingRef = useRef(getCenterPadding(initialCamera));

  useImperativeHandle(ref, () => ({
    moveCamera: (target, durationMs) => {
      paddingRef.current = getCenterPadding(target);
      cameraRef.current?.moveCamera(target, isMotionReduced ? 0 : durationMs);
    },
  }));

  const mapStyle = useMemo(() => buildBaseStyle(theme, { hasLabels }), [theme, hasLabels]);
  const allOverlays = useMemo(
    () => insertBelowPins(overlays ?? [], buildUserPositionOverlay(userPosition, theme)),
    [overlays, userPosition, theme],
  );

  function handleViewportChange(viewport: MapViewport): void {
    setIsLoaded(true);
    if (isInteractive) {
      setLastCamera({ center: viewport.center, zoom: viewport.zoom, padding: paddingRef.current });
    }
    onViewportChange?.(viewport);
  }

  return (
    <View
      role={isInteractive ? 'group' : 'img'}
      accessible={!isInteractive}
      aria-label={label}
      style={[styles.container, !isInteractive && styles.nonInteractive, style]}
    >
      <MapView
        {...mapViewProps}
        key={theme.scheme}
        ref={cameraRef}
        mapStyle={mapStyle}
        images={PIN_IMAGES}
        overlays={allOverlays}
        initialCamera={lastCamera ?? initialCamera}
        minZoom={MIN_MAP_ZOOM}
        maxZoom={MAX_MAP_ZOOM}
        isInteractive={isInteractive}
        onViewportChange={handleViewportChange}
      />
      <MapPlaceholder visible={!isLoaded} />
      <MapCredit position={creditPosition} />
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: theme.map.land },
  nonInteractive: { pointerEvents: 'none' },
}));
