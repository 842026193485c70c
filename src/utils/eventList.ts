import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { isWeekend } from 'date-fns/isWeekend';
import { parseISO } from 'date-fns/parseISO';

import type { EventList, EventSummary } from '../api/generated/endpoints';
import type { LatLng } from '../platform/mapTypes';
import { getDistanceMeters } from './distance';
import { type EventPhase, getEventPhase, getWallClockDate, isCheckInOpen } from './eventTime';
import { hasResponded } from './rsvp';

export type EventFilter = 'all' | 'weekend' | 'groups' | 'going';

/** A live event further away than this is listed by its distance, like an upcoming one. */
const MAX_LIVE_DISTANCE_M = 5000;

export interface EventListItem {
  event: EventSummary;
  phase: EventPhase;
  distanceM: number | null;
}

interface EventListOptions {
  filter: EventFilter;
  query: string;
  position: LatLng | null;
  now: number;
}

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

function matchesQuery(event: EventSummary, queryWords: string[]): boolean {
  if (queryWords.length === 0) return true;
  const text = foldText([event.title, event.groupName, event.locationLabel].join(' '));
  return queryWords.every((word) => text.includes(word));
}

function matchesFilter(event: EventSummary, filter: EventFilter, today: string): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'weekend': {
      const date = parseISO(getWallClockDate(event.startsAt));
      return isWeekend(date) && isSameISOWeek(date, parseISO(today));
    }
    case 'groups':
      return event.isMember;
    case 'going':
      return hasResponded(event);
  }
}

/** Returns 0 unless check-in is open, and more the likelier the user is to be there. */
function getLivePriority({ event, phase, distanceM }: EventListItem): number {
  if (!isCheckInOpen(phase)) return 0;
  if (event.isCheckedIn) return 4;
  if (hasResponded(event)) return 3;
  if (event.isMember) return 2;
  return (distanceM ?? 0) <= MAX_LIVE_DISTANCE_M ? 1 : 0;
}

/** The user's own plans are an agenda, so only the discovery filters sort by distance. */
export function isSortedByDistance(filter: EventFilter, position: LatLng | null): boolean {
  return position !== null && (filter === 'all' || filter === 'weekend');
}

/** Returns the live event to feature, and the other events in display order. */
export function arrangeEvents(
  list: EventList,
  { filter, query, position, now }: EventListOptions,
): { featuredItem: EventListItem | null; items: EventListItem[] } {
  const queryWords = foldText(query).split(/\s+/).filter(Boolean);
  const sortsByDistance = isSortedByDistance(filter, position);
  // Ties keep the API's order, which is by date.
  const items = list.items
    .filter((event) => matchesFilter(event, filter, list.today) && matchesQuery(event, queryWords))
    .map((event) => ({
      event,
      phase: getEventPhase(event, now),
      distanceM: position && getDistanceMeters(position, event),
    }))
    .filter(({ phase }) => phase !== 'ended')
    .sort(
      (first, second) =>
        getLivePriority(second) - getLivePriority(first) ||
        (sortsByDistance ? (first.distanceM ?? 0) - (second.distanceM ?? 0) : 0),
    );

  const [firstItem, ...otherItems] = items;
  return firstItem && getLivePriority(firstItem) > 0 && queryWords.length === 0
    ? { featuredItem: firstItem, items: otherItems }
    : { featuredItem: null, items };
}
