import { expect } from '@playwright/test';

import { dropPin, listCleanups, logCleanup, openLogFromMap, saveBags } from './support/cleanups';
import { test } from './support/fixtures';
import { listPins, waitForMapIdle } from './support/map';
import { HOBOKEN } from './support/positions';
import { takePhoto, tapButton } from './support/userActions';

const PROSPECT_HEIGHTS = { lat: 40.6775, lng: -73.969 };

test('acceptance 2: 3 bags logged by GPS earn 30 points and appear on a second device', async ({
  createAccount,
  openDevice,
}) => {
  const secondPage = await openDevice({ account: await createAccount('Ben') });
  await waitForMapIdle(secondPage);
  const page = await openDevice({ account: await createAccount('Ada') });

  await openLogFromMap(page);
  await saveBags(page, 3);

  await expect(page.getByText('Park Slope is 3 bags cleaner')).toBeVisible();
  await expect.poll(() => listPins(secondPage, { kind: 'cleanup' })).toHaveLength(1);
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: '30 points, open rewards' })).toBeVisible();
});

test('a GPS log takes four taps from the map', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account });

  await tapButton(page, 'Add to the map');
  await page.getByRole('dialog').getByRole('button', { name: 'Log a cleanup' }).click();
  await tapButton(page, 'More bags');
  await tapButton(page, 'Save · +10 points');

  await expect
    .poll(() => listCleanups(account))
    .toMatchObject([{ bags: 1, lat: 40.6727, lng: -73.9833 }]);
});

test('acceptance 3: 0 bags and 0 pounds disable Save with a message', async ({
  createAccount,
  openDevice,
}) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/log' });

  await page.getByLabel('Weight in pounds').fill('0');

  await expect(page.getByText(/^Within \d+\sft$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeDisabled();
  await expect(page.getByText('Add at least one bag or a weight.')).toBeVisible();
});

test('acceptance 4: a pin outside the region is refused', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log' });

  await dropPin(page, HOBOKEN);
  await saveBags(page, 2);

  await expect(page.getByRole('alert')).toHaveText("Outside this campaign's area");
  expect(await listCleanups(account)).toEqual([]);
});

test('a refused cleanup is accepted once its pin is moved', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/log', controls: { position: HOBOKEN } });
  await saveBags(page, 2);

  await tapButton(page, 'Edit');
  await dropPin(page, PROSPECT_HEIGHTS);
  await tapButton(page, 'Save · +20 points');

  await expect(page.getByRole('button', { name: 'Delete cleanup' })).toBeVisible();
  expect(await listCleanups(account)).toMatchObject([
    { bags: 2, areaNames: { neighborhood: 'Prospect Heights' } },
  ]);
});

test('acceptance 10: with location denied the Log screen works by a manual pin only', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const page = await openDevice({
    account,
    path: '/log',
    controls: { permissions: { location: 'blocked' } },
  });
  await expect(page.getByRole('tab', { name: 'GPS' })).toBeDisabled();

  await dropPin(page, PROSPECT_HEIGHTS);
  await saveBags(page, 1);

  await expect
    .poll(() => listCleanups(account))
    .toMatchObject([{ areaNames: { neighborhood: 'Prospect Heights' } }]);
});

test('an edit corrects the balance and adds a photo', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const { id } = await logCleanup(account, { bags: 3 });
  const page = await openDevice({ account, path: `/cleanups/${id}` });

  await tapButton(page, 'Edit');
  await takePhoto(page);
  await saveBags(page, 5);

  await expect(page.getByRole('group', { name: '50 points' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View photo 1 of 1' })).toBeVisible();
  await tapButton(page, 'Done');
  await expect(page.getByRole('button', { name: '50 points, open rewards' })).toBeVisible();
});

test('deleting a cleanup takes back its points and its pin', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const { id } = await logCleanup(account, { bags: 3 });
  const page = await openDevice({ account, path: `/cleanups/${id}` });

  await tapButton(page, 'Delete cleanup');
  await tapButton(page, 'Delete');

  await expect(page.getByRole('button', { name: /^0 points/ })).toBeVisible();
  await expect(page.getByText('No activity yet — drop the first pin')).toBeVisible();
});
