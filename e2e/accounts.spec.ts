import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { signInByEmail, signUp } from './support/signIn';

test('acceptance 1: a new account picks a campaign and sees the first-pin prompt', async ({
  campaign,
  openDevice,
}) => {
  const page = await openDevice();

  await signUp(page, campaign);

  await expect(page.getByText('No activity yet — drop the first pin')).toBeVisible();
});

test('a link that opens the app signed out is followed after sign-in', async ({
  createAccount,
  openDevice,
}) => {
  const { user } = await createAccount('Ada');
  const page = await openDevice({ path: '/log' });

  await signInByEmail(page, user.identifier);

  await expect(page.getByRole('heading', { name: 'Log a cleanup' })).toBeVisible();
});

test('a revoked token signs the device out', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account });
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await account.callApi('POST /auth/sign-out');

  await expect(page.getByText('You were signed out')).toBeVisible();
});
