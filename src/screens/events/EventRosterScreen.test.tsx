import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEndedEvent,
  buildEvent,
  buildLiveEvent,
  buildRosterEntry,
  EVENT_ID,
} from '../../../test/factories/events';
import { buildPage } from '../../../test/factories/pages';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';

const ROSTER_ROUTE = 'GET /events/:id/roster';
const CHECK_IN_PATH = '/events/:id/roster/:userId/checkin';
const checkedInEntry = buildRosterEntry({
  checkedInAt: '2027-01-09T10:07:00-05:00',
  checkInMethod: 'organizer',
});

async function renderRoster(event = buildLiveEvent(), entry = buildRosterEntry()) {
  const api = createFakeApi();
  api.on('GET /events/:id', event);
  api.on(ROSTER_ROUTE, buildPage([entry]));
  await renderScreen('EventRoster', { eventId: EVENT_ID }, { api });
  await screen.findByText('Ben Ortiz');
  return api;
}

it('checks an attendee in with one tap', async () => {
  const api = await renderRoster();
  api.on(`PUT ${CHECK_IN_PATH}`, () => api.on(ROSTER_ROUTE, buildPage([checkedInEntry])));

  fireEvent.press(screen.getByRole('button', { name: 'Check in Ben Ortiz' }));

  expect(await screen.findByText('10:07 AM by an organizer')).toBeOnTheScreen();
});

it('names the attendee whose check-in failed', async () => {
  const api = await renderRoster();
  api.onNetworkError(`PUT ${CHECK_IN_PATH}`);

  fireEvent.press(screen.getByRole('button', { name: 'Check in Ben Ortiz' }));

  expect(await screen.findByText("Couldn't check in Ben Ortiz")).toBeOnTheScreen();
});

it('undoes a check-in after confirmation', async () => {
  const api = await renderRoster(buildLiveEvent(), checkedInEntry);
  api.on(`DELETE ${CHECK_IN_PATH}`);

  fireEvent.press(screen.getByRole('button', { name: 'Undo check-in of Ben Ortiz' }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo check-in' }));

  await waitFor(() => expect(api.getRequests(`DELETE ${CHECK_IN_PATH}`)).toHaveLength(1));
});

it.each([
  ['before the window opens', buildEvent()],
  ['more than 24 hours after the end', buildEndedEvent()],
])('is read-only %s', async (_description, event) => {
  await renderRoster(event);

  expect(screen.queryByRole('button', { name: 'Check in Ben Ortiz' })).toBeNull();
});
