import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCampaign, CAMPAIGN_ID } from '../test/factories/campaigns';
import { buildUser } from '../test/factories/users';
import { createFakeApi } from '../test/fakes/createFakeApi';
import { createFakePlatform } from '../test/fakes/createFakePlatform';
import { renderApp } from '../test/renderApp';

test('a signed-out user sees only Sign in', async () => {
  await renderApp({ user: null });

  expect(screen.getByRole('button', { name: 'Send my code' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Map' })).toBeNull();
});

test('a new account chooses a name, joins a campaign and reaches the tabs', async () => {
  let user = buildUser({ displayName: null, activeCampaignId: null });
  const api = createFakeApi();
  api.on('GET /me', () => user);
  api.on('PATCH /me', () => (user = { ...user, displayName: 'Ada' }));
  api.on('POST /campaigns/:id/join', () => (user = { ...user, activeCampaignId: CAMPAIGN_ID }));
  await renderApp({ api, user, campaign: buildCampaign() });

  fireEvent.changeText(screen.getByLabelText('Your name'), ' Ada ');
  fireEvent.press(await screen.findByRole('button', { name: 'Join Clean NYC' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  expect(api.getRequests('PATCH /me')[0]?.body).toEqual({ displayName: 'Ada' });
});

test('the app starts without a connection on its stored account and campaign', async () => {
  const { api, platform, restartApp } = await renderApp();
  await screen.findByRole('tab', { name: 'Map' });
  api.onNetworkError('GET /.*');
  act(() => platform.connectivity.setOnline(false));

  await restartApp();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test('a token without a stored user starts a session from the API', async () => {
  const platform = createFakePlatform();
  await platform.tokenStorage.saveToken('token-without-user');

  await renderApp({ platform, user: null });

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
});

test.each([
  ['unauthorized', /^You were signed out/],
  ['account_deleted', /^Your account was deleted/],
])('a 401 with the code %s signs the user out and says why', async (code, expectedText) => {
  const api = createFakeApi();
  api.onError('GET /me', 401, code);

  const { platform } = await renderApp({ api });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(await platform.tokenStorage.loadToken()).toBeNull();
});
