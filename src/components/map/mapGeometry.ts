import type { Feature, FeatureCollection, Point, Polygon, Position } from 'geojson';

import type { LatLng, MapBounds } from '../../platform/mapTypes';

const METERS_PER_DEGREE_LATITUDE = 111_320;
const CIRCLE_VERTEX_COUNT = 64;

export function convertToPosition({ lat, lng }: LatLng): Position {
  return [lng, lat];
}

export function buildFeatureCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function buildPointFeature(
  position: LatLng,
  properties: Record<string, unknown> = {},
): Feature<Point> {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: convertToPosition(position) },
    properties,
  };
}

/** Returns the bounding box of `points`, which must not be empty. */
export function computeBounds(points: LatLng[]): MapBounds {
  const bounds = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function isInsideBounds({ lat, lng }: LatLng, bounds: MapBounds): boolean {
  return lng >= bounds.west && lng <= bounds.east && lat >= bounds.south && lat <= bounds.north;
}

export function computeCircleVertices(center: LatLng, radiusM: number): LatLng[] {
  const latRadius = radiusM / METERS_PER_DEGREE_LATITUDE;
  const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
  return Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / CIRCLE_VERTEX_COUNT;
    return {
      lat: center.lat + latRadius * Math.sin(angle),
      lng: center.lng + lngRadius * Math.cos(angle),
    };
  });
}

export function buildCircleFeature(center: LatLng, radiusM: number): Feature<Polygon> {
  const ring = computeCircleVertices(center, radiusM).map(convertToPosition);
  return {
    type: 'Feature',
    geometry: { type: 'Polygon', coordinates: [[...ring, ...ring.slice(0, 1)]] },
    properties: {},
  };
}
