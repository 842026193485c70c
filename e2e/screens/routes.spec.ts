import { expect } from '@playwright/test';

import { captureScreen } from '../support/captureScreen';
import { test, updateControls } from '../support/fixtures';
import { playWalk, startRoute } from '../support/routes';
import { takePhoto } from '../support/userActions';

test('recording and saving a route', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await page.getByRole('tab', { name: 'Route' }).click();
  await captureScreen(page, 'route-mode');

  await startRoute(page);
  await page.getByRole('button', { name: 'Add a bag' }).click();
  await playWalk(page);
  await captureScreen(page, 'route-recording');

  await page.getByRole('button', { name: 'Finish' }).click();
  await captureScreen(page, 'route-form');

  await takePhoto(page);
  await page.getByRole('button', { name: /^Save ·/ }).click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await captureScreen(page, 'route-detail');

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: /^Live feed/ }).click();
  await expect(page.getByTestId('route-outline')).toBeVisible();
  await captureScreen(page, 'route-feed-row');
});

test('short, minimized and interrupted routes', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });
  await startRoute(page);
  await playWalk(page, [
    { lat: 40.6727, lng: -73.9833 },
    { lat: 40.6724, lng: -73.9826 },
  ]);
  await updateControls(page, { permissions: { location: 'blocked' } });
  await expect(page.getByText('No location')).toBeVisible();
  await captureScreen(page, 'route-location-off');

  await updateControls(page, { permissions: { location: 'granted' } });
  await page.getByRole('button', { name: 'Finish' }).click();
  await captureScreen(page, 'route-too-short');

  await page.getByRole('button', { name: 'Keep walking' }).click();
  await page.getByRole('button', { name: 'Minimize' }).click();
  await captureScreen(page, 'route-bar');

  await page.goto('/');
  await expect(page.getByText('Continue your route?')).toBeVisible();
  await captureScreen(page, 'route-interrupted');
});
