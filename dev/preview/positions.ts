import type { LatLng } from '../../src/platform/mapTypes';

export const DEFAULT_POSITION: LatLng = { lat: 40.6727, lng: -73.9833 };

export const POSITION_PRESETS: Record<string, LatLng> = {
  'Park Slope': DEFAULT_POSITION,
  'Prospect Park': { lat: 40.6655, lng: -73.9715 },
  'Central Park': { lat: 40.7718, lng: -73.9748 },
  Astoria: { lat: 40.7644, lng: -73.9235 },
  Fordham: { lat: 40.8622, lng: -73.8975 },
  'St. George': { lat: 40.6425, lng: -74.0775 },
  'Hoboken (outside)': { lat: 40.744, lng: -74.0324 },
};

/** 3rd St, 6th Ave and 7th St in Park Slope. */
export const DEFAULT_WALK: LatLng[] = [
  DEFAULT_POSITION,
  { lat: 40.6715, lng: -73.9808 },
  { lat: 40.6691, lng: -73.98282 },
  { lat: 40.6679, lng: -73.98035 },
];
