import { expect } from '@playwright/test';

import { logCleanup } from './support/cleanups';
import { test, updateControls } from './support/fixtures';
import {
  countRenderedFeatures,
  getMap,
  getMapZoom,
  listPins,
  moveMap,
  tapPin,
  waitForMapIdle,
} from './support/map';
import { PARK_SLOPE } from './support/positions';

test.use({ hasMapTiles: true });

test('the bundled tiles draw land and neighborhood names', async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice({ account: await createAccount('Ada') });

  await moveMap(page, { ...PARK_SLOPE, zoom: 13 });

  await expect.poll(() => countRenderedFeatures(page, 'land')).toBeGreaterThan(0);
  await expect.poll(() => countRenderedFeatures(page, 'neighborhood-label')).toBeGreaterThan(0);
});

test("another user's cleanup appears live and opens from its pin", async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice({ account: await createAccount('Ada') });
  await expect(page.getByText('No activity yet — drop the first pin')).toBeVisible();

  const { id } = await logCleanup(await createAccount('Ben'), { note: 'Behind the playground' });
  await tapPin(page, { id });

  await expect(page.getByText('Behind the playground')).toBeVisible();
});

test('the oldest of 40 cleanups at one point can be opened', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  await logCleanup(account, { bags: 9, note: 'The very first' });
  for (let index = 1; index < 40; index += 1) await logCleanup(account, { bags: 1 });
  const page = await openDevice({ account });
  await expect.poll(() => getMapZoom(page)).toBe(14);

  await tapPin(page, { count: 40 });
  await expect.poll(() => getMapZoom(page)).toBe(17);
  await tapPin(page, { count: 40 });
  await page
    .getByRole('button', { name: /^1 bag/ })
    .first()
    .hover();
  const oldestRow = page.getByRole('button', { name: /^9 bags/ });
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(oldestRow).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await oldestRow.click();

  await expect(page.getByText('The very first')).toBeVisible();
});

test('the map starts with its last pins when there is no connection', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const { id } = await logCleanup(account);
  const page = await openDevice({ account });
  await expect.poll(() => listPins(page, { id })).toHaveLength(1);

  await updateControls(page, { isOnline: false });
  await page.reload();

  await expect(page.getByText(/You're offline/)).toBeVisible();
  await expect.poll(() => listPins(page, { id })).toHaveLength(1);
});

test('a long press starts a log with a pin', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada') });
  await expect.poll(() => getMapZoom(page)).toBe(14);
  await waitForMapIdle(page);

  await getMap(page).click({ position: { x: 120, y: 300 }, delay: 1500 });

  await expect(page.getByRole('tab', { name: 'Pin', selected: true })).toBeVisible();
});

test('a user who shares nearby activity is shown as out cleaning', async ({
  createAccount,
  openDevice,
}) => {
  const maya = await createAccount('Maya');
  await maya.callApi('PATCH /me', { locationShare: 'nearby' });
  const viewerPage = await openDevice({ account: await createAccount('Ada') });
  const mayaPage = await openDevice({ account: maya });

  await mayaPage.getByRole('button', { name: 'Log the first cleanup' }).click();

  await expect(viewerPage.getByText('Maya is out cleaning in Park Slope')).toBeVisible();
});
