/** Decides which GPS fixes count. test/fixtures/routeVectors.json keeps it equal to the server's. */
import * as z from 'zod';

import { getDistanceMeters } from '../utils/distance';

export const MAX_ROUTE_ACCURACY_M = 50;
const MAX_SPEED_M_PER_S = 8;
const JITTER_RADIUS_M = 10;

/** `t` is in epoch milliseconds. */
export const routePointSchema = z.object({ lat: z.number(), lng: z.number(), t: z.number() });

export type RoutePoint = z.infer<typeof routePointSchema>;

export interface RouteFix extends RoutePoint {
  accuracyM: number;
}

export interface FilterState {
  acceptedFix: RouteFix;
  /** The latest fix that was accepted or was jitter, which exposes a jump after standing still. */
  plausibleFix: RouteFix;
  /** The previous fix, when it was too fast. */
  outlierFix: RouteFix | null;
}

interface FilterResult {
  state: FilterState | null;
  outcome: 'ignored' | 'startsSegment' | 'extendsSegment';
}

function isReachable(origin: RoutePoint, destination: RoutePoint): boolean {
  const maxDistanceM = (MAX_SPEED_M_PER_S * (destination.t - origin.t)) / 1000;
  return getDistanceMeters(origin, destination) <= maxDistanceM;
}

/** `state` is null at the start of a segment. */
export function filterFix(state: FilterState | null, fix: RouteFix): FilterResult {
  if (fix.accuracyM > MAX_ROUTE_ACCURACY_M) return { state, outcome: 'ignored' };

  const acceptedState = { acceptedFix: fix, plausibleFix: fix, outlierFix: null };
  if (!state) return { state: acceptedState, outcome: 'startsSegment' };

  const { acceptedFix, plausibleFix, outlierFix } = state;
  if (getDistanceMeters(acceptedFix, fix) <= JITTER_RADIUS_M) {
    return { state: { ...acceptedState, acceptedFix }, outcome: 'ignored' };
  }
  if (outlierFix && isReachable(outlierFix, fix)) {
    // The device did move, as on a bus. The walk continues from here.
    return { state: acceptedState, outcome: 'startsSegment' };
  }
  if (isReachable(acceptedFix, fix) && isReachable(plausibleFix, fix)) {
    return { state: acceptedState, outcome: 'extendsSegment' };
  }
  return { state: { ...state, outlierFix: fix }, outcome: 'ignored' };
}
