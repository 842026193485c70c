import { expect } from '@playwright/test';

import { callApi, signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { logCleanup } from '../support/cleanups';
import { test, updateControls } from '../support/fixtures';
import { getMapZoom, listPins, moveMap, tapPin } from '../support/map';
import { PARK_SLOPE } from '../support/positions';

test('map with demo data', async ({ openDevice }) => {
  const page = await openDevice({ account: await signInAccount('volunteer@example.org') });
  await expect.poll(() => getMapZoom(page)).toBe(14);
  await expect.poll(() => listPins(page)).not.toEqual([]);
  await captureScreen(page, 'map');

  await page.getByRole('button', { name: /^Period/ }).click();
  await captureScreen(page, 'map-period');
  await page.getByText('All time').click();
  await moveMap(page, { lat: 40.7, lng: -73.95, zoom: 10 });
  await captureScreen(page, 'map-city');

  await page.getByRole('button', { name: 'Add to the map' }).click();
  await captureScreen(page, 'map-add-menu');
});

test('live feed', async ({ openDevice }) => {
  const page = await openDevice({ account: await signInAccount('volunteer@example.org') });
  await page.getByRole('button', { name: /^Live feed/ }).click();
  await captureScreen(page, 'map-feed');
});

test('pin sheet and stacked pin', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Maximiliana Featherstonehaugh-Cholmondel');
  const { id } = await logCleanup(account, {
    lat: 40.6705,
    pounds: 12.4,
    note: 'Mostly bottles and takeout boxes around the tree pits.',
  });
  for (const bags of [1, 4, 2, 6, 3]) await logCleanup(account, { bags, lng: -73.9836 });
  const page = await openDevice({ account: await createAccount('Ada') });
  await tapPin(page, { id });
  await expect(page.getByRole('button', { name: 'View cleanup' })).toBeVisible();
  await captureScreen(page, 'map-cleanup-sheet');

  await page.getByRole('button', { name: 'Close' }).click();
  await moveMap(page, { ...PARK_SLOPE, zoom: 17 });
  await tapPin(page, { count: 5 });
  await expect(page.getByRole('button', { name: /^6 bags/ })).toBeVisible();
  await captureScreen(page, 'map-stack');
});

test('empty, failed, offline and ended map', async ({ campaign, createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { permissions: { location: 'blocked' } },
  });
  await expect(page.getByText('No activity yet — drop the first pin')).toBeVisible();
  await captureScreen(page, 'map-empty');

  await page.route(/\/map\?/, (route) => route.abort());
  await expect(page.getByText("Couldn't update the map.")).toBeVisible();
  await captureScreen(page, 'map-error');
  await page.unrouteAll();

  await updateControls(page, { isOnline: false });
  await captureScreen(page, 'map-offline');

  await callApi(`POST /dev/campaigns/${campaign.id}/end`);
  await updateControls(page, { isOnline: true });
  await expect(page.getByText('This campaign has ended')).toBeVisible();
  await captureScreen(page, 'map-ended');
});

test('a long campaign name and counts in the millions', async ({
  campaign,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  await logCleanup(account, { bags: 1 });
  const page = await openDevice({ account });
  const counts = { cleanupCount: 1_234_567, reportCount: 1, claimedReportCount: 0, eventCount: 1 };
  const markers = [{ ...PARK_SLOPE, ...counts, cell: '0', itemId: null }];
  await page.route(/\/map\?/, (route) =>
    route.fulfill({ json: { gridZoom: 14, markers, routes: [] } }),
  );
  await page.route('**/me', (route) =>
    route.fulfill({ json: { ...account.user, points: 1_234_567 } }),
  );
  await page.route(`**/campaigns/${campaign.id}`, (route) =>
    route.fulfill({ json: { ...campaign, name: 'Greater Brooklyn Waterfront Spring Sweep' } }),
  );
  await page.reload();
  await expect(page.getByRole('button', { name: /^1,234,567 points/ })).toBeVisible();
  await captureScreen(page, 'map-large-counts');
});

test('loading map and its location prompt', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { permissions: { location: 'requestable' } },
  });
  await page.route(/\/(map|feed)\?/, () => undefined);
  await expect(page.getByRole('button', { name: 'Show my location' })).toBeVisible();
  await captureScreen(page, 'map-loading');

  await page.unrouteAll();
  await page.reload();
  await page.getByRole('button', { name: 'Show my location' }).click();
  await captureScreen(page, 'map-location-prompt');
});
