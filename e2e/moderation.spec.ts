import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { fetchSignInCode, uploadPhoto } from './support/api';
import { logCleanup } from './support/cleanups';
import { test } from './support/fixtures';
import { listPins } from './support/map';
import { tapButton } from './support/userActions';

test("blocking takes a user's pins off the map", async ({ createAccount, openDevice }) => {
  const { id } = await logCleanup(await createAccount('Ben'));
  const otherCleanup = await logCleanup(await createAccount('Cleo'), { lat: 40.6745 });
  const page = await openDevice({ account: await createAccount('Ada'), path: `/cleanups/${id}` });

  await tapButton(page, 'Flag or block');
  await tapButton(page, 'Block Ben');
  await tapButton(page, 'Block');

  await expect.poll(() => listPins(page, { id: otherCleanup.id })).toHaveLength(1);
  await expect.poll(() => listPins(page, { id })).toHaveLength(0);
});

test("unblocking brings a user's pins back", async ({ createAccount, openDevice }) => {
  const author = await createAccount('Ben');
  const { id } = await logCleanup(author);
  const account = await createAccount('Ada');
  await account.callApi(`PUT /me/blocks/${author.user.id}`);
  const page = await openDevice({ account, path: '/settings' });

  await tapButton(page, 'Blocked users');
  await tapButton(page, 'Unblock Ben');

  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await expect.poll(() => listPins(page, { id })).toHaveLength(1);
});

test('a photo is flagged from the viewer', async ({ createAccount, openDevice }) => {
  const author = await createAccount('Ben');
  const { id } = await logCleanup(author, { photoUrls: [await uploadPhoto(author)] });
  const page = await openDevice({ account: await createAccount('Ada'), path: `/cleanups/${id}` });

  await page.getByLabel('View photo 1 of 1').click();
  await tapButton(page, 'Flag this photo');
  await page.getByRole('radio', { name: "Invades someone's privacy" }).click();
  await tapButton(page, 'Send flag');

  await expect(page.getByText('Thanks for telling us')).toBeVisible();
});

test('an account is deleted on the public page, without the app', async ({
  createAccount,
  page,
}) => {
  const account = await createAccount('Ada');
  await page.goto(`${API_URL}/delete-account`);

  await page.getByLabel('you sign in with').fill(account.user.identifier.toUpperCase());
  await tapButton(page, 'Send my code');
  await expect(page.getByRole('heading', { name: "Confirm it's you" })).toBeVisible();
  await page.getByLabel('6-digit code').fill(await fetchSignInCode(account.user.identifier));
  await tapButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'Your account is deleted' })).toBeVisible();
  await expect(account.callApi('GET /me')).rejects.toThrow('returned 401');
});
