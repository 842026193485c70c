import { randomUUID } from 'node:crypto';

import type { EventCreate, EventRead } from '../../src/api/generated/endpoints';
import { callApi, type Account } from './api';
import { PARK_SLOPE } from './positions';

const HOUR_MS = 3_600_000;

/** Returns the date and the time on New York's wall clock. The Swedish locale formats as ISO 8601. */
function getWallClock(hoursFromNow: number): { date: string; time: string } {
  const instant = new Date(Date.now() + hoursFromNow * HOUR_MS);
  const text = instant.toLocaleString('sv-SE', { timeZone: 'America/New_York' });
  return { date: text.slice(0, 10), time: text.slice(11, 16) };
}

/** Creates a three-hour event. By default it is live. */
export function createEvent(
  organizer: Account,
  {
    startsInHours = -1,
    ...fields
  }: Partial<EventCreate> & { groupId: string; startsInHours?: number },
): Promise<EventRead> {
  const start = getWallClock(startsInHours);
  return organizer.callApi<EventRead>('POST /events', {
    id: randomUUID(),
    title: 'Washington Park sweep',
    ...PARK_SLOPE,
    startDate: start.date,
    startTime: start.time,
    endTime: getWallClock(startsInHours + 3).time,
    ...fields,
  });
}

export function checkInByCode(account: Account, event: EventRead): Promise<void> {
  return account.callApi(`POST /events/${event.id}/checkin`, {
    method: 'code',
    code: event.joinCode,
  });
}

export function endEvent(event: EventRead): Promise<void> {
  return callApi(`POST /dev/events/${event.id}/end`);
}
