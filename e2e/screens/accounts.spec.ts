import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { fetchSignInCode, generateEmail, signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test, updateControls } from '../support/fixtures';
import { tapButton } from '../support/userActions';

test('sign in', async ({ openDevice }) => {
  const email = generateEmail();
  const page = await openDevice();
  await expect(page.getByRole('tab', { name: 'Phone' })).toBeVisible();
  await captureScreen(page, 'sign-in');

  await tapButton(page, /community rules/);
  await captureScreen(page, 'community-rules');
  await tapButton(page, 'Back');

  await updateControls(page, { isOnline: false });
  await page.getByLabel('Email address').fill(email);
  await tapButton(page, 'Send my code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await updateControls(page, { isOnline: true });
  await tapButton(page, 'Try again');
  await page.getByLabel('6-digit code').fill('481');
  await captureScreen(page, 'sign-in-code');

  const incorrectCode = (await fetchSignInCode(email)) === '000000' ? '000001' : '000000';
  await page.getByLabel('6-digit code').fill(incorrectCode);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
});

test('sign in after the account was deleted elsewhere', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  await account.callApi('DELETE /me');
  const page = await openDevice({ account });
  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await captureScreen(page, 'sign-in-account-deleted');
});

test('campaign picker on the first run', async ({ openDevice }) => {
  const account = await signInAccount(generateEmail());
  const page = await openDevice({ account, controls: { isOnline: false } });
  await expect(page.getByText("Couldn't load your account")).toBeVisible();
  await captureScreen(page, 'startup-error');

  await page.route(`${API_URL}/campaigns`, (route) => route.abort());
  await updateControls(page, { isOnline: true });
  await expect(page.getByText("Couldn't load campaigns")).toBeVisible();
  await captureScreen(page, 'campaign-picker-error');

  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await expect(page.getByRole('button', { name: 'Join Clean NYC' })).toBeVisible();
  await captureScreen(page, 'campaign-picker');
});

test('campaign picker for switching', async ({ openDevice }) => {
  const page = await openDevice({
    account: await signInAccount('volunteer@example.org'),
    controls: { permissions: { location: 'requestable' } },
  });
  await tapButton(page, /switch campaign$/);
  await expect(page.getByText('Joined')).toBeVisible();
  await captureScreen(page, 'campaign-picker-switch');
});

test('loading, empty and invalid campaign picker', async ({ openDevice }) => {
  const account = await signInAccount(generateEmail());
  const page = await openDevice({ account, controls: { isOnline: false } });
  await expect(page.getByText("Couldn't load your account")).toBeVisible();
  await page.route(`${API_URL}/campaigns`, () => undefined);
  await updateControls(page, { isOnline: true });
  await expect(page.getByLabel('Your name')).toBeVisible();
  await captureScreen(page, 'campaign-picker-loading');

  await page.route(`${API_URL}/campaigns`, (route) =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  );
  await page.reload();
  await expect(page.getByText('No campaigns are running')).toBeVisible();
  await captureScreen(page, 'campaign-picker-empty');

  await page.unrouteAll();
  await tapButton(page, 'Check again');
  await tapButton(page, 'Join Clean NYC');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'campaign-picker-name-missing');
});
