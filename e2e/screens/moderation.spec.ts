import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { generateEmail, uploadPhoto } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { logCleanup } from '../support/cleanups';
import { test } from '../support/fixtures';
import { tapButton } from '../support/userActions';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Villanueva';

test('flag and block sheets', async ({ createAccount, openDevice }) => {
  const author = await createAccount(LONG_NAME);
  const { id } = await logCleanup(author, { bags: 50, photoUrls: [await uploadPhoto(author)] });
  const page = await openDevice({ account: await createAccount('Ada'), path: `/cleanups/${id}` });

  await page.getByLabel('View photo 1 of 1').click();
  await captureScreen(page, 'moderation-photo');
  await tapButton(page, 'Close');

  await tapButton(page, 'Flag or block');
  await captureScreen(page, 'moderation-menu');

  await tapButton(page, 'Flag this cleanup');
  await captureScreen(page, 'moderation-flag-reasons');

  await page.getByRole('radio', { name: "Invades someone's privacy" }).click();
  await page.getByLabel('Details (optional)').fill('The photo shows my front door.');
  await page.route(`${API_URL}/flags`, (route) => route.abort(), { times: 1 });
  await tapButton(page, 'Send flag');
  await expect(page.getByText(/^Can't reach Stoopsweep/)).toBeVisible();
  await captureScreen(page, 'moderation-flag-error');

  await tapButton(page, 'Send flag');
  await expect(page.getByText('Thanks for telling us')).toBeVisible();
  await captureScreen(page, 'moderation-flag-sent');

  await tapButton(page, `Block ${LONG_NAME}`);
  await captureScreen(page, 'moderation-block');
});

test('flag sheet over the photo viewer', async ({ createAccount, openDevice }) => {
  const author = await createAccount('Ben');
  const { id } = await logCleanup(author, { bags: 2, photoUrls: [await uploadPhoto(author)] });
  const page = await openDevice({ account: await createAccount('Ada'), path: `/cleanups/${id}` });

  await page.getByLabel('View photo 1 of 1').click();
  await tapButton(page, 'Flag this photo');
  await captureScreen(page, 'moderation-photo-flag');
});

test('blocked users', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const blockedNames = ['Ben', LONG_NAME];
  for (const name of blockedNames) {
    await account.callApi(`PUT /me/blocks/${(await createAccount(name)).user.id}`);
  }
  const page = await openDevice({ account, path: '/blocked-users' });

  await expect(page.getByText(LONG_NAME)).toBeVisible();
  await captureScreen(page, 'moderation-blocked-users');

  for (const name of blockedNames) await tapButton(page, `Unblock ${name}`);
  await expect(page.getByText("You haven't blocked anyone")).toBeVisible();
  await expect(page.getByText(/^You unblocked/)).toBeHidden();
  await captureScreen(page, 'moderation-blocked-users-empty');
});

test('public deletion page', async ({ page }) => {
  await page.goto(`${API_URL}/delete-account`);
  await captureScreen(page, 'deletion-page');

  await page.getByLabel('you sign in with').fill(generateEmail());
  await tapButton(page, 'Send my code');
  await page.getByLabel('6-digit code').fill('12345');
  await tapButton(page, 'Delete my account');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'deletion-page-code');
});
