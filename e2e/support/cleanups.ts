import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type {
  ContributionCreate,
  ContributionPage,
  ContributionRead,
} from '../../src/api/generated/endpoints';
import type { LatLng } from '../../src/platform/mapTypes';
import type { Account } from './api';
import { moveMap } from './map';
import { PARK_SLOPE } from './positions';
import { tapButton, tapTab } from './userActions';

export async function openLogFromMap(page: Page): Promise<void> {
  await tapButton(page, 'Add to the map');
  await page.getByRole('dialog').getByRole('button', { name: 'Log a cleanup' }).click();
}

export async function dropPin(page: Page, position: LatLng): Promise<void> {
  await tapTab(page, 'Pin');
  await expect(page.getByTestId('pin-picker-map')).toBeVisible();
  await moveMap(page, { ...position, zoom: 16 });
  await tapButton(page, 'Use this spot');
}

export async function saveBags(page: Page, bagCount: number): Promise<void> {
  await page.getByLabel('Number of bags').fill(String(bagCount));
  await tapButton(page, /^Save · /);
}

/** Logs 3 bags at the simulated device's default position. No celebration will follow. */
export async function logCleanup(
  account: Account,
  overrides: Partial<ContributionCreate> = {},
): Promise<ContributionRead> {
  const contribution = await account.callApi<ContributionRead>('POST /contributions', {
    id: randomUUID(),
    campaignId: account.user.activeCampaignId,
    kind: 'pin',
    ...PARK_SLOPE,
    bags: 3,
    ...overrides,
  });
  await account.callApi(`POST /milestones/celebrations?campaignId=${contribution.campaignId}`);
  return contribution;
}

export async function listCleanups(account: Account): Promise<ContributionRead[]> {
  return (await account.callApi<ContributionPage>('GET /me/contributions')).items;
}
