import { fireEvent, screen } from '@testing-library/react-native';

import type { EnvironmentOptions } from '../../../test/environment';
import { buildLiveEvent } from '../../../test/factories/events';
import { buildUser } from '../../../test/factories/users';
import { createFakePlatform } from '../../../test/fakes/createFakePlatform';
import { renderComponent } from '../../../test/renderScreen';
import { CheckInSheet } from './CheckInSheet';

const CHECK_IN_ROUTE = 'POST /events/:id/checkin';
/** The event is 1 km north of the fake device. */
const event = buildLiveEvent({ lat: 40.6817 });

function renderSheet(options?: EnvironmentOptions) {
  return renderComponent(<CheckInSheet visible event={event} onClose={jest.fn()} />, options);
}

function pressLocationButton() {
  fireEvent.press(screen.getByRole('button', { name: 'Use my location' }));
}

function submitCode(code: string) {
  fireEvent.changeText(screen.getByLabelText('Join code'), code);
  fireEvent.press(screen.getByRole('button', { name: 'Check in with code' }));
}

it('checks in with the position and its accuracy', async () => {
  const { api } = await renderSheet();
  api.on(CHECK_IN_ROUTE, { ...event, isCheckedIn: true });

  pressLocationButton();

  await screen.findByText("You're checked in");
  expect(api.getRequests(CHECK_IN_ROUTE)[0]?.body).toEqual({
    method: 'gps',
    lat: 40.6727,
    lng: -73.9833,
    accuracyM: 8,
  });
});

it('checks in with a code typed in lower case with a hyphen', async () => {
  const { api } = await renderSheet();
  api.on(CHECK_IN_ROUTE, { ...event, isCheckedIn: true });

  submitCode('k7m-4qx');

  await screen.findByText("You're checked in");
  expect(api.getRequests(CHECK_IN_ROUTE)[0]?.body).toEqual({ method: 'code', code: 'K7M4QX' });
});

it.each([
  ['check_in_too_far', /^You're 0.6 mi from the meeting point/],
  ['check_in_poor_accuracy', /^Your location isn't precise enough/],
  ['check_in_too_early', /^It's too early/],
  ['event_ended', /^This event has ended/],
  ['already_checked_in', /^You're already checked in/],
])('explains the GPS refusal %s', async (code, expectedMessage) => {
  const { api } = await renderSheet();
  api.onError(CHECK_IN_ROUTE, 409, code);

  pressLocationButton();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['check_in_code_incorrect', /^That code isn't right/],
  ['check_in_code_locked', /^Too many tries/],
])('explains the code refusal %s', async (code, expectedMessage) => {
  const { api } = await renderSheet();
  api.onError(CHECK_IN_ROUTE, 422, code);

  submitCode('AAAAAA');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it('suggests the code when there is no GPS fix', async () => {
  const { platform } = await renderSheet();
  platform.location.getCurrentFix.mockRejectedValue(new Error('timeout'));

  pressLocationButton();

  expect(await screen.findByText(/^We can't find your location/)).toBeOnTheScreen();
});

it('offers only the code when location sharing is off', async () => {
  await renderSheet({ user: buildUser({ locationShare: 'off' }) });

  expect(screen.getByText(/^Your location sharing is off/)).toBeOnTheScreen();
  expect(screen.queryByText('Use my location')).toBeNull();
});

it('offers only the code when the location permission is denied', async () => {
  const platform = createFakePlatform();
  platform.permissions.setStatus('location', 'blocked');
  await renderSheet({ platform });

  expect(await screen.findByText(/^Location access is off/)).toBeOnTheScreen();
  expect(screen.queryByText('Use my location')).toBeNull();
});
