import type { CleanupActivity, MapActivity, MapMarker } from '../../src/api/generated/endpoints';
import { buildId } from './ids';

/** One cleanup in Park Slope. */
export function buildMarker(overrides: Partial<MapMarker> = {}): MapMarker {
  return {
    cell: '166595_-227277',
    lat: 40.6727,
    lng: -73.9833,
    cleanupCount: 1,
    reportCount: 0,
    claimedReportCount: 0,
    eventCount: 0,
    itemId: buildId(1),
    ...overrides,
  };
}

export function buildMapActivity(markers: MapMarker[]): MapActivity {
  return { gridZoom: 17, markers, routes: [] };
}

export function buildCleanupActivity(overrides: Partial<CleanupActivity> = {}): CleanupActivity {
  return {
    kind: 'cleanup',
    id: buildId(1),
    lat: 40.6727,
    lng: -73.9833,
    locationLabel: '5th Ave & 3rd St',
    neighborhoodName: 'Park Slope',
    occurredAt: '2026-01-04T15:00:00Z',
    authorName: 'Ben',
    bags: 3,
    pounds: 0,
    distanceM: null,
    routeOutline: null,
    ...overrides,
  };
}
