import { millisecondsInDay } from 'date-fns/constants';

import type { DailyPoints } from '../api/generated/endpoints';
import type { QueueItem } from '../offline/queueItem';
import { previewPoints } from './points';

export type PointsById = Record<string, number>;

function sumPoints(pointsById: PointsById): number {
  return Object.values(pointsById).reduce((total, points) => total + points, 0);
}

/**
 * Returns the points that share the daily cap with `contributionId`, or with a new cleanup when it
 * is undefined. The result is 0 for a cleanup of an earlier day, whose total is unknown.
 */
export function sumOtherPoints(pointsToday: PointsById, contributionId?: string): number {
  const ownPoints = contributionId === undefined ? 0 : pointsToday[contributionId];
  return ownPoints === undefined ? 0 : sumPoints(pointsToday) - ownPoints;
}

/** Replaces the cached response of an earlier day with an empty day that contains `now`. */
function getCurrentDay(
  response: DailyPoints,
  now: number,
): { startsAt: number; pointsById: PointsById } {
  const expiredForMs = now - Date.parse(response.endsAt);
  return expiredForMs < 0
    ? {
        startsAt: Date.parse(response.startsAt),
        pointsById: { ...response.pointsByContributionId },
      }
    : { startsAt: now - (expiredForMs % millisecondsInDay), pointsById: {} };
}

/** Returns today's awarded points, and those that the server will award for today's `queueItems`. */
export function estimatePointsToday(
  response: DailyPoints,
  queueItems: QueueItem[],
  now: number,
): PointsById {
  const { startsAt, pointsById } = getCurrentDay(response, now);
  for (const item of queueItems) {
    if (item.kind !== 'contribution' || item.refusalCode !== null) continue;
    if (Date.parse(item.savedAt) < startsAt) continue;
    // An item whose response was lost is both awarded and queued.
    pointsById[item.id] ??= previewPoints({
      ...item,
      isReportCleanup: item.reportId !== undefined,
      pointsEarnedToday: sumPoints(pointsById),
    }).points;
  }
  return pointsById;
}
