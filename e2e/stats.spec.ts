import { expect } from '@playwright/test';

import { logCleanup, openLogFromMap, saveBags } from './support/cleanups';
import { test } from './support/fixtures';
import { tapButton, tapTab } from './support/userActions';

test('acceptance 11: logging 2 bags raises the ZIP total by 2', async ({
  createAccount,
  openDevice,
}) => {
  await logCleanup(await createAccount('Ben'), { bags: 5 });
  const page = await openDevice({ account: await createAccount('Ada') });
  await tapTab(page, 'Stats');
  await tapTab(page, 'ZIP');
  await expect(page.getByRole('group', { name: '5 bags', exact: true })).toBeVisible();

  await tapTab(page, 'Map');
  await openLogFromMap(page);
  await saveBags(page, 2);
  await tapButton(page, 'Done');
  await tapTab(page, 'Stats');

  await expect(page.getByRole('heading', { name: '11215' })).toBeVisible();
  await expect(page.getByRole('group', { name: '7 bags', exact: true })).toBeVisible();
});

test('an area is found by search without location', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { permissions: { location: 'blocked' } },
  });
  await tapTab(page, 'Stats');

  await page.getByRole('button', { name: 'Change neighborhood' }).click();
  await page.getByLabel('Search neighborhoods').fill(' GREEN point');
  await page.getByRole('button', { name: 'Greenpoint' }).click();

  await expect(page.getByRole('heading', { name: 'Greenpoint' })).toBeVisible();
});

test('the leaderboard pins the own row with its gap', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  await logCleanup(account, { bags: 2 });
  await logCleanup(await createAccount('Ben'), { bags: 5 });

  const page = await openDevice({ account, path: '/leaderboard' });
  await page.getByRole('radio', { name: 'All time' }).click();

  await expect(page.getByRole('group', { name: 'Your position' })).toContainText(
    '30 points from #1',
  );
});
