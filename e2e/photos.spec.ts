import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';

import { test } from './support/fixtures';
import { takePhoto, tapButton } from './support/userActions';

async function chooseFromLibrary(page: Page, buffer: Buffer) {
  const fileChooser = page.waitForEvent('filechooser', { timeout: 0 });
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Choose from library');
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

test('a large rotated photo is stored upright at 1,600 px', async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  const image = sharp({ create: { width: 4000, height: 3000, channels: 3, background: 'teal' } });

  await chooseFromLibrary(page, await image.withMetadata({ orientation: 6 }).jpeg().toBuffer());

  const storedImage = page.getByLabel('View photo 1 of 1').locator('img');
  await expect(storedImage).toHaveJSProperty('naturalWidth', 1200);
  await expect(storedImage).toHaveJSProperty('naturalHeight', 1600);
});

test('a file that is not an image is refused', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });

  await chooseFromLibrary(page, Buffer.from('not an image'));

  await expect(page.getByText("Couldn't add that photo")).toBeVisible();
});

test('a swipe down closes the viewer', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await takePhoto(page);
  await tapButton(page, 'View photo 1 of 1');
  const photo = page.getByRole('img', { name: 'Photo', exact: true });

  await photo.hover();
  await page.mouse.down();
  await page.mouse.move(195, 700, { steps: 5 });
  await page.mouse.up();

  await expect(photo).toBeHidden();
});
