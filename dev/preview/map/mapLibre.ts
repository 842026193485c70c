import { Asset } from 'expo-asset';
import { Map as MapLibreMap, setWorkerUrl, type StyleSpecification } from 'maplibre-gl';

import {
  type MapCameraTarget,
  type MapOverlay,
  type MapStyle,
  type MapViewport,
  type MapViewProps,
  NO_MAP_PADDING,
} from '../../../src/platform/mapTypes';

setWorkerUrl('/maplibre/maplibre-gl-worker.mjs');

/** Returns `mapStyle` with the sources and layers of `overlays` added. */
export function composeStyle(mapStyle: MapStyle, overlays: MapOverlay[]): StyleSpecification {
  const sources = { ...mapStyle.sources };
  const layers = [...mapStyle.layers];
  for (const overlay of overlays) {
    sources[overlay.id] = { type: 'geojson', data: overlay.data };
    const index = overlay.beforeLayerId
      ? layers.findIndex((layer) => layer.id === overlay.beforeLayerId)
      : layers.length;
    layers.splice(index, 0, ...overlay.layers.map((layer) => ({ ...layer, source: overlay.id })));
  }
  // The two renderers depend on different versions of the style specification's types.
  return { ...mapStyle, sources, layers } as StyleSpecification;
}

export function moveCamera(map: MapLibreMap, target: MapCameraTarget, durationMs: number): void {
  const padding = target.padding ?? NO_MAP_PADDING;
  if ('bounds' in target) {
    const { west, south, east, north } = target.bounds;
    // `fitBounds` adds its padding to the one that an earlier `easeTo` left on the camera.
    if (Object.values(map.getPadding()).some(Boolean)) {
      map.setPadding(NO_MAP_PADDING);
    }
    // maplibre-gl observes its container asynchronously, so it would fit to the previous height.
    if (map.getCanvas().clientHeight !== map.getContainer().clientHeight) {
      map.resize();
    }
    map.fitBounds([west, south, east, north], { padding, duration: durationMs, linear: true });
  } else {
    const zoom = target.zoom ?? map.getZoom();
    map.easeTo({ center: target.center, zoom, padding, duration: durationMs });
  }
}

export function createMap(container: HTMLElement, props: MapViewProps): MapLibreMap {
  const map = new MapLibreMap({
    container,
    style: composeStyle(props.mapStyle, []),
    minZoom: props.minZoom,
    maxZoom: props.maxZoom,
    interactive: props.isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    transformRequest: (url) => ({ url: url.replace('asset://', `${window.location.origin}/`) }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  moveCamera(map, props.initialCamera, 0);
  return map;
}

export async function addImages(
  map: MapLibreMap,
  images: MapViewProps['images'],
  isMounted: () => boolean,
): Promise<void> {
  await Promise.all(
    Object.entries(images).map(async ([name, source]) => {
      const { data } = await map.loadImage(Asset.fromModule(source).uri);
      if (isMounted()) {
        map.addImage(name, data);
      }
    }),
  );
}

export function getViewport(map: MapLibreMap): MapViewport {
  const { lat, lng } = map.getCenter();
  const bounds = map.getBounds();
  return {
    center: { lat, lng },
    zoom: map.getZoom(),
    bounds: {
      west: bounds.getWest(),
      south: bounds.getSouth(),
      east: bounds.getEast(),
      north: bounds.getNorth(),
    },
  };
}
