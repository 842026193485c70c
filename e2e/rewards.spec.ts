import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Account } from './support/api';
import { test as baseTest, updateControls } from './support/fixtures';
import {
  createOffer,
  earnPoints,
  enterCustomerCode,
  expireRedemption,
  getLargeCode,
  openCode,
  openStaffMode,
  redeemOffer,
} from './support/rewards';
import { tapButton } from './support/userActions';

const FRESH_COUNTDOWN = /1[0-5]:\d\d/;

interface Fixtures {
  staff: Account;
  /** Has 200 points. */
  customer: Account;
}

const test = baseTest.extend<Fixtures>({
  staff: async ({ createAccount }, provide) => provide(await createAccount('Theo')),
  customer: async ({ createAccount }, provide) => {
    const account = await createAccount('Ada');
    await earnPoints(account, 200);
    await provide(account);
  },
});

async function expectBalance(page: Page, points: number): Promise<void> {
  await expect(page.getByRole('group', { name: `Your balance: ${points} points` })).toBeVisible();
}

async function redeemCoffee(page: Page): Promise<void> {
  await tapButton(page, 'Redeem Any small coffee');
  await tapButton(page, 'Redeem for 150 points');
  await expect(getLargeCode(page)).toHaveText(/^[2-9A-Z]{8}$/);
}

test('acceptance 9: Redeem is disabled at 100 points', async ({
  staff,
  createAccount,
  openDevice,
}) => {
  await createOffer(staff, 5);
  const account = await createAccount('Ada');
  await earnPoints(account, 100);
  const page = await openDevice({ account });

  await tapButton(page, '100 points, open rewards');

  await expect(page.getByRole('button', { name: 'Redeem Any small coffee' })).toBeDisabled();
});

test('acceptance 9: at 200 points, Redeem issues a code, leaves 50 and lowers the stock', async ({
  staff,
  customer,
  openDevice,
}) => {
  await createOffer(staff, 5);
  const page = await openDevice({ account: customer, path: '/rewards' });
  await expect(page.getByText(/· 5 left$/)).toBeVisible();

  await redeemCoffee(page);
  await tapButton(page, 'Back');

  await expectBalance(page, 50);
  await expect(page.getByText(/· 4 left$/)).toBeVisible();
});

test("staff mark a code as used, and the customer's screen follows", async ({
  staff,
  customer,
  openDevice,
}) => {
  const { code } = await redeemOffer(customer, await createOffer(staff, 5));
  const customerPage = await openDevice({ account: customer, path: '/rewards' });
  await openCode(customerPage);
  const staffPage = await openDevice({ account: staff, path: '/rewards' });
  await openStaffMode(staffPage);

  await enterCustomerCode(staffPage, code.toLowerCase());
  await tapButton(staffPage, 'Mark as used');

  await expect(staffPage.getByRole('button', { name: 'Next code' })).toBeVisible();
  await expect(customerPage.getByRole('heading', { name: 'Code used' })).toBeVisible();
});

test('staff are told that a code was already used', async ({ staff, customer, openDevice }) => {
  const { id, code } = await redeemOffer(customer, await createOffer(staff, 5));
  await staff.callApi(`POST /staff/redemptions/${id}/use`, { requestId: randomUUID() });
  const page = await openDevice({ account: staff, path: '/rewards' });
  await openStaffMode(page);

  await enterCustomerCode(page, code);

  await expect(page.getByRole('heading', { name: 'Already used' })).toBeVisible();
});

test('a code survives an offline restart on a device whose clock is 3 hours ahead', async ({
  staff,
  customer,
  openDevice,
}) => {
  await createOffer(staff, 5);
  const page = await openDevice({ account: customer, path: '/rewards' });
  await page.clock.install({ time: Date.now() + 3 * 60 * 60 * 1000 });
  await page.goto('/rewards');
  await redeemCoffee(page);
  const code = (await getLargeCode(page).textContent()) ?? '';

  await updateControls(page, { isOnline: false });
  await page.goto('/rewards');
  await openCode(page);

  await expect(page.getByText("You're offline, but this code still works.")).toBeVisible();
  await expect(getLargeCode(page)).toHaveText(code);
  await expect(page.getByRole('timer')).toHaveText(FRESH_COUNTDOWN);
});

test('an expired code returns the points and the last item', async ({
  staff,
  customer,
  openDevice,
}) => {
  const redemption = await redeemOffer(customer, await createOffer(staff, 1));
  const page = await openDevice({ account: customer, path: '/rewards' });
  await expect(page.getByRole('button', { name: 'Sold out' })).toBeDisabled();
  await openCode(page);

  await expireRedemption(redemption);

  await expect(page.getByRole('heading', { name: 'Code expired' })).toBeVisible();
  await tapButton(page, 'Done');
  await expectBalance(page, 200);
  await expect(page.getByText(/· 1 left$/)).toBeVisible();
});
