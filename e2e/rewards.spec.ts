import { expect, type Page } from '@playwright/test';

import { test, updateControls } from './support/fixtures';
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

async function expectBalance(page: Page, points: number): Promise<void> {
  await expect(page.getByRole('group', { name: `Your balance: ${points} points` })).toBeVisible();
}

async function redeemCoffee(page: Page): Promise<void> {
  await tapButton(page, 'Redeem Any small coffee');
  await tapButton(page, 'Redeem for 150 points');
  await expect(getLargeCode(page)).toHaveText(/^[2-9A-Z]{8}$/);
}

test('Redeem is disabled at 100 points', async ({ createAccount, openDevice }) => {
  await createOffer(await createAccount('Theo'), 5);
  const account = await createAccount('Ada');
  await earnPoints(account, 100);
  const page = await openDevice({ account });

  await tapButton(page, '100 points, open rewards');

  await expect(page.getByRole('button', { name: 'Redeem Any small coffee' })).toBeDisabled();
});

test('at 200 points, Redeem issues a code, leaves 50 and lowers the stock', async ({
  createAccount,
  openDevice,
}) => {
  await createOffer(await createAccount('Theo'), 5);
  const account = await createAccount('Ada');
  await earnPoints(account, 200);
  const page = await openDevice({ account, path: '/rewards' });
  await expect(page.getByText(/· 5 left$/)).toBeVisible();

  await redeemCoffee(page);
  await tapButton(page, 'Back');

  await expectBalance(page, 50);
  await expect(page.getByText(/· 4 left$/)).toBeVisible();
});

test("staff mark a code as used once, and the customer's screen follows", async ({
  createAccount,
  openDevice,
}) => {
  const staff = await createAccount('Theo');
  const customer = await createAccount('Ada');
  await earnPoints(customer, 200);
  const { code } = await redeemOffer(customer, await createOffer(staff, 5));
  const customerPage = await openDevice({ account: customer, path: '/rewards' });
  await openCode(customerPage);
  const staffPage = await openDevice({ account: staff, path: '/rewards' });
  await openStaffMode(staffPage);

  await enterCustomerCode(staffPage, code.toLowerCase());
  await tapButton(staffPage, 'Mark as used');

  await expect(customerPage.getByRole('heading', { name: 'Code used' })).toBeVisible();
  await tapButton(staffPage, 'Next code');
  await enterCustomerCode(staffPage, code);
  await expect(staffPage.getByRole('heading', { name: 'Already used' })).toBeVisible();
});

test('a code survives an offline restart on a device whose clock is 3 hours ahead', async ({
  createAccount,
  openDevice,
}) => {
  await createOffer(await createAccount('Theo'), 5);
  const account = await createAccount('Ada');
  await earnPoints(account, 200);
  const page = await openDevice({ account, path: '/rewards' });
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
  createAccount,
  openDevice,
}) => {
  const account = await createAccount('Ada');
  await earnPoints(account, 200);
  const redemption = await redeemOffer(account, await createOffer(await createAccount('Theo'), 1));
  const page = await openDevice({ account, path: '/rewards' });
  await expect(page.getByRole('button', { name: 'Sold out' })).toBeDisabled();
  await openCode(page);

  await expireRedemption(redemption);

  await expect(page.getByRole('heading', { name: 'Code expired' })).toBeVisible();
  await tapButton(page, 'Done');
  await expectBalance(page, 200);
  await expect(page.getByText(/· 1 left$/)).toBeVisible();
});
