import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { RedemptionRead } from '../../src/api/generated/endpoints';
import { callApi, type Account } from './api';
import { logCleanup } from './cleanups';

/** Creates "Any small coffee" for 150 points at a new partner of `staff`, and returns its id. */
export function createOffer(staff: Account, stock: number): Promise<string> {
  return staff.callApi<string>(`POST /dev/offers?stock=${stock}`);
}

export async function earnPoints(account: Account, points: number): Promise<void> {
  await logCleanup(account, { bags: points / 10 });
}

export function redeemOffer(account: Account, offerId: string): Promise<RedemptionRead> {
  return account.callApi('POST /redemptions', { id: randomUUID(), offerId });
}

export function expireRedemption(redemption: RedemptionRead): Promise<void> {
  return callApi(`POST /dev/redemptions/${redemption.id}/expire`);
}

export function getLargeCode(page: Page): Locator {
  return page.getByRole('img', { name: /^Reward code/ });
}

export async function openCode(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Show your code/ }).click();
}

export async function openStaffMode(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Staff mode/ }).click();
}

export async function enterCustomerCode(page: Page, code: string): Promise<void> {
  await page.getByLabel("Customer's code").fill(code);
}
