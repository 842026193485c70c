import type { MapBounds, MapViewport } from '../../platform/mapTypes';

const LATITUDE_STEP = 0.01;
const LONGITUDE_STEP_UNIT = 0.0025;
const DEGREES_PER_KILOMETER = 1 / 111.32;

/** Below this zoom the grid doubles with each level, so that a short pan sends no new request. */
const FINEST_GRID_ZOOM = 13;

export interface SnappedViewport extends MapBounds {
  zoom: number;
}

function snapCoordinate(value: number, step: number, round: (x: number) => number): number {
  return Number((round(value / step) * step).toFixed(4));
}

function clampMagnitude(value: number, limit: number): number {
  return Math.min(Math.max(value, -limit), limit);
}

/**
 * Expands the bounds to a grid of at least 1 km and rounds the zoom down. The map is often centered
 * on the user, so its exact bounds would reveal their position to the server.
 */
export function snapViewport({ bounds, center, zoom }: MapViewport): SnappedViewport {
  // The tolerance absorbs the rounding error of a camera that was sent to a whole zoom.
  const wholeZoom = Math.max(0, Math.floor(zoom + 0.01));
  const scale = 2 ** Math.max(0, FINEST_GRID_ZOOM - wholeZoom);
  const wholeLatitude = Math.min(Math.ceil(Math.abs(center.lat)), 85);
  const minLngStep = DEGREES_PER_KILOMETER / Math.cos((wholeLatitude * Math.PI) / 180);
  const lngStep = Math.ceil(minLngStep / LONGITUDE_STEP_UNIT) * LONGITUDE_STEP_UNIT * scale;
  const latStep = LATITUDE_STEP * scale;
  return {
    west: clampMagnitude(snapCoordinate(bounds.west, lngStep, Math.floor), 180),
    south: clampMagnitude(snapCoordinate(bounds.south, latStep, Math.floor), 90),
    east: clampMagnitude(snapCoordinate(bounds.east, lngStep, Math.ceil), 180),
    north: clampMagnitude(snapCoordinate(bounds.north, latStep, Math.ceil), 90),
    zoom: wholeZoom,
  };
}
