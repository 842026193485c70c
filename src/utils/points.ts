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
}

interface PointsPreview {
  points: number;
  cap: 'contribution' | null;
}

/** Estimates the server's award. Only the server knows the day's total, and applies that cap. */
export function previewPoints({
  bags,
  pounds,
  distanceM,
  isReportCleanup = false,
}: PointsInput): PointsPreview {
  const uncappedPoints =
    POINTS_PER_BAG * bags +
    POINTS_PER_POUND * Math.round(pounds) +
    Math.floor((distanceM ?? 0) / METERS_PER_POINT);
  const basePoints = Math.min(uncappedPoints, MAX_POINTS_PER_CONTRIBUTION);
  return {
    points: basePoints + (isReportCleanup ? REPORT_BONUS_POINTS : 0),
    cap: basePoints < uncappedPoints ? 'contribution' : null,
  };
}
