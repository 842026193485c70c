import { expect } from '@playwright/test';

import { API_URL } from './support/addresses';
import { listCleanups, openLogFromMap, saveBags } from './support/cleanups';
import { test, updateControls } from './support/fixtures';
import { takePhoto, tapButton } from './support/userActions';

const ONE_CLEANUP_WITH_PHOTO = [{ points: 30, photoUrls: [expect.any(String)] }];

test('acceptance 8: a cleanup with a photo saved offline is pending, and uploads once after a restart', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account });
  await openLogFromMap(page);
  await updateControls(page, { isOnline: false });
  const uploadPaths: string[] = [];
  page.on('requestfinished', (request) => {
    const { pathname } = new URL(request.url());
    if (request.method() === 'POST' && /^\/(media|contributions)$/.test(pathname))
      uploadPaths.push(pathname);
  });

  await takePhoto(page);
  await saveBags(page, 3);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await page.reload();
  await tapButton(page, "You're offline. 1 cleanup will send later.");
  await updateControls(page, { isOnline: true });

  await expect(page.getByText('Everything is sent')).toBeVisible();
  expect(uploadPaths).toEqual(['/media', '/contributions']);
  expect(await listCleanups(account)).toMatchObject(ONE_CLEANUP_WITH_PHOTO);
});

test('a lost response leads to one cleanup, one photo and 30 points', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });
  await page.route(
    `${API_URL}/contributions`,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await takePhoto(page);
  await saveBags(page, 3);

  await expect(page.getByRole('button', { name: 'Delete cleanup' })).toBeVisible();
  expect(await listCleanups(account)).toMatchObject(ONE_CLEANUP_WITH_PHOTO);
  expect(await account.callApi('GET /me')).toMatchObject({ points: 30 });
});

test('a draft with a photo can be saved after the app is killed', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });
  await page.getByLabel('Number of bags').fill('3');
  await takePhoto(page);

  await page.reload();
  await tapButton(page, 'Save · +30 points');

  await expect.poll(() => listCleanups(account)).toMatchObject(ONE_CLEANUP_WITH_PHOTO);
});
