/**
 * The API writes an event's datetimes with the campaign's offset, so their leading characters are
 * the campaign's wall clock. Display reads those characters and ignores the device's time zone.
 */
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import type { EventSummary } from '../api/generated/endpoints';

const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const CHECK_IN_LEAD_MINUTES = 30;
export const ROSTER_GRACE_HOURS = 24;

type EventTimes = Pick<EventSummary, 'startsAt' | 'endsAt'>;
type EventSchedule = EventTimes & Pick<EventSummary, 'status'>;

/** `starting` is the part of the check-in window before the start. */
export type EventPhase = 'upcoming' | 'starting' | 'live' | 'ended' | 'cancelled';

/** Follows the clock, so that a cached event is right without a request. */
export function getEventPhase(event: EventSchedule, now: number): EventPhase {
  if (event.status === 'cancelled' || event.status === 'ended') return event.status;
  if (now > Date.parse(event.endsAt)) return 'ended';
  const msUntilStart = Date.parse(event.startsAt) - now;
  if (event.status === 'live' || msUntilStart <= 0) return 'live';
  return msUntilStart <= CHECK_IN_LEAD_MINUTES * MINUTE_MS ? 'starting' : 'upcoming';
}

export function isCheckInOpen(phase: EventPhase): boolean {
  return phase === 'starting' || phase === 'live';
}

export function isFinished(phase: EventPhase): boolean {
  return phase === 'ended' || phase === 'cancelled';
}

export function isRosterOpen(event: EventSchedule, now: number): boolean {
  const phase = getEventPhase(event, now);
  if (phase !== 'ended') return isCheckInOpen(phase);
  return now <= Date.parse(event.endsAt) + ROSTER_GRACE_HOURS * HOUR_MS;
}

export function getDurationHours({ startsAt, endsAt }: EventTimes): number {
  return (Date.parse(endsAt) - Date.parse(startsAt)) / HOUR_MS;
}

/** Returns `yyyy-MM-dd`. */
export function getWallClockDate(datetime: string): string {
  return datetime.slice(0, 10);
}

/** Returns `HH:mm`. */
export function getWallClockTime(datetime: string): string {
  return datetime.slice(11, 16);
}

export function serializeDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** `date` is `yyyy-MM-dd` or a datetime; `pattern` is a date-fns pattern. */
export function formatWallClockDate(date: string, pattern = 'EEE, MMM d'): string {
  return format(parseISO(getWallClockDate(date)), pattern);
}

/** Formats `HH:mm` as "9:30 AM", on a date without a daylight saving transition. */
export function formatClockTime(time: string): string {
  return format(parseISO(`2001-01-01T${time}`), 'h:mm a');
}

export function formatTimeOfDay(datetime: string): string {
  return formatClockTime(getWallClockTime(datetime));
}

/** Returns "Saturday, January 9", followed by the year unless it is the year of `now`. */
export function formatLongDate(date: string, now: number): string {
  const isCurrentYear = date.startsWith(format(now, 'yyyy'));
  return formatWallClockDate(date, isCurrentYear ? 'EEEE, MMMM d' : 'EEEE, MMMM d, yyyy');
}

/** Returns "Sat, Jan 9 · 10:00 AM". */
export function formatEventStart({ startsAt }: Pick<EventTimes, 'startsAt'>): string {
  return `${formatWallClockDate(startsAt)} · ${formatTimeOfDay(startsAt)}`;
}

export function formatTimeRange({ startsAt, endsAt }: EventTimes): string {
  return `${formatTimeOfDay(startsAt)} – ${formatTimeOfDay(endsAt)}`;
}
