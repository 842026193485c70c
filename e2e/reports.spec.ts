import { expect, type Page } from '@playwright/test';

import type { ReportPage, UserRead } from '../src/api/generated/endpoints';
import { test, updateControls } from './support/fixtures';
import { tapPin } from './support/map';
import { backdateReport, reportTrash } from './support/reports';
import { takePhoto, tapButton } from './support/userActions';

function getClaimButton(page: Page) {
  return page.getByRole('button', { name: 'Claim', exact: true });
}

test('acceptance 5: a claim disables Claim for others', async ({ createAccount, openDevice }) => {
  const { id } = await reportTrash(await createAccount('Ada'));
  const claimerPage = await openDevice({ account: await createAccount('Ben') });

  await tapPin(claimerPage, { id });
  await tapButton(claimerPage, 'Claim');
  await expect(claimerPage.getByText('Claimed by you')).toBeVisible();
  await claimerPage.close();

  const page = await openDevice({ account: await createAccount('Cy'), path: `/reports/${id}` });
  await expect(page.getByText('Claimed by Ben')).toBeVisible();
  await expect(getClaimButton(page)).toBeDisabled();
});

test('acceptance 5: a claim expires after 48 hours', async ({ createAccount, openDevice }) => {
  const { id } = await reportTrash(await createAccount('Ada'));
  const claimer = await createAccount('Ben');
  await claimer.callApi(`POST /reports/${id}/claim`);

  await backdateReport(id, 48);

  const page = await openDevice({ account: await createAccount('Cy'), path: `/reports/${id}` });
  await expect(getClaimButton(page)).toBeEnabled();
});

test('acceptance 6: an after photo and 12.4 lb clean a claimed report for 24 + 20 points', async ({
  createAccount,
  openDevice,
}) => {
  const { id } = await reportTrash(await createAccount('Ada'));
  const account = await createAccount('Ben');
  await account.callApi(`POST /reports/${id}/claim`);
  const page = await openDevice({ account, path: `/reports/${id}` });

  await page.getByRole('button', { name: 'Submit cleanup' }).click();
  await takePhoto(page, 'Add after photo');
  await page.getByLabel('Weight in pounds').fill('12.4');
  await page.getByRole('button', { name: 'Save · +44 points' }).click();
  await page.getByRole('button', { name: /^Cleared a trash report/ }).click();

  await expect(page.getByText('Cleaned by you')).toBeVisible();
  await expect(page.getByRole('button', { name: /^View (before|after) photo$/ })).toHaveCount(2);
  expect((await account.callApi<UserRead>('GET /me')).points).toBe(44);
});

test('a report made offline is pending, cannot be claimed, and is sent once', async ({
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account, path: '/report' });
  await takePhoto(page);
  await updateControls(page, { isOnline: false });

  await page.getByRole('radio', { name: /^Large/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(getClaimButton(page)).toBeDisabled();

  await updateControls(page, { isOnline: true });
  await expect(getClaimButton(page)).toBeEnabled();
  expect((await account.callApi<ReportPage>('GET /me/reports')).items).toMatchObject([
    { size: 'large' },
  ]);
});
