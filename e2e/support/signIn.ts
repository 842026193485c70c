import { expect, type Page } from '@playwright/test';

import type { CampaignRead } from '../../src/api/generated/endpoints';
import { fetchSignInCode, generateEmail } from './api';
import { tapButton } from './userActions';

export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await tapButton(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await fetchSignInCode(email));
}

/** Signs in with a new address, then chooses a name and `campaign` in the campaign picker. */
export async function signUp(page: Page, campaign: CampaignRead): Promise<void> {
  await signInByEmail(page, generateEmail());
  await page.getByLabel('Your name').fill('Sam');
  await tapButton(page, `Join ${campaign.name}`);
}
