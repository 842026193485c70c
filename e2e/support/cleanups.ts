import { expect, type Page } from '@playwright/test';

import type { ContributionPage, ContributionRead } from '../../src/api/generated/endpoints';
import type { LatLng } from '../../src/platform/mapTypes';
import type { Account } from './api';
import { moveMap } from './map';

export const HOBOKEN: LatLng = { lat: 40.744, lng: -74.0324 };

export async function tapButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openLogFromMap(page: Page): Promise<void> {
  await tapButton(page, 'Add to the map');
  await page.getByRole('dialog').getByRole('button', { name: 'Log a cleanup' }).click();
}

export async function dropPin(page: Page, position: LatLng): Promise<void> {
  await page.getByRole('tab', { name: 'Pin' }).click();
  await expect(page.getByTestId('pin-picker-map')).toBeVisible();
  await moveMap(page, { ...position, zoom: 16 });
  await tapButton(page, 'Use this spot');
}

export async function takePhoto(page: Page): Promise<void> {
  await tapButton(page, 'Add photo');
  await tapButton(page, 'Take a photo');
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
}

export async function saveBags(page: Page, bagCount: number): Promise<void> {
  await page.getByLabel('Number of bags').fill(String(bagCount));
  await tapButton(page, /^Save · /);
}

export async function listCleanups(account: Account): Promise<ContributionRead[]> {
  return (await account.callApi<ContributionPage>('GET /me/contributions')).items;
}
