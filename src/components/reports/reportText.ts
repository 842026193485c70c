import type { ReportRead, ReportSize, ReportSummary } from '../../api/generated/endpoints';
import { formatRelativeTime } from '../../utils/formatTime';

export const CLAIM_DURATION_HOURS = 48;

export const PILE_LABELS: Record<ReportSize, string> = {
  small: 'Small pile',
  medium: 'Medium pile',
  large: 'Large pile',
};

/** Of an intersection, the title names only the first street. */
export function formatReportTitle({ size, locationLabel, areaNames }: ReportSummary): string {
  const [streetName, crossStreetName] = locationLabel?.split(' & ') ?? [];
  if (crossStreetName) return `${PILE_LABELS[size]} on ${streetName}`;
  if (locationLabel) return `${PILE_LABELS[size]} at ${locationLabel}`;
  return areaNames.neighborhood
    ? `${PILE_LABELS[size]} in ${areaNames.neighborhood}`
    : PILE_LABELS[size];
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
