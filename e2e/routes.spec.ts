import { expect } from '@playwright/test';

import type { ContributionPage } from '../src/api/generated/endpoints';
import { test, updateControls } from './support/fixtures';
import { countRenderedFeatures } from './support/map';
import { PARK_SLOPE } from './support/positions';
import { playWalk, startRoute, waitForGpsFix } from './support/routes';
import { takePhoto, tapButton } from './support/userActions';

function getNorthPosition(offsetM: number) {
  return { ...PARK_SLOPE, lat: PARK_SLOPE.lat + offsetM / 111_195.08 };
}

test('a paused walk of 150 m and 160 m earns 3 points and is a line for others', async ({
  createAccount,
  openDevice,
}) => {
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
  expect((await account.callApi<ContributionPage>('GET /me/contributions')).items).toMatchObject([
    { kind: 'route', distanceM: 310, points: 3 },
  ]);
  await page.close();
  const otherPage = await openDevice({ account: await createAccount('Ben') });
  await expect.poll(() => countRenderedFeatures(otherPage, 'routes')).toBeGreaterThan(0);
});

test('a recording continues on another tab and is offered again after a restart', async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await startRoute(page);
  await page.getByRole('button', { name: 'Minimize' }).click();
  await page.getByRole('tab', { name: 'Events' }).click();

  await playWalk(page, [0, 322].map(getNorthPosition));
  await expect(page.getByRole('button', { name: 'Recording route, 0.2 mi' })).toBeVisible();
  await page.goto('/');
  await page.getByRole('button', { name: 'Resume route' }).click();

  await expect(page.getByRole('group', { name: '0.20 miles' })).toBeVisible();
  await waitForGpsFix(page);
});
