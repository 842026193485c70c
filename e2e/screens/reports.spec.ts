import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { ReportPage } from '../../src/api/generated/endpoints';
import { API_URL } from '../support/addresses';
import { signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { test, updateControls } from '../support/fixtures';
import { moveMap, tapPin } from '../support/map';
import { reportTrash } from '../support/reports';
import { takePhoto } from '../support/userActions';

test('report form, pending and refused', async ({ createAccount, openDevice }) => {
  await reportTrash(await createAccount('Ben'));
  const page = await openDevice({ account: await createAccount('Ada'), path: '/report' });
  await expect(page.getByText('Already reported here')).toBeVisible();
  await captureScreen(page, 'report-form-nearby');

  await updateControls(page, { position: { lat: 40.6705, lng: -73.9786 } });
  await takePhoto(page);
  await page.getByRole('radio', { name: /^Medium/ }).click();
  await captureScreen(page, 'report-form');

  await updateControls(page, { isOnline: false });
  await page.getByRole('button', { name: 'Send report' }).click();
  await captureScreen(page, 'report-pending');

  await page.route('**/reports', (route) =>
    route.continue({ postData: { ...route.request().postDataJSON(), lat: 0 } }),
  );
  await updateControls(page, { isOnline: true });
  await expect(page.getByText("This report wasn't accepted")).toBeVisible();
  await captureScreen(page, 'report-refused');
});

test('report on the map', async ({ openDevice }) => {
  const account = await signInAccount('volunteer@example.org');
  const bounds = 'west=-73.99&south=40.665&east=-73.97&north=40.68';
  const { items } = await account.callApi<ReportPage>(
    `GET /reports?campaignId=${account.user.activeCampaignId}&${bounds}`,
  );
  const { id, lat, lng } = items.find(({ status, isMine }) => status === 'open' && !isMine)!;
  const page = await openDevice({ account });
  await moveMap(page, { lat, lng, zoom: 16 });
  await tapPin(page, { id });
  await expect(page.getByText('20 bonus points')).toBeVisible();
  await captureScreen(page, 'report-sheet');

  await page.getByRole('heading', { name: / pile / }).click();
  await captureScreen(page, 'report-open');
});

for (const status of ['claimed', 'cleaned', 'expired']) {
  test(`${status} report`, async ({ openDevice }) => {
    const account = await signInAccount('volunteer@example.org');
    const { items } = await account.callApi<ReportPage>('GET /me/reports');
    const report = items.find((item) => item.status === status);
    const page = await openDevice({ account, path: `/reports/${report?.id}` });
    await expect(page.getByRole('button', { name: 'Report options' })).toBeVisible();
    await captureScreen(page, `report-${status}`);
  });
}

test('own claim and its cleanup form', async ({ openDevice }) => {
  const account = await signInAccount('volunteer@example.org');
  const { items } = await account.callApi<ReportPage>('GET /me/claims');
  const page = await openDevice({ account, path: `/reports/${items[0]?.id}` });
  await expect(page.getByText('Claimed by you')).toBeVisible();
  await captureScreen(page, 'report-claimed-by-me');

  await page.getByRole('button', { name: 'Submit cleanup' }).click();
  await captureScreen(page, 'report-cleanup-form');
});

test('loading report', async ({ createAccount, openDevice }) => {
  const page = await openDevice({ account: await createAccount('Ada'), path: '/settings' });
  await page.route(`${API_URL}/reports/*`, () => undefined);
  await page.goto(`/reports/${randomUUID()}`);
  await expect(page.getByRole('heading', { name: 'Trash report' })).toBeVisible();
  await captureScreen(page, 'report-loading');
});

test('failed and removed report', async ({ createAccount, openDevice }) => {
  const page = await openDevice({
    account: await createAccount('Ada'),
    path: `/reports/${randomUUID()}`,
  });
  await expect(page.getByText('This report is no longer here')).toBeVisible();
  await captureScreen(page, 'report-removed');

  await page.route('**/reports/*', (route) => route.abort());
  await updateControls(page, { isOnline: false });
  await updateControls(page, { isOnline: true });
  await expect(page.getByText("Couldn't load this report")).toBeVisible();
  await captureScreen(page, 'report-error');
});
