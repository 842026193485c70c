import { expect } from '@playwright/test';

import type { PreviewControlsPatch } from '../../dev/preview/previewTypes';
import { captureScreen } from '../support/captureScreen';
import { test, updateControls } from '../support/fixtures';

const GPS_STATES: { name: string; title: string; controls: PreviewControlsPatch }[] = [
  {
    name: 'permission',
    title: 'Use your location?',
    controls: { permissions: { location: 'requestable' } },
  },
  { name: 'denied', title: 'Location is off', controls: { permissions: { location: 'blocked' } } },
  { name: 'no-signal', title: 'No GPS signal', controls: { gpsSignal: 'none' } },
  { name: 'stale', title: 'Your position is out of date', controls: { gpsSignal: 'stale' } },
  { name: 'approximate', title: 'Your position is approximate', controls: { accuracyM: 2000 } },
];

for (const { name, title, controls } of GPS_STATES) {
  test(`location field: ${name}`, async ({ createAccount, openDevice }) => {
    const page = await openDevice({ account: await createAccount('Ada'), controls, path: '/log' });

    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `location-${name}`);
  });
}

test('pin picker', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });

  await page.getByText('Within 25 ft').click();

  await expect(page.getByRole('dialog').getByText(/11215/)).toBeVisible();
  await captureScreen(page, 'location-pin-picker');
});

test('address search', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { gpsSignal: 'none' },
    path: '/log',
  });

  await page.getByRole('tab', { name: 'Address' }).click();
  await captureScreen(page, 'location-address-start');

  await page.getByLabel('Address or place').fill('prospect');
  await expect(page.getByText('Prospect Heights').first()).toBeVisible();
  await captureScreen(page, 'location-address-results');

  await page.getByLabel('Address or place').fill('zzqqxx');
  await expect(page.getByText('No places found')).toBeVisible();
  await captureScreen(page, 'location-address-empty');

  await updateControls(page, { isOnline: false });
  await expect(page.getByText('Address search needs a connection')).toBeVisible();
  await captureScreen(page, 'location-address-offline');
});
