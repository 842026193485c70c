import { screen } from '@testing-library/react-native';

import { buildRedemption } from '../../../test/factories/rewards';
import { createFakeApi, type FakeApi } from '../../../test/fakes/createFakeApi';
import { renderScreen } from '../../../test/renderScreen';
import { enterText, pressButton } from '../../../test/userActions';

const LOOKUP_ROUTE = 'POST /staff/redemptions/lookup';
const USE_ROUTE = 'POST /staff/redemptions/:id/use';

let api: FakeApi;

beforeEach(() => {
  api = createFakeApi();
  api.on(LOOKUP_ROUTE, buildRedemption());
});

async function enterCode() {
  await renderScreen('StaffRedeem', undefined, { api });
  await enterText("Customer's code", '7kq4-m9xd');
}

test.each([
  ['used', 'Already used'],
  ['expired', 'Code expired'],
] as const)('a code with status %s cannot be marked as used', async (status, expectedTitle) => {
  api.on(LOOKUP_ROUTE, buildRedemption({ status }));

  await enterCode();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('Mark as used')).toBeNull();
});

test.each([
  ['redemption_code_unknown', 404, /^Unknown code/],
  ['redemption_lookup_locked', 429, /Wait a minute/],
])('the error %s keeps the typed code', async (code, status, expectedMessage) => {
  api.onError(LOOKUP_ROUTE, status, code);

  await enterCode();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("Customer's code")).toHaveDisplayValue('7KQ4M9XD');
});

test('a code that expires after the lookup is reported as expired', async () => {
  api.onError(USE_ROUTE, 409, 'redemption_expired');
  await enterCode();

  await pressButton('Mark as used');

  expect(await screen.findByText('Code expired')).toBeOnTheScreen();
});

test('a retry after a lost response repeats the request id', async () => {
  api.onNetworkError(USE_ROUTE);
  await enterCode();
  await pressButton('Mark as used');
  await screen.findByText(/Can't reach Stoopsweep/);

  api.on(USE_ROUTE, buildRedemption({ status: 'used' }));
  await pressButton('Mark as used');

  await screen.findByText('Marked as used');
  const [firstRequest, secondRequest] = api.getRequests(USE_ROUTE);
  expect(secondRequest!.body).toEqual(firstRequest!.body);
});

test('Next code empties the field after a code is used', async () => {
  api.on(USE_ROUTE, buildRedemption({ status: 'used' }));
  await enterCode();
  await pressButton('Mark as used');

  await pressButton('Next code');

  expect(screen.getByLabelText("Customer's code")).toHaveDisplayValue('');
});
