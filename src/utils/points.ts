import type { PointsCap } from '../api/generated/endpoints';

const POINTS_PER_BAG = 10;
const POINTS_PER_POUND = 2;
const METERS_PER_POINT = 100;

export const REPORT_BONUS_POINTS = 20;
export const MAX_POINTS_PER_CONTRIBUTION = 300;
export const MAX_POINTS_PER_DAY = 1000;

interface PointsInput {
  bags: number;
  pounds: number;
  distanceM?: number | null;
  isReportCleanup?: boolean;
  /** The points of the user's other cleanups on the same day. */
  pointsEarnedToday?: number;
}

interface PointsPreview {
  points: number;
  cap: PointsCap | null;
}

/** Applies the server's formula and both caps. */
export function previewPoints({
  bags,
  pounds,
  distanceM,
  isReportCleanup = false,
  pointsEarnedToday = 0,
}: PointsInput): PointsPreview {
  const uncappedPoints =
    POINTS_PER_BAG * bags +
    POINTS_PER_POUND * Math.round(pounds) +
    Math.floor((distanceM ?? 0) / METERS_PER_POINT);
  const basePoints = Math.min(uncappedPoints, MAX_POINTS_PER_CONTRIBUTION);
  const points = basePoints + (isReportCleanup ? REPORT_BONUS_POINTS : 0);
  const remainingPoints = Math.max(0, MAX_POINTS_PER_DAY - pointsEarnedToday);
  if (points > remainingPoints) return { points: remainingPoints, cap: 'daily' };
  return { points, cap: basePoints < uncappedPoints ? 'contribution' : null };
}
