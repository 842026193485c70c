import { expect } from '@playwright/test';

import { generateEmail } from './support/api';
import { test } from './support/fixtures';
import { signInByEmail } from './support/signIn';
import { tapButton } from './support/userActions';

test('a new account picks a campaign and sees the first-pin prompt', async ({
  campaign,
  openDevice,
}) => {
  const page = await openDevice();

  await signInByEmail(page, generateEmail());
  await page.getByLabel('Your name').fill('Ada');
  await tapButton(page, `Join ${campaign.name}`);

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
