import {
  buildEndedEvent,
  buildEvent,
  buildEventList,
  buildLiveEvent,
} from '../../test/factories/events';
import type { EventRead } from '../api/generated/endpoints';
import { arrangeEvents } from './eventList';

type Options = Partial<Parameters<typeof arrangeEvents>[1]> & { today?: string };

const POSITION = { lat: 40.6727, lng: -73.9833 };

function arrangeTitles(events: EventRead[], { today, ...options }: Options = {}) {
  const { featuredItem, items } = arrangeEvents(buildEventList(events, today), {
    filter: 'all',
    query: '',
    position: POSITION,
    now: Date.now(),
    ...options,
  });
  return { featured: featuredItem?.event.title, rows: items.map(({ event }) => event.title) };
}

const farThenNear = [
  buildEvent({ title: 'Far', lat: 40.7, rsvpStatus: 'waitlisted' }),
  buildEvent({ title: 'Near', rsvpStatus: 'going', isMember: true }),
];

it('sorts by distance', () => {
  expect(arrangeTitles(farThenNear).rows).toEqual(['Near', 'Far']);
});

it('keeps the date order without a position', () => {
  expect(arrangeTitles(farThenNear, { position: null }).rows).toEqual(['Far', 'Near']);
});

it('lists RSVPs and waitlist entries by date under Going', () => {
  const events = [...farThenNear, buildEvent({ rsvpStatus: 'cancelled' })];

  expect(arrangeTitles(events, { filter: 'going' }).rows).toEqual(['Far', 'Near']);
});

it("lists only the events of the user's groups under My groups", () => {
  expect(arrangeTitles(farThenNear, { filter: 'groups' }).rows).toEqual(['Near']);
});

it.each([
  ['Monday', '2099-01-05'],
  ['Sunday', '2099-01-11'],
])('on a %s, this weekend is the one that ends the week', (_weekday, today) => {
  const events = ['09', '10', '11', '17'].map((day) =>
    buildEvent({ title: day, startsAt: `2099-01-${day}T23:00:00-05:00` }),
  );

  expect(arrangeTitles(events, { filter: 'weekend', today }).rows).toEqual(['10', '11']);
});

it('features the live event that the user is going to over a nearer one', () => {
  const events = [
    buildLiveEvent({ title: 'Near' }),
    buildLiveEvent({ title: 'Going', lat: 40.8, rsvpStatus: 'going' }),
  ];

  expect(arrangeTitles(events)).toEqual({ featured: 'Going', rows: ['Near'] });
});

it('lists an unrelated live event across the city by its distance', () => {
  const events = [buildLiveEvent({ title: 'Far', lat: 40.85 }), buildEvent({ title: 'Near' })];

  expect(arrangeTitles(events)).toEqual({ featured: undefined, rows: ['Near', 'Far'] });
});

it('omits an event that ended since the list was loaded', () => {
  expect(arrangeTitles([buildEndedEvent({ status: 'live' })])).toEqual({
    featured: undefined,
    rows: [],
  });
});

it('searches title, host and location regardless of case, accents and apostrophes', () => {
  const events = [buildEvent({ title: 'St. Mark’s Café corner' }), buildEvent()];

  expect(arrangeTitles(events, { query: " CAFE mark's block 5th " }).rows).toEqual([
    'St. Mark’s Café corner',
  ]);
});
