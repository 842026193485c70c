import type { MapMarker } from '../../api/generated/endpoints';
import type { PinKind } from '../../components/map/pinImages';
import type { LatLng } from '../../platform/mapTypes';
import type { KindFilters } from './mapFilters';

const WORLD_SIZE_AT_ZOOM_0 = 512;
/** Two markers merge when they are closer on screen than the sum of their radii, in points. */
const PIN_RADIUS = 12;
const CLUSTER_RADIUS = 25;

export type ItemKind = 'cleanup' | 'report' | 'event';

/** One item, or a cluster of several, as the map draws it. */
export interface ActivityPin extends Omit<MapMarker, 'cell' | 'itemId'> {
  /** The item's id, or the cells of a cluster. */
  id: string;
  kind: ItemKind | 'cluster';
  cells: string[];
}

type ItemCounts = Pick<MapMarker, 'cleanupCount' | 'reportCount' | 'eventCount'>;

export function countItems({ cleanupCount, reportCount, eventCount }: ItemCounts): number {
  return cleanupCount + reportCount + eventCount;
}

function getLeadingKind({ cleanupCount, eventCount }: ItemCounts): ItemKind {
  if (cleanupCount > 0) return 'cleanup';
  return eventCount > 0 ? 'event' : 'report';
}

/** Returns null for a cluster with cleanups, which is drawn as a numbered circle. */
export function getPinImage(pin: ActivityPin): PinKind | null {
  const kind = getLeadingKind(pin);
  if (kind === 'cleanup' && pin.kind === 'cluster') return null;
  return kind === 'report' && pin.claimedReportCount === pin.reportCount ? 'claimedReport' : kind;
}

function convertToPin({ cell, itemId, ...marker }: MapMarker, filters: KindFilters): ActivityPin {
  return {
    ...marker,
    id: itemId ?? cell,
    kind: itemId ? getLeadingKind(marker) : 'cluster',
    cells: [cell],
    cleanupCount: filters.includeCleanups ? marker.cleanupCount : 0,
    reportCount: filters.includeReports ? marker.reportCount : 0,
    claimedReportCount: filters.includeReports ? marker.claimedReportCount : 0,
    eventCount: filters.includeEvents ? marker.eventCount : 0,
  };
}

function getRadius(pin: ActivityPin): number {
  return pin.kind === 'cluster' ? CLUSTER_RADIUS : PIN_RADIUS;
}

function mergePins(target: ActivityPin, other: ActivityPin): ActivityPin {
  const cells = [...target.cells, ...other.cells];
  return {
    id: cells.join(),
    kind: 'cluster',
    lat: target.lat,
    lng: target.lng,
    cells,
    cleanupCount: target.cleanupCount + other.cleanupCount,
    reportCount: target.reportCount + other.reportCount,
    claimedReportCount: target.claimedReportCount + other.claimedReportCount,
    eventCount: target.eventCount + other.eventCount,
  };
}

/**
 * Converts the server's markers to pins, merging those of adjacent cells that would overlap at
 * `zoom`. The filters apply here too, so that a chip takes effect at once, also offline.
 */
export function buildActivityPins(
  markers: MapMarker[],
  filters: KindFilters,
  zoom: number,
): ActivityPin[] {
  const pointsPerDegree = (WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom) / 360;
  const largestFirst = markers
    .map((marker) => convertToPin(marker, filters))
    .filter((pin) => countItems(pin) > 0)
    .sort((first, second) => countItems(second) - countItems(first));

  const pins: ActivityPin[] = [];
  for (const pin of largestFirst) {
    const mercatorScale = 1 / Math.cos((pin.lat * Math.PI) / 180);
    const overlappedPin = pins.find((other) => {
      const degrees = Math.hypot(other.lng - pin.lng, (other.lat - pin.lat) * mercatorScale);
      return degrees * pointsPerDegree < getRadius(other) + getRadius(pin);
    });
    if (overlappedPin) pins[pins.indexOf(overlappedPin)] = mergePins(overlappedPin, pin);
    else pins.push(pin);
  }
  return pins;
}

/** Returns the positions of the markers that gained an item. Both lists must share one grid. */
export function findGrownMarkers(previous: MapMarker[], current: MapMarker[]): LatLng[] {
  const previousCounts = new Map(previous.map((marker) => [marker.cell, countItems(marker)]));
  return current
    .filter((marker) => countItems(marker) > (previousCounts.get(marker.cell) ?? 0))
    .map(({ lat, lng }) => ({ lat, lng }));
}
