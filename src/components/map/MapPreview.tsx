import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { LatLng, MapCameraHandle, MapCameraTarget, MapPadding } from '../../platform/mapTypes';
import { spacing } from '../../styles/tokens';
import { BaseMap } from './BaseMap';
import { computeBounds, computeCircleVertices } from './mapGeometry';
import {
  buildPinOverlay,
  buildRadiusOverlay,
  buildRouteEndsOverlay,
  buildRouteOverlay,
} from './overlays';
import { PIN_SIZE, type PinKind } from './pinImages';

const STREET_ZOOM = 15.6;
const CITY_ZOOM = 10.5;

export interface MapPreviewProps {
  position: LatLng;
  pinKind: PinKind;
  /** Zooms out to the city, because the map may have no streets around `position`. */
  isOutsideRegion?: boolean;
  /** Radius of a circle around `position`. The camera fits it. */
  radiusM?: number;
  /** Segments of a route, which replace the pin. The camera fits them. Must keep its identity. */
  route?: LatLng[][];
  /** The edges of the map that other views cover. */
  padding?: Partial<MapPadding>;
  'aria-label': string;
  /** Sets the size. Default: fills the parent. */
  style?: StyleProp<ViewStyle>;
}

function computeCamera(
  position: LatLng,
  zoom: number,
  outline: LatLng[],
  padding: MapPadding,
): MapCameraTarget {
  const { top, right, bottom, left } = padding;
  if (outline.length === 0) {
    // The extra top padding centers the pin's image rather than its tip.
    const pinPadding = { ...padding, top: top + PIN_SIZE.height - spacing.lg };
    return { center: position, zoom, padding: pinPadding };
  }
  return {
    bounds: computeBounds([position, ...outline]),
    padding: {
      top: top + spacing.lg,
      right: right + spacing.xxxl,
      bottom: bottom + spacing.xl,
      left: left + spacing.xxxl,
    },
  };
}

/** A non-interactive map of one pin, for cards and detail pages. Too heavy for list rows. */
export function MapPreview({
  position: { lat, lng },
  pinKind,
  isOutsideRegion = false,
  radiusM,
  route,
  padding: { top = 0, right = 0, bottom = 0, left = 0 } = {},
  'aria-label': label,
  style = styles.fill,
}: MapPreviewProps): ReactElement {
  const theme = useTheme();
  const cameraRef = useRef<MapCameraHandle>(null);
  const zoom = isOutsideRegion ? CITY_ZOOM : STREET_ZOOM;

  const camera = useMemo(() => {
    const routePoints = route?.flat() ?? [];
    const circleVertices = radiusM ? computeCircleVertices({ lat, lng }, radiusM) : [];
    return computeCamera({ lat, lng }, zoom, [...routePoints, ...circleVertices], {
      top,
      right,
      bottom,
      left,
    });
  }, [lat, lng, zoom, radiusM, route, top, right, bottom, left]);

  const overlays = useMemo(
    () => [
      buildRadiusOverlay('preview-radius', { lat, lng }, radiusM, theme),
      buildRouteOverlay('preview-route', route ?? [], theme),
      buildRouteEndsOverlay('preview-route-ends', route ?? [], theme),
      buildPinOverlay('preview-pin', route ? null : { lat, lng }, pinKind),
    ],
    [lat, lng, pinKind, radiusM, route, theme],
  );

  useEffect(() => {
    cameraRef.current?.moveCamera(camera, 0);
  }, [camera]);

  return (
    <View style={[styles.container, style]}>
      <BaseMap
        ref={cameraRef}
        aria-label={label}
        testID="map-preview"
        initialCamera={camera}
        overlays={overlays}
        isInteractive={false}
        creditPosition={{ bottom: bottom + spacing.xs, left: left + spacing.sm }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  fill: { flex: 1 },
});
