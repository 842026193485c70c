import { expect } from '@playwright/test';

import type { StatsRead } from '../src/api/generated/endpoints';
import { logCleanup, saveBags } from './support/cleanups';
import { test } from './support/fixtures';
import { signInByEmail } from './support/signIn';
import { takePhoto, tapButton, tapTab } from './support/userActions';

test('acceptance 12: Delete my data signs out, and the next sign-in starts an empty profile', async ({
  campaign,
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const neighbor = await createAccount('Ben');
  await logCleanup(account, { bags: 3 });
  const page = await openDevice({ account });
  await tapTab(page, 'Profile');
  await expect(page.getByRole('button', { name: '30 points to spend' })).toBeVisible();

  await tapButton(page, 'Settings');
  await tapButton(page, /^Delete my data/);
  await tapButton(page, 'Delete my data');
  await tapButton(page, 'Delete for good');

  await expect(page.getByRole('button', { name: 'Send my code' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(account.user.id);
  await expect(account.callApi('GET /me')).rejects.toThrow('401');

  await signInByEmail(page, account.user.identifier);
  await expect(page.getByLabel('Your name')).toHaveValue('');
  await page.getByLabel('Your name').fill('Grace');
  await tapButton(page, `Join ${campaign.name}`);
  await tapTab(page, 'Profile');

  await expect(page.getByRole('button', { name: '0 points to spend', exact: true })).toBeVisible();
  await expect(page.getByText('0 / 5 bags')).toBeVisible();
  await expect(page.getByText('No cleanups yet')).toBeVisible();
  expect((await neighbor.callApi<StatsRead>(`GET /stats?campaignId=${campaign.id}`)).bags).toBe(3);
});

test('crossing a milestone is celebrated once', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });

  await saveBags(page, 6);

  await expect(
    page.getByRole('button', { name: 'Milestone reached: Stoop Sweeper' }),
  ).toBeVisible();
  await expect(page.getByText('40 points to Good Neighbor')).toBeVisible();
  await expect(page.getByText('Milestone reached')).toBeHidden();

  const secondDevice = await openDevice({ account, path: '/milestones' });
  await expect(secondDevice.getByText('1 of 18 badges')).toBeVisible();
  expect(await secondDevice.getByText('Milestone reached').count()).toBe(0);
});

test('a new name and photo show on the profile', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada') });
  await tapTab(page, 'Profile');

  await tapButton(page, /edit profile$/);
  await page.getByLabel('Your name').fill('Grace');
  await takePhoto(page);
  await tapButton(page, 'Save');

  const header = page.getByRole('button', { name: /^Grace, .* edit profile$/ });
  await expect(header.locator('img')).toHaveAttribute('src', /-thumbnail\.jpg$/);
});
