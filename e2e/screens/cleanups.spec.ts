import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { callApi } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { dropPin, openLogFromMap, saveBags } from '../support/cleanups';
import { test, updateControls } from '../support/fixtures';
import { HOBOKEN } from '../support/positions';
import { takePhoto, tapButton } from '../support/userActions';

test('log, view, edit and delete a cleanup', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await expect(page.getByText('Park Slope · 11215')).toBeVisible();
  await captureScreen(page, 'log-empty');

  await page.getByLabel('Number of bags').fill('3');
  await page.getByLabel('Weight in pounds').fill('12.4');
  await page.getByLabel('Note').fill('Mostly bottles along the playground fence.');
  await takePhoto(page);
  await captureScreen(page, 'log');

  await tapButton(page, 'Save · +54 points');
  await expect(page.getByRole('button', { name: 'Delete cleanup' })).toBeVisible();
  await captureScreen(page, 'cleanup');

  await tapButton(page, 'Delete cleanup');
  await captureScreen(page, 'cleanup-delete');
  await tapButton(page, 'Keep it');

  await tapButton(page, 'Edit');
  await page.getByLabel('Weight in pounds').fill('1,000');
  await captureScreen(page, 'cleanup-edit-invalid');
});

test('a restored draft above the points cap', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await page.getByLabel('Number of bags').fill('50');
  await expect(page.getByRole('button', { name: 'Save · +300 points' })).toBeVisible();
  await page.reload();
  await expect(page.getByText('We kept the cleanup you started.')).toBeVisible();
  await captureScreen(page, 'log-draft');
});

test('refused and pending cleanups', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await dropPin(page, HOBOKEN);
  await saveBags(page, 1);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'cleanup-refused');

  await tapButton(page, 'Back');
  await updateControls(page, { isOnline: false });
  await openLogFromMap(page);
  await saveBags(page, 2);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await captureScreen(page, 'cleanup-pending');

  await tapButton(page, 'Done');
  await tapButton(page, /^You're offline/);
  await captureScreen(page, 'pending-items');
});

test('a cleanup that is gone', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    path: `/cleanups/${randomUUID()}`,
  });
  await expect(page.getByText('This cleanup is no longer here')).toBeVisible();
  await captureScreen(page, 'cleanup-removed');
});

test('logging in an ended campaign', async ({ campaign, createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  await callApi(`POST /dev/campaigns/${campaign.id}/end`);
  const page = await openDevice({ account, path: '/log' });
  await expect(page.getByRole('heading', { name: 'Log a cleanup' })).toBeVisible();
  await captureScreen(page, 'log-campaign-ended');
});

test('a cleanup that is loading or fails to load', async ({ createAccount, openDevice }) => {
  const path = `/cleanups/${randomUUID()}`;
  const page = await openDevice({ account: await createAccount('Ada'), path });
  await page.route('**/contributions/*', () => undefined);
  await page.goto(path);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'cleanup-loading');

  await page.route('**/contributions/*', (route) => route.abort());
  await page.goto(path);
  await expect(page.getByText("Couldn't load this cleanup")).toBeVisible();
  await captureScreen(page, 'cleanup-error');
});
