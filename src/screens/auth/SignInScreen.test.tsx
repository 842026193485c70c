import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildUser } from '../../../test/factories/users';
import { createFakeApi } from '../../../test/fakes/createFakeApi';
import { renderApp } from '../../../test/renderApp';
import { enterText, pressButton } from '../../../test/userActions';

async function renderSignIn(api = createFakeApi()) {
  api.on('POST /auth/request');
  return renderApp({ api, user: null });
}

async function openCodeScreen() {
  const result = await renderSignIn();
  await enterText('Email address', 'ada@example.org');
  await pressButton('Send my code');
  await screen.findByText('Check your email');
  return result;
}

test('a pasted code signs in without a further tap and stores the token', async () => {
  const { api, platform } = await openCodeScreen();
  api.on('POST /auth/verify', { token: 'issued-token', user: buildUser() });

  await enterText('6-digit code', '481 902');

  await screen.findByRole('tab', { name: 'Map' });
  expect(api.getRequests('POST /auth/verify')).toMatchObject([{ body: { code: '481902' } }]);
  expect(await platform.tokenStorage.loadToken()).toBe('issued-token');
});

test('a phone number gets its code by text', async () => {
  await renderSignIn();

  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Phone' }));
  await enterText('Phone number', '(212) 555-0123');
  await pressButton('Send my code');

  expect(await screen.findByText('Check your texts')).toBeOnTheScreen();
});

test('a server without an SMS gateway offers e-mail only', async () => {
  const api = createFakeApi();
  api.on('GET /config', { smsEnabled: false, contactEmail: 'help@example.org', publicUrl: '' });
  await renderSignIn(api);

  // The contact address shows that the configuration has loaded.
  await pressButton(/community rules/);
  await screen.findByText('help@example.org');
  await pressButton('Back');

  expect(screen.getByLabelText('Email address')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
});

test('an address without @ is refused before any request', async () => {
  const { api } = await renderSignIn();

  await enterText('Email address', '2125550123');
  await pressButton('Send my code');

  expect(screen.getByText('Enter an email address like name@example.org.')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/request')).toEqual([]);
});

test('an unreachable server offers a retry', async () => {
  const { api } = await renderSignIn();
  api.onNetworkError('POST /auth/request');

  await enterText('Email address', 'ada@example.org');
  await pressButton('Send my code');

  expect(await screen.findByText(/^Can't reach Stoopsweep/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test.each([
  ['sign_in_code_incorrect', "That code isn't right. Check it and try again."],
  ['sign_in_code_expired', 'That code has expired. Send a new one.'],
  ['sign_in_code_locked', 'Too many wrong tries. Send a new code.'],
])('%s is explained and clears the code', async (errorCode, expected) => {
  const { api } = await openCodeScreen();
  api.onError('POST /auth/verify', 422, errorCode);

  await enterText('6-digit code', '481902');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('a new code cannot be requested right after the first', async () => {
  await openCodeScreen();

  expect(screen.getByRole('button', { name: /^Send a new code in/ })).toBeDisabled();
});

test('a locked code can be replaced at once', async () => {
  const { api } = await openCodeScreen();
  api.onError('POST /auth/verify', 429, 'sign_in_code_locked');
  await enterText('6-digit code', '481902');

  await pressButton('Send a new code');

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/request')).toHaveLength(2);
});

test('a storage failure after a correct code is shown instead of an endless spinner', async () => {
  const { api } = await openCodeScreen();
  api.on('POST /auth/verify', { token: 'issued-token', user: buildUser() });
  jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('SQLITE_IOERR'));

  await enterText('6-digit code', '481902');

  expect(await screen.findByText("Couldn't open your data on this phone")).toBeOnTheScreen();
});
