import { expect } from '@playwright/test';

import { uploadPhoto } from './support/api';
import { listCleanups, logCleanup } from './support/cleanups';
import { test, updateControls } from './support/fixtures';
import { countRenderedFeatures } from './support/map';
import { PARK_SLOPE } from './support/positions';
import { playWalk, startRoute, waitForGpsFix } from './support/routes';
import { takePhoto, tapButton, tapTab } from './support/userActions';

function getNorthPosition(offsetM: number) {
  return { ...PARK_SLOPE, lat: PARK_SLOPE.lat + offsetM / 111_195.08 };
}

test('a paused walk of 150 m and 160 m earns 3 points', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });
  await startRoute(page);

  await playWalk(page, [0, 150].map(getNorthPosition));
  await tapButton(page, 'Pause');
  await updateControls(page, { position: getNorthPosition(1150) });
  await page.getByRole('button', { name: 'Resume' }).click();
  await waitForGpsFix(page);
  await playWalk(page, [1150, 1310].map(getNorthPosition));
  await page.getByRole('button', { name: 'Finish' }).click();
  await takePhoto(page);
  await page.getByRole('button', { name: 'Save · +3 points' }).click();

  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  expect(await listCleanups(account)).toMatchObject([{ kind: 'route', distanceM: 310, points: 3 }]);
});

test("a route is a line on another user's map", async ({ createAccount, openDevice }) => {
  const author = await createAccount('Ada');
  const startTime = Date.now() - 600_000;
  const segment = [0, 100, 200, 300].map((offsetM) => ({
    ...getNorthPosition(offsetM),
    t: startTime + offsetM * 1000,
  }));
  await logCleanup(author, {
    kind: 'route',
    route: [segment],
    photoUrls: [await uploadPhoto(author)],
  });

  const page = await openDevice({ account: await createAccount('Ben') });

  await expect.poll(() => countRenderedFeatures(page, 'routes')).toBeGreaterThan(0);
});

test('a recording continues on another tab', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await startRoute(page);
  await page.getByRole('button', { name: 'Minimize' }).click();
  await tapTab(page, 'Events');

  await playWalk(page, [0, 322].map(getNorthPosition));

  await expect(page.getByRole('button', { name: 'Recording route, 0.2 mi' })).toBeVisible();
});

test('a recording can be resumed after a restart', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await startRoute(page);
  await playWalk(page, [0, 80].map(getNorthPosition));

  await page.goto('/');
  await page.getByRole('button', { name: 'Resume route' }).click();

  await expect(page.getByRole('group', { name: '0.05 miles' })).toBeVisible();
  await waitForGpsFix(page);
});
