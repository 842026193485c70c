import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { AreaPage, GroupCreate, GroupRead } from '../../src/api/generated/endpoints';
import type { Account } from './api';
import { tapButton } from './userActions';

/** Creates a group in Park Slope, in the organizer's campaign. */
export async function createGroup(
  organizer: Account,
  values: Partial<GroupCreate> = {},
): Promise<GroupRead> {
  const campaignId = organizer.user.activeCampaignId;
  const areas = await organizer.callApi<AreaPage>(
    `GET /areas?campaignId=${campaignId}&kind=neighborhood&query=Park+Slope`,
  );
  return organizer.callApi<GroupRead>('POST /groups', {
    id: randomUUID(),
    campaignId,
    name: '3rd Street Block Club',
    type: 'block',
    homeAreaId: areas.items[0]?.id,
    ...values,
  });
}

/** Creates a group through the form, from a screen that offers "Start a group". */
export async function startGroup(
  page: Page,
  { name, homeAreaName }: { name: string; homeAreaName: string },
): Promise<void> {
  await tapButton(page, 'Start a group');
  await page.getByLabel('Group name').fill(name);
  await tapButton(page, /^Home area/);
  await page.getByLabel('Search neighborhoods').fill(homeAreaName.toLowerCase());
  await page.getByRole('dialog').getByRole('button', { name: homeAreaName }).click();
  await tapButton(page, 'Create group');
}
