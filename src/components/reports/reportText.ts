import type { ReportRead, ReportSize, ReportSummary } from '../../api/generated/endpoints';
import { formatLocatedTitle } from '../../utils/formatLocatedTitle';
import { formatRelativeTime } from '../../utils/formatTime';

export const CLAIM_DURATION_HOURS = 48;

export const PILE_LABELS: Record<ReportSize, string> = {
  small: 'Small pile',
  medium: 'Medium pile',
  large: 'Large pile',
};

export function formatReportTitle({ size, locationLabel, areaNames }: ReportSummary): string {
  return formatLocatedTitle(PILE_LABELS[size], {
    locationLabel,
    neighborhoodName: areaNames.neighborhood,
  });
}

export function formatReportByline({ createdAt, isMine, reporter }: ReportRead): string {
  const time = formatRelativeTime(createdAt).replace(/^(Just|Yesterday)/, (word) =>
    word.toLowerCase(),
  );
  return `Reported ${time} by ${isMine ? 'you' : (reporter?.displayName ?? 'a neighbor')}`;
}

/** Returns "47 h 12 min left" or "12 min left". */
export function formatTimeLeft(expiresAt: string, now: number): string {
  const minuteCount = Math.min(
    Math.ceil((Date.parse(expiresAt) - now) / 60_000),
    CLAIM_DURATION_HOURS * 60,
  );
  if (minuteCount <= 0) return "Time's up";
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`, 'left']
    .filter(Boolean)
    .join(' ');
}
