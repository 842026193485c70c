import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

test('stats', async ({ openDevice }) => {
  const page = await openDevice({
    account: await signInAccount('volunteer@example.org'),
  });
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByRole('heading', { name: /this week/ })).toBeVisible();
  await captureScreen(page, 'stats-neighborhood');

  await page.getByRole('button', { name: 'Change neighborhood' }).click();
  await page.getByLabel('Search neighborhoods').fill('carroll');
  const searchResult = page.getByRole('dialog').getByRole('button', { name: 'Gowanus' });
  await expect(searchResult).toBeVisible();
  await captureScreen(page, 'stats-area-picker');
  await searchResult.click();
  await captureScreen(page, 'stats-long-name');

  for (const scope of ['Borough', 'Campaign']) {
    await page.getByRole('tab', { name: scope }).click();
    await expect(page.getByRole('heading', { name: /this week/ })).toBeVisible();
    await captureScreen(page, `stats-${scope.toLowerCase()}`);
  }

  await page.getByRole('button', { name: 'Show weeks as a list' }).click();
  await captureScreen(page, 'stats-week-list');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'See all' }).click();
  await expect(page.getByRole('heading', { name: 'All neighborhoods' })).toBeVisible();
  await captureScreen(page, 'stats-ranking');
});

test('leaderboard', async ({ openDevice }) => {
  const page = await openDevice({
    account: await signInAccount('volunteer@example.org'),
    path: '/leaderboard',
  });
  await expect(page.getByRole('group', { name: 'Your position' })).toBeVisible();
  await captureScreen(page, 'leaderboard-individuals');

  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByText(/^Your group/)).toBeVisible();
  await captureScreen(page, 'leaderboard-groups');

  await page.getByRole('button', { name: 'Area: Overall' }).click();
  await captureScreen(page, 'leaderboard-boroughs');
});

for (const screenName of ['stats', 'leaderboard']) {
  test(`${screenName} error and empty states`, async ({ createAccount, openDevice }) => {
    const page = await openDevice({ account: await createAccount('Ada') });
    await page.getByRole('tab', { name: 'Stats' }).click();
    if (screenName === 'leaderboard') {
      await page.getByRole('button', { name: 'Leaderboard' }).click();
    }
    await expect(page.getByRole('heading', { name: /^No (cleanups|points)/ })).toBeVisible();
    await captureScreen(page, `${screenName}-empty`);

    await page.route(new RegExp(`^${API_URL}/${screenName}`), (route) => route.abort());
    await page.getByRole('tab', { name: /ZIP|Groups/ }).click();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await captureScreen(page, `${screenName}-error`);
  });
}
