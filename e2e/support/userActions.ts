import { expect, type Page } from '@playwright/test';

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function tapTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function takePhoto(page: Page, buttonName = 'Add photo'): Promise<void> {
  await tapButton(page, buttonName);
  await tapButton(page, 'Take a photo');
  await expect(page.getByRole('button', { name: /^Remove .*photo/ })).toBeVisible();
}
