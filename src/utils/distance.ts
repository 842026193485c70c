import type { LatLng } from '../platform/mapTypes';

const MEAN_EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the great-circle distance by the haversine formula. */
export function getDistanceMeters(origin: LatLng, destination: LatLng): number {
  const latitudeDelta = (destination.lat - origin.lat) * RADIANS_PER_DEGREE;
  const longitudeDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(origin.lat * RADIANS_PER_DEGREE) *
      Math.cos(destination.lat * RADIANS_PER_DEGREE) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * MEAN_EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}
