import { randomUUID } from 'node:crypto';

import type { AreaPage, GroupCreate, GroupRead } from '../../src/api/generated/endpoints';
import type { Account } from './api';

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
