import type { ContributionRead, PointsCap } from '../../api/generated/endpoints';
import type { ContributionItem } from '../../offline/queueItem';
import { sumOtherPoints, type PointsById } from '../../utils/dailyPoints';
import { formatLocatedTitle } from '../../utils/formatLocatedTitle';
import { formatRelativeTime } from '../../utils/formatTime';
import { joinByline } from '../../utils/joinByline';
import { previewPoints } from '../../utils/points';
import type { CleanupInput, CleanupOrigin } from './cleanupValues';

/** What the detail and edit screens show of a cleanup, whether it is queued or on the server. */
export interface CleanupSummary extends CleanupInput, CleanupOrigin {
  title: string;
  subtitle: string;
  points: number;
  pointsCap: PointsCap | null;
}

export function getAuthorName({ isMine, author, anonymityReason }: ContributionRead): string {
  if (isMine) return 'You';
  if (author) return author.displayName;
  return anonymityReason === 'private_group' ? 'A group member' : 'A volunteer';
}

/** Omits the neighborhood when `locationLabel` is null, because the title then contains it. */
function formatAreas({ areaNames, isAreaPending, locationLabel }: ContributionRead): string {
  if (isAreaPending) return 'Area pending';
  return [locationLabel && areaNames.neighborhood, areaNames.borough].filter(Boolean).join(', ');
}

export function summarizeContribution(contribution: ContributionRead): CleanupSummary {
  const { lat, lng, locationLabel, bags, pounds, distanceM, groupId, points, pointsCap } =
    contribution;
  return {
    title: formatLocatedTitle(distanceM ? 'Walk' : 'Cleanup', {
      locationLabel,
      neighborhoodName: contribution.areaNames.neighborhood,
    }),
    subtitle: joinByline([
      getAuthorName(contribution),
      formatRelativeTime(contribution.loggedAt),
      formatAreas(contribution),
    ]),
    position: { lat, lng },
    bags,
    pounds,
    distanceM,
    isReportCleanup: contribution.reportId !== null,
    photos: contribution.photoUrls,
    note: contribution.note ?? '',
    groupId,
    points,
    pointsCap,
  };
}

export function summarizeQueueItem(
  item: ContributionItem,
  pointsToday: PointsById,
): CleanupSummary {
  const isReportCleanup = item.reportId !== undefined;
  const pointsEarnedToday = sumOtherPoints(pointsToday, item.id);
  const { points, cap } = previewPoints({ ...item, isReportCleanup, pointsEarnedToday });
  return {
    ...item,
    isReportCleanup,
    title: item.route ? 'Your walk' : 'Your cleanup',
    subtitle: formatRelativeTime(item.savedAt),
    points,
    pointsCap: cap,
  };
}
