import { expect, type Page } from '@playwright/test';

import { fetchSignInCode } from './api';
import { tapButton } from './userActions';

export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByLabel('Email address').fill(email);
  await tapButton(page, 'Send my code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('6-digit code').fill(await fetchSignInCode(email));
}
