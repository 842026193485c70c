import type { Map as MapLibreMap } from 'maplibre-gl';

/** A point feature on screen. `x` and `y` are relative to the map's container. */
export interface RenderedPoint {
  overlayId: string;
  properties: Record<string, unknown>;
  x: number;
  y: number;
}

/** Lets browser tests read a map, whose canvas has no DOM nodes to query. */
export interface MapInspector {
  isIdle: () => boolean;
  getZoom: () => number;
  jumpTo: (lat: number, lng: number, zoom: number) => void;
  listRenderedPoints: () => RenderedPoint[];
  countRenderedFeatures: (layerId: string) => number;
}

export interface InspectableMapElement extends HTMLElement {
  mapInspector?: MapInspector;
}

function listRenderedPoints(map: MapLibreMap): RenderedPoint[] {
  // A feature is reported once per layer and tile, so the points are keyed to remove duplicates.
  const pointsByKey = new Map<string, RenderedPoint>();
  for (const { source, geometry, properties } of map.queryRenderedFeatures()) {
    if (map.getSource(source)?.type === 'geojson' && geometry.type === 'Point') {
      const [lng = 0, lat = 0] = geometry.coordinates;
      const { x, y } = map.project([lng, lat]);
      const point = { overlayId: source, properties, x: Math.round(x), y: Math.round(y) };
      pointsByKey.set(JSON.stringify([source, properties]), point);
    }
  }
  return [...pointsByKey.values()];
}

export function attachMapInspector(map: MapLibreMap): void {
  const container: InspectableMapElement = map.getContainer();
  container.mapInspector = {
    isIdle: () => map.loaded() && map.areTilesLoaded() && !map.isMoving(),
    getZoom: () => map.getZoom(),
    jumpTo: (lat, lng, zoom) => void map.jumpTo({ center: { lat, lng }, zoom }),
    listRenderedPoints: () => listRenderedPoints(map),
    countRenderedFeatures: (layerId) => map.queryRenderedFeatures({ layers: [layerId] }).length,
  };
}
