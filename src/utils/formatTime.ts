import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount } from './formatNumber';

/** Formats a past `timestamp`. A future one, caused by clock skew, is "Just now". */
export function formatRelativeTime(
  timestamp: string | number | Date,
  now: number | Date = Date.now(),
): string {
  const minuteCount = differenceInMinutes(now, timestamp);
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${formatCount(Math.floor(minuteCount / 60), 'hour')} ago`;

  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 1) return 'Yesterday';
  if (dayCount < 7) return `${dayCount} days ago`;
  return format(timestamp, isSameYear(now, timestamp) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats `timestamp` in the device's time zone: "Jan 4, 3:05 PM". */
export function formatDateTime(timestamp: string): string {
  return format(timestamp, 'MMM d, h:mm a');
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Formats elapsed or remaining time: "0:05", "18:42", "1:02:03". */
export function formatTimer(durationSeconds: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationSeconds));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
