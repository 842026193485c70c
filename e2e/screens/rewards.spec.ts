import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { CampaignPage } from '../../src/api/generated/endpoints';
import { API_URL } from '../support/addresses';
import { signInAccount } from '../support/api';
import { captureScreen } from '../support/captureScreen';
import { openLogFromMap, saveBags } from '../support/cleanups';
import { test, updateControls } from '../support/fixtures';
import {
  createOffer,
  earnPoints,
  enterCustomerCode,
  expireRedemption,
  getLargeCode,
  openCode,
  openStaffMode,
  redeemOffer,
} from '../support/rewards';
import { tapButton } from '../support/userActions';

async function captureWithHeading(page: Page, heading: string, screenName: string): Promise<void> {
  await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  await captureScreen(page, screenName);
}

test('offers and history', async ({ openDevice }) => {
  const page = await openDevice({
    account: await signInAccount('volunteer@example.org'),
    path: '/rewards',
  });
  await expect(page.getByText(/mi · \d+ left/).first()).toBeVisible();
  await captureScreen(page, 'rewards-offers');

  await tapButton(page, 'Redeem Any small coffee');
  await captureWithHeading(page, 'Any small coffee', 'rewards-confirm');
  await tapButton(page, 'Not now');

  await tapButton(page, /^Bike tune-up/);
  await captureWithHeading(page, 'Bike tune-up', 'rewards-not-enough-points');
  await tapButton(page, 'Back to offers');

  await tapButton(page, 'Points history');
  await expect(page.getByText('Unused code refunded')).toBeVisible();
  await captureScreen(page, 'rewards-history');
});

test('open, expired and used code', async ({ createAccount, openDevice }) => {
  const staff = await createAccount('Theo');
  const account = await createAccount('Ada');
  await earnPoints(account, 300);
  const offerId = await createOffer(staff, 1);
  const redemption = await redeemOffer(account, offerId);
  const page = await openDevice({ account, path: '/rewards' });
  await expect(page.getByText('Sold out')).toBeVisible();
  await captureScreen(page, 'rewards-open-code');
  await openCode(page);
  await captureWithHeading(page, 'Your reward', 'rewards-code');
  await expireRedemption(redemption);
  await captureWithHeading(page, 'Code expired', 'rewards-code-expired');

  await tapButton(page, 'Done');
  const { id, code } = await redeemOffer(account, offerId);
  await expect(page.getByText(code.slice(0, 4))).toBeVisible();
  await openCode(page);
  await expect(getLargeCode(page)).toHaveText(code);
  await staff.callApi(`POST /staff/redemptions/${id}/use`, { requestId: randomUUID() });
  await captureWithHeading(page, 'Code used', 'rewards-code-used');
});

test('staff mode', async ({ createAccount, openDevice }) => {
  const staff = await createAccount('Theo');
  const customer = await createAccount('Ada');
  await earnPoints(customer, 200);
  const offerId = await createOffer(staff, 5);
  const expiredRedemption = await redeemOffer(customer, offerId);
  await expireRedemption(expiredRedemption);
  const { code } = await redeemOffer(customer, offerId);
  const page = await openDevice({ account: staff, path: '/rewards' });
  await expect(page.getByText('Staff mode')).toBeVisible();
  await captureScreen(page, 'rewards-staff-entry');

  await openStaffMode(page);
  await enterCustomerCode(page, 'AAAA2222');
  await expect(page.getByText(/^Unknown code/)).toBeVisible();
  await captureScreen(page, 'rewards-staff-unknown');
  await enterCustomerCode(page, expiredRedemption.code);
  await captureWithHeading(page, 'Code expired', 'rewards-staff-expired');

  await tapButton(page, 'Next code');
  await enterCustomerCode(page, code);
  await captureWithHeading(page, 'Valid code', 'rewards-staff-valid');
  await tapButton(page, 'Mark as used');
  await captureWithHeading(page, 'Marked as used', 'rewards-staff-accepted');

  await tapButton(page, 'Next code');
  await enterCustomerCode(page, code);
  await captureWithHeading(page, 'Already used', 'rewards-staff-used');
});

test('offline with pending points', async ({ createAccount, openDevice }) => {
  await createOffer(await createAccount('Theo'), 5);
  const page = await openDevice({ account: await createAccount('Ada'), path: '/rewards' });
  await expect(page.getByText('150 more to go')).toBeVisible();
  await tapButton(page, 'Back');
  await updateControls(page, { isOnline: false });
  await openLogFromMap(page);
  await saveBags(page, 3);
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await page.goto('/rewards');
  await expect(page.getByText('30 points pending')).toBeVisible();
  await captureScreen(page, 'rewards-offline');
});

test('error and empty states', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const page = await openDevice({ account });
  await page.route(`${API_URL}/offers?*`, (route) => route.abort());
  await tapButton(page, '0 points, open rewards');
  await captureWithHeading(page, "Couldn't load offers", 'rewards-error');

  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await captureWithHeading(page, 'No offers right now', 'rewards-empty');
});

test('campaign without rewards', async ({ createAccount, openDevice }) => {
  const account = await createAccount('Ada');
  const { items: campaigns } = await account.callApi<CampaignPage>('GET /campaigns');
  const campaign = campaigns.find(({ rewardsEnabled }) => !rewardsEnabled);
  await account.callApi(`POST /campaigns/${campaign?.id}/join`);
  const page = await openDevice({ account, path: '/rewards' });
  await captureWithHeading(page, 'Rewards are not yet available here', 'rewards-unavailable');
});
