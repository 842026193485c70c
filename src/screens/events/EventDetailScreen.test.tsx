import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildEndedEvent, buildEvent, EVENT_ID } from '../../../test/factories/events';
import { createFakeApi, type FakeApi, FakeResponse } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import type { EventRead } from '../../api/generated/endpoints';

const RSVP_ROUTE = 'POST /events/:id/rsvp';
const CANCEL_RSVP_ROUTE = 'DELETE /events/:id/rsvp';
const FULL_EVENT_FIELDS = { capacity: 18, spotsLeft: 0 };

async function renderEvent(event: EventRead) {
  const api = createFakeApi();
  api.on('GET /events/:id', event);
  const environment = await renderScreen('EventDetail', { eventId: EVENT_ID }, { api });
  await screen.findByRole('heading', { name: event.title });
  return environment;
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

/** Holds the route's response until the returned function is called. */
function deferResponse(api: FakeApi, route: string) {
  let resolveResponse: (response: unknown) => void;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  api.on(route, () => response);
  return (body: unknown) => act(async () => resolveResponse(body));
}

it('shows an RSVP before the server answers, and rolls it back on refusal', async () => {
  const { api } = await renderEvent(buildEvent());
  const sendResponse = deferResponse(api, RSVP_ROUTE);

  pressButton('RSVP');
  expect(screen.getByText('19 going')).toBeOnTheScreen();
  await sendResponse(new FakeResponse(409, { code: 'event_cancelled', message: 'Cancelled' }));

  expect(await screen.findByText('This event was cancelled.')).toBeOnTheScreen();
  expect(screen.getByText('18 going')).toBeOnTheScreen();
});

it('sends a quick cancellation only after the RSVP is answered', async () => {
  const { api } = await renderEvent(buildEvent());
  const sendResponse = deferResponse(api, RSVP_ROUTE);
  api.on(CANCEL_RSVP_ROUTE, buildEvent());

  pressButton('RSVP');
  pressButton("Can't go");
  await waitFor(() => expect(api.getRequests(RSVP_ROUTE)).toHaveLength(1));
  expect(api.getRequests(CANCEL_RSVP_ROUTE)).toHaveLength(0);
  await sendResponse(buildEvent({ rsvpStatus: 'going' }));

  await waitFor(() => expect(api.getRequests(CANCEL_RSVP_ROUTE)).toHaveLength(1));
});

it('responds with guests', async () => {
  const { api } = await renderEvent(buildEvent());

  pressButton('Guests');
  pressButton('More guests');
  pressButton('More guests');
  pressButton('RSVP for 3');

  await waitFor(() => expect(api.getRequests(RSVP_ROUTE)[0]?.body).toEqual({ guestCount: 2 }));
});

it('says so when the last spot went to someone else', async () => {
  const { api } = await renderEvent(buildEvent({ capacity: 19, spotsLeft: 1 }));
  api.on(RSVP_ROUTE, buildEvent({ ...FULL_EVENT_FIELDS, rsvpStatus: 'waitlisted' }));

  pressButton('RSVP');

  expect(await screen.findByText('This event just filled up')).toBeOnTheScreen();
});

it('shows the waitlist position', async () => {
  await renderEvent(
    buildEvent({ ...FULL_EVENT_FIELDS, rsvpStatus: 'waitlisted', waitlistPosition: 2 }),
  );

  expect(screen.getByText("You're number 2 in line")).toBeOnTheScreen();
});

it('asks before giving up a spot at a full event', async () => {
  await renderEvent(buildEvent({ ...FULL_EVENT_FIELDS, rsvpStatus: 'going' }));

  pressButton("Can't go");

  expect(screen.getByText('Give up your spot?')).toBeOnTheScreen();
});

it('asks before leaving the waitlist', async () => {
  await renderEvent(buildEvent({ ...FULL_EVENT_FIELDS, rsvpStatus: 'waitlisted' }));

  pressButton('Leave the waitlist');

  expect(screen.getByText('Leave the waitlist?')).toBeOnTheScreen();
});

it.each([
  ['an attendee', { rsvpStatus: 'going' }],
  ['an organizer', { isOrganizer: true }],
] as const)('lets %s invite people before check-in opens', async (_role, eventFields) => {
  const { platform } = await renderEvent(buildEvent(eventFields));

  pressButton('Invite people');

  expect(platform.sharing.shareText).toHaveBeenCalledWith(
    expect.objectContaining({ url: expect.stringContaining(`/share/events/${EVENT_ID}`) }),
  );
});

it('shares the calendar file', async () => {
  const { api, platform } = await renderEvent(buildEvent());
  api.on('GET /events/:id/calendar.ics', 'BEGIN:VCALENDAR');

  pressButton('Add to calendar');

  await waitFor(() =>
    expect(platform.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'cleanup-2099-01-10.ics',
      mimeType: 'text/calendar',
      content: 'BEGIN:VCALENDAR',
    }),
  );
});

it('offers no RSVP for a cancelled event', async () => {
  await renderEvent(buildEvent({ status: 'cancelled' }));

  expect(screen.getByText('The organizer cancelled this event.')).toBeOnTheScreen();
  expect(screen.queryByText('RSVP')).toBeNull();
});

it('opens the recap of an ended event', async () => {
  const { getCurrentRoute } = await renderEvent(buildEndedEvent());

  pressButton('See the recap');

  expect(getCurrentRoute().name).toBe('EventRecap');
});

it('hides the organizer tools from a participant', async () => {
  await renderEvent(buildEvent());

  expect(screen.queryAllByText(/^(Join code|Roster|Edit|Cancel event)$/)).toEqual([]);
});

it('lets an organizer cancel all later dates', async () => {
  const { api } = await renderEvent(buildEvent({ isOrganizer: true, laterDateCount: 3 }));
  api.on('POST /events/:id/cancel', buildEvent({ status: 'cancelled' }));

  pressButton('Cancel event');
  fireEvent.press(screen.getByRole('radio', { name: /^This and all later dates/ }));
  pressButton('Cancel 4 events');

  await screen.findByText('Events cancelled');
  expect(api.getRequests('POST /events/:id/cancel')[0]?.body).toEqual({ scope: 'following' });
});

it.each([
  [403, 'membership_required', 'This event is for group members'],
  [404, 'not_found', "This event isn't available"],
  [500, 'internal_error', "Couldn't load this event"],
])('explains a %i response', async (status, code, expectedTitle) => {
  const api = createFakeApi();
  api.onError('GET /events/:id', status, code);

  await renderScreen('EventDetail', { eventId: EVENT_ID }, { api });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
