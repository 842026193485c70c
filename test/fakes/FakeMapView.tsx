import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Pressable, View } from 'react-native';

import type { MapCameraTarget, MapViewport, MapViewProps } from '../../src/platform/mapTypes';

const DEFAULT_ZOOM = 15;

/** Models a square view that spans one tile: 360 / 2^zoom degrees. */
function computeViewport(target: MapCameraTarget, currentZoom: number): MapViewport {
  if ('bounds' in target) {
    const { west, south, east, north } = target.bounds;
    return {
      center: { lat: (south + north) / 2, lng: (west + east) / 2 },
      zoom: Math.log2(360 / Math.max(east - west, north - south, 0.001)),
      bounds: target.bounds,
    };
  }
  const { center, zoom = currentZoom } = target;
  const halfSpan = 180 / 2 ** zoom;
  return {
    center,
    zoom,
    bounds: {
      west: center.lng - halfSpan,
      south: center.lat - halfSpan,
      east: center.lng + halfSpan,
      north: center.lat + halfSpan,
    },
  };
}

/**
 * Renders each overlay feature as a pressable with the test id `map-feature-<overlay id>` and its
 * JSON-encoded properties as its accessibility value. `map-camera` has the value `lat,lng,zoom`.
 *
 * Gestures: `fireEvent(map, 'viewportChange', viewport)`, `fireEvent(map, 'longPress', position)`
 * and `fireEvent(map, 'gestureStart')`, where `map` has the `testID` prop (default: `map`).
 */
export function FakeMapView({
  ref,
  overlays,
  initialCamera,
  onViewportChange,
  onPress,
  testID = 'map',
}: MapViewProps): ReactElement {
  const [viewport, setViewport] = useState(() => computeViewport(initialCamera, DEFAULT_ZOOM));
  const reportViewport = useEffectEvent((value: MapViewport) => onViewportChange?.(value));

  useImperativeHandle(ref, () => ({
    moveCamera: (target) => setViewport(({ zoom }) => computeViewport(target, zoom)),
  }));
  useEffect(() => {
    reportViewport(viewport);
  }, [viewport]);

  const { center, zoom } = viewport;
  return (
    <View testID={testID}>
      <View testID="map-camera" aria-valuetext={`${center.lat},${center.lng},${zoom}`} />
      {overlays.flatMap((overlay) =>
        overlay.data.features.map(({ properties }, index) => (
          <Pressable
            key={`${overlay.id}-${index}`}
            testID={`map-feature-${overlay.id}`}
            aria-valuetext={JSON.stringify(properties)}
            onPress={() =>
              onPress?.({
                position: center,
                featureProperties: overlay.isPressable ? [properties ?? {}] : [],
              })
            }
          />
        )),
      )}
    </View>
  );
}
