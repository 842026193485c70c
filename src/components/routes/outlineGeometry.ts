import type { LatLng } from '../../platform/mapTypes';
import { computeBounds } from '../map/mapGeometry';

/** GeoJSON MultiLineString coordinates. */
export type OutlineCoordinates = number[][][];

export function convertOutlineToSegments(outline: OutlineCoordinates): LatLng[][] {
  return outline.map((segment) => segment.map(([lng = 0, lat = 0]) => ({ lat, lng })));
}

/** Returns SVG path data that centers the outline in a square, north up and undistorted. */
export function buildOutlinePath(
  outline: OutlineCoordinates,
  { size, padding }: { size: number; padding: number },
): string {
  const segments = convertOutlineToSegments(outline);
  const { west, south, east, north } = computeBounds(segments.flat());
  const lngScale = Math.cos((south * Math.PI) / 180);
  const span = Math.max((east - west) * lngScale, north - south);
  const scale = span > 0 ? (size - 2 * padding) / span : 0;

  function formatPoint({ lat, lng }: LatLng): string {
    const x = size / 2 + (lng - (west + east) / 2) * lngScale * scale;
    const y = size / 2 - (lat - (south + north) / 2) * scale;
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  }

  return segments.map((segment) => `M${segment.map(formatPoint).join('L')}`).join('');
}
