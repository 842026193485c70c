import type { EventRead, EventSummary, RsvpStatus } from '../api/generated/endpoints';

export const MAX_GUEST_COUNT = 5;

export type RsvpChange = { kind: 'save'; guestCount: number } | { kind: 'cancel' };

export function hasResponded({ rsvpStatus }: Pick<EventSummary, 'rsvpStatus'>): boolean {
  return rsvpStatus === 'going' || rsvpStatus === 'waitlisted';
}

/** Returns the largest guest count that the server accepts from this user. */
export function getMaxGuestCount(event: EventRead): number {
  if (event.capacity === null) return MAX_GUEST_COUNT;
  const isGoing = event.rsvpStatus === 'going';
  const limit = isGoing ? event.guestCount + (event.spotsLeft ?? 0) : event.capacity - 1;
  return Math.min(MAX_GUEST_COUNT, limit);
}

export function predictRsvpStatus(event: EventRead, change: RsvpChange): RsvpStatus {
  if (change.kind === 'cancel') return 'cancelled';
  if (event.rsvpStatus !== null && hasResponded(event)) return event.rsvpStatus;
  return 1 + change.guestCount <= (event.spotsLeft ?? Infinity) ? 'going' : 'waitlisted';
}

/** Returns `event` as the server is expected to return it after `change`. Idempotent. */
export function applyRsvpChange(event: EventRead, change: RsvpChange): EventRead {
  const rsvpStatus = predictRsvpStatus(event, change);
  const guestCount = change.kind === 'save' ? change.guestCount : 0;

  function getHeadcountDelta(status: RsvpStatus): number {
    const oldHeadcount = event.rsvpStatus === status ? 1 + event.guestCount : 0;
    const newHeadcount = rsvpStatus === status ? 1 + guestCount : 0;
    return newHeadcount - oldHeadcount;
  }

  const goingCount = event.goingCount + getHeadcountDelta('going');
  const waitlistCount = event.waitlistCount + getHeadcountDelta('waitlisted');
  const freeSpotCount = waitlistCount > 0 ? 0 : Math.max(0, (event.capacity ?? 0) - goingCount);
  const spotsLeft = event.capacity === null ? null : freeSpotCount;
  return { ...event, rsvpStatus, guestCount, goingCount, waitlistCount, spotsLeft };
}
