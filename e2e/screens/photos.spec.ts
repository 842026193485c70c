import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test, updateControls } from '../support/fixtures';

test('photo field and viewer', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });

  for (const photoNumber of [1, 2, 3]) {
    await page.getByRole('button', { name: 'Add photo' }).click();
    await page.getByRole('button', { name: 'Take a photo' }).click();
    await expect(page.getByLabel(`Remove photo ${photoNumber}`)).toBeVisible();
  }
  await captureScreen(page, 'photos-field');

  await page.getByLabel('View photo 2 of 3').click();
  await captureScreen(page, 'photos-viewer');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await updateControls(page, { permissions: { camera: 'blocked' } });
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureScreen(page, 'photos-camera-denied');
});

test('a required photo without camera or library access', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { permissions: { camera: 'blocked', photoLibrary: 'blocked' } },
    path: '/report',
  });

  await page.getByRole('button', { name: 'Open Settings' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'photos-denied');
});
