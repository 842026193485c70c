import { expect } from '@playwright/test';

import { listCleanups, saveBags } from './support/cleanups';
import { test } from './support/fixtures';
import { waitForMapIdle } from './support/map';
import { tapButton, tapTab } from './support/userActions';

test('GPS starts once the system prompt is accepted', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { permissions: { location: 'requestable' } },
    path: '/log',
  });

  await tapButton(page, 'Use my location');
  await tapButton(page, 'Allow');

  await expect(page.getByText('Within 25 ft')).toBeVisible();
});

test('GPS is offered again after it is allowed in Settings', async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    controls: { permissions: { location: 'blocked' } },
    path: '/log',
  });

  await tapButton(page, 'Open Settings');
  await page.getByRole('group', { name: 'Location', exact: true }).getByText('Allowed').click();
  await tapButton(page, 'Back to Stoopsweep');

  await expect(page.getByRole('tab', { name: 'GPS' })).toBeEnabled();
});

test('dragging the map down moves the pin north', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });
  await page.getByText('Within 25 ft').click();
  await expect(page.getByTestId('pin-picker-map')).toBeVisible();
  await waitForMapIdle(page);

  await page.mouse.move(195, 300);
  await page.mouse.down();
  await page.mouse.move(195, 550, { steps: 5 });
  await page.mouse.up();
  await waitForMapIdle(page);
  await tapButton(page, 'Use this spot');
  await saveBags(page, 1);

  await expect.poll(async () => (await listCleanups(account))[0]?.lat ?? 0).toBeGreaterThan(40.674);
});

test('a cleanup is saved at the chosen search result', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });

  await tapTab(page, 'Address');
  await page.getByLabel('Address or place').fill('prospect heights');
  await page
    .getByRole('button', { name: /^Prospect Heights/ })
    .first()
    .click();
  await saveBags(page, 1);

  await expect
    .poll(() => listCleanups(account))
    .toMatchObject([{ areaNames: { neighborhood: 'Prospect Heights' } }]);
});
