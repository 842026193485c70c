import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  type InitialViewState,
  Layer,
  type LngLat,
  Map as MapLibreMap,
  type MapRef,
  type PressEvent,
  type ViewState,
} from '@maplibre/maplibre-react-native';
import { type ReactElement, useImperativeHandle, useRef, useState } from 'react';

import {
  type LatLng,
  MAP_HIT_SLOP,
  type MapCameraTarget,
  type MapViewport,
  type MapViewProps,
  NO_MAP_PADDING,
} from '../mapTypes';

function convertToLatLng([lng, lat]: LngLat): LatLng {
  return { lat, lng };
}

function convertToViewport({ center, zoom, bounds }: ViewState): MapViewport {
  const [west, south, east, north] = bounds;
  return { center: convertToLatLng(center), zoom, bounds: { west, south, east, north } };
}

function convertToViewState(target: MapCameraTarget): InitialViewState {
  const padding = target.padding ?? NO_MAP_PADDING;
  if ('bounds' in target) {
    const { west, south, east, north } = target.bounds;
    return { bounds: [west, south, east, north], padding };
  }
  const center: LngLat = [target.center.lng, target.center.lat];
  return target.zoom === undefined ? { center, padding } : { center, zoom: target.zoom, padding };
}

export function NativeMapView({
  ref,
  mapStyle,
  images,
  overlays,
  initialCamera,
  minZoom,
  maxZoom,
  isInteractive,
  onGestureStart,
  onViewportChange,
  onPress,
  onLongPress,
  testID,
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const isLoadedRef = useRef(false);
  const deferredTargetRef = useRef<MapCameraTarget | null>(null);
  const [initialViewState] = useState(() => convertToViewState(initialCamera));

  function moveCamera(target: MapCameraTarget, durationMs: number): void {
    if (!isLoadedRef.current) {
      deferredTargetRef.current = target;
      return;
    }
    const animation = durationMs > 0 ? { duration: durationMs, easing: 'ease' as const } : {};
    void cameraRef.current?.setStop({ ...convertToViewState(target), duration: 0, ...animation });
  }

  useImperativeHandle(ref, () => ({ moveCamera }));

  async function handleLoad(): Promise<void> {
    isLoadedRef.current = true;
    if (deferredTargetRef.current) {
      moveCamera(deferredTargetRef.current, 0);
      deferredTargetRef.current = null;
    }
    const viewState = await mapRef.current?.getViewState();
    if (viewState) {
      onViewportChange?.(convertToViewport(viewState));
    }
  }

  // A source's own `onPress` reports only the topmost source, so the layers are queried directly.
  async function handlePress({ lngLat, point: [x, y] }: PressEvent): Promise<void> {
    const layers = overlays
      .filter((overlay) => overlay.isPressable)
      .flatMap((overlay) => overlay.layers.map((layer) => layer.id));
    // An empty `layers` option would query every layer of the base style.
    const features =
      layers.length > 0 && mapRef.current
        ? await mapRef.current.queryRenderedFeatures(
            [
              [x - MAP_HIT_SLOP, y - MAP_HIT_SLOP],
              [x + MAP_HIT_SLOP, y + MAP_HIT_SLOP],
            ],
            { layers },
          )
        : [];
    onPress?.({
      position: convertToLatLng(lngLat),
      featureProperties: features.map((feature) => feature.properties ?? {}),
    });
  }

  return (
    <MapLibreMap
      ref={mapRef}
      testID={testID}
      mapStyle={mapStyle}
      // A SurfaceView ignores rounded corners and flashes during screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      onDidFinishLoadingMap={() => void handleLoad()}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) {
          onGestureStart?.();
        }
      }}
      onRegionDidChange={({ nativeEvent }) => {
        // Before the map has loaded, the camera can still be at its default position (0, 0).
        if (isLoadedRef.current) {
          onViewportChange?.(convertToViewport(nativeEvent));
        }
      }}
      onPress={({ nativeEvent }) => void handlePress(nativeEvent)}
      onLongPress={({ nativeEvent }) => onLongPress?.(convertToLatLng(nativeEvent.lngLat))}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialViewState}
        minZoom={minZoom}
        maxZoom={maxZoom}
      />
      <Images images={images} />
      {overlays.map((overlay) => (
        <GeoJSONSource key={overlay.id} id={overlay.id} data={overlay.data}>
          {overlay.layers.map((layer) => (
            <Layer key={layer.id} {...layer} beforeId={overlay.beforeLayerId} />
          ))}
        </GeoJSONSource>
      ))}
    </MapLibreMap>
  );
}
