import { expect } from '@playwright/test';

import { logCleanup } from './support/activity';
import { API_URL } from './support/addresses';
import { fetchSignInCode, uploadPhoto } from './support/api';
import { clickButton } from './support/events';
import { test } from './support/fixtures';
import { listPins } from './support/map';

test("blocking takes a user's pins off the map, and unblocking brings them back", async ({
  createAccount,
  openDevice,
}) => {
  const { id } = await logCleanup(await createAccount('Ben'));
  const otherCleanup = await logCleanup(await createAccount('Cleo'), { lat: 40.6745 });
  const page = await openDevice({ account: await createAccount('Ada'), path: `/cleanups/${id}` });

  await clickButton(page, 'Flag or block');
  await clickButton(page, 'Block Ben');
  await clickButton(page, 'Block');
  await expect.poll(() => listPins(page, { id: otherCleanup.id })).toHaveLength(1);
  await expect.poll(() => listPins(page, { id })).toHaveLength(0);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await clickButton(page, 'Settings');
  await clickButton(page, 'Blocked users');
  await clickButton(page, 'Unblock Ben');
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect.poll(() => listPins(page, { id })).toHaveLength(1);
});

test('a photo is flagged from the viewer', async ({ createAccount, openDevice }) => {
  const author = await createAccount('Ben');
  const { id } = await logCleanup(author, { photoUrls: [await uploadPhoto(author)] });
  const page = await openDevice({ account: await createAccount('Ada'), path: `/cleanups/${id}` });

  await page.getByLabel('View photo 1 of 1').click();
  await clickButton(page, 'Flag this photo');
  await page.getByRole('radio', { name: "Invades someone's privacy" }).click();
  await clickButton(page, 'Send flag');

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});

test('an account is deleted on the public page, without the app', async ({
  createAccount,
  page,
}) => {
  const account = await createAccount('Ada');
  await page.goto(`${API_URL}/delete-account`);

  await page.getByLabel('you sign in with').fill(account.user.identifier.toUpperCase());
  await clickButton(page, 'Send my code');
  await expect(page.getByRole('heading', { name: "Confirm it's you" })).toBeVisible();
  await page.getByLabel('6-digit code').fill(await fetchSignInCode(account.user.identifier));
  await clickButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(account.callApi('GET /me')).rejects.toThrow('returned 401');
});
