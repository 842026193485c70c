/** The accepted points of a walk, in chunks, so that adding or storing one takes bounded time. */
import * as z from 'zod';

import { getDistanceMeters } from '../utils/distance';
import {
  filterFix,
  routePointSchema,
  type FilterState,
  type RouteFix,
  type RoutePoint,
} from './routeFilter';

export const MIN_ROUTE_DISTANCE_M = 100;
const CHUNK_SIZE = 100;
/** The API accepts 20,000 points. */
const MAX_CHUNK_COUNT = 200;

export const trackChunkSchema = z.array(routePointSchema.extend({ startsSegment: z.boolean() }));

export type TrackChunk = z.infer<typeof trackChunkSchema>;

export interface Track {
  chunks: TrackChunk[];
  lengthM: number;
  filterState: FilterState | null;
}

export const EMPTY_TRACK: Track = { chunks: [], lengthM: 0, filterState: null };

export function isTrackFull({ chunks }: Track): boolean {
  return chunks[MAX_CHUNK_COUNT - 1]?.length === CHUNK_SIZE;
}

/** Rounded as the server rounds it. */
export function getTrackDistanceM({ lengthM }: Track): number {
  return Math.round(lengthM * 10) / 10;
}

/** Seven decimals are about 1 cm, and keep the longest route well under 2 MB of JSON. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(7));
}

export function addFix(track: Track, fix: RouteFix): Track {
  if (isTrackFull(track)) return track;
  const point = { lat: roundCoordinate(fix.lat), lng: roundCoordinate(fix.lng), t: fix.t };
  const { state: filterState, outcome } = filterFix(track.filterState, { ...fix, ...point });
  if (outcome === 'ignored') return { ...track, filterState };

  const previousPoint = outcome === 'extendsSegment' ? track.filterState?.acceptedFix : undefined;
  const trackPoint = { ...point, startsSegment: !previousPoint };
  const lastChunk = track.chunks.at(-1);
  return {
    filterState,
    lengthM: track.lengthM + (previousPoint ? getDistanceMeters(previousPoint, point) : 0),
    chunks:
      lastChunk && lastChunk.length < CHUNK_SIZE
        ? [...track.chunks.slice(0, -1), [...lastChunk, trackPoint]]
        : [...track.chunks, [trackPoint]],
  };
}

export function endSegment(track: Track): Track {
  return { ...track, filterState: null };
}

/** Returns the segments that have at least two points. */
export function listSegments(chunks: TrackChunk[]): RoutePoint[][] {
  const segments: RoutePoint[][] = [[]];
  for (const { startsSegment, ...point } of chunks.flat()) {
    if (startsSegment) segments.push([]);
    segments.at(-1)?.push(point);
  }
  return segments.filter((segment) => segment.length > 1);
}

export function restoreTrack(chunks: TrackChunk[]): Track {
  const edgeLengths = listSegments(chunks).flatMap((segment) =>
    segment.map((point, index) => getDistanceMeters(segment[index - 1] ?? point, point)),
  );
  return { chunks, lengthM: edgeLengths.reduce((sum, edgeM) => sum + edgeM, 0), filterState: null };
}
