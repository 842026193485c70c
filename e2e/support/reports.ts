import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { ReportCreate, ReportRead } from '../../src/api/generated/endpoints';
import { PARK_SLOPE } from './activity';
import { callApi, uploadPhoto, type Account } from './api';

/** Reports a medium pile at the simulated device's default position. */
export async function reportTrash(
  account: Account,
  overrides: Partial<ReportCreate> = {},
): Promise<ReportRead> {
  return account.callApi('POST /reports', {
    id: randomUUID(),
    campaignId: account.user.activeCampaignId,
    ...PARK_SLOPE,
    size: 'medium',
    photoUrl: await uploadPhoto(account),
    ...overrides,
  });
}

export function backdateReport(reportId: string, hours: number): Promise<void> {
  return callApi(`POST /dev/reports/${reportId}/backdate?hours=${hours}`);
}

export async function takePhoto(page: Page, buttonName = 'Add photo'): Promise<void> {
  await page.getByRole('button', { name: buttonName }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await expect(page.getByRole('button', { name: /^Remove photo/ })).toBeVisible();
}
