import type { EventList, EventRead, RosterEntry } from '../../src/api/generated/endpoints';
import { buildCampaign } from './campaigns';
import { buildId } from './ids';

export const EVENT_ID = buildId(600);

/** Returns an event that is also a valid `EventSummary`. It starts on a Saturday far in the future. */
export function buildEvent(overrides: Partial<EventRead> = {}): EventRead {
  return {
    id: EVENT_ID,
    campaignId: buildCampaign().id,
    creatorId: buildId(601),
    groupId: buildId(602),
    groupName: '3rd Street Block Club',
    groupType: 'block',
    groupMemberCount: 42,
    title: 'Washington Park sweep',
    description: 'We bring bags and gloves.',
    lat: 40.6727,
    lng: -73.9833,
    locationLabel: '5th Ave & 3rd St',
    meetingPoint: '',
    neighborhoodName: 'Park Slope',
    radiusM: 150,
    startsAt: '2099-01-10T10:00:00-05:00',
    endsAt: '2099-01-10T12:00:00-05:00',
    status: 'scheduled',
    seriesId: null,
    repeatRule: null,
    laterDateCount: 0,
    capacity: null,
    spotsLeft: null,
    goingCount: 18,
    waitlistCount: 0,
    attendeeCount: 0,
    goingPreview: [],
    rsvpStatus: null,
    guestCount: 0,
    waitlistPosition: null,
    isCheckedIn: false,
    checkInMethod: null,
    isMember: false,
    isMembersOnly: false,
    isOrganizer: false,
    joinCode: null,
    ...overrides,
  };
}

export function buildLiveEvent(overrides: Partial<EventRead> = {}): EventRead {
  const hourMs = 3_600_000;
  return buildEvent({
    status: 'live',
    startsAt: new Date(Date.now() - hourMs).toISOString(),
    endsAt: new Date(Date.now() + hourMs).toISOString(),
    ...overrides,
  });
}

export function buildEndedEvent(overrides: Partial<EventRead> = {}): EventRead {
  return buildEvent({
    status: 'ended',
    startsAt: '2020-01-11T10:00:00-05:00',
    endsAt: '2020-01-11T12:00:00-05:00',
    ...overrides,
  });
}

/** Gives the events distinct ids. The first keeps `EVENT_ID`. */
export function buildEventList(events: EventRead[], today = '2099-01-07'): EventList {
  const items = events.map((event, index) =>
    index === 0 ? event : { ...event, id: buildId(610 + index) },
  );
  return { items, nextCursor: null, today };
}

export function buildRosterEntry(overrides: Partial<RosterEntry> = {}): RosterEntry {
  return {
    user: { id: buildId(603), displayName: 'Ben Ortiz', avatarUrl: null },
    rsvpStatus: 'going',
    guestCount: 0,
    checkedInAt: null,
    checkInMethod: null,
    ...overrides,
  };
}
