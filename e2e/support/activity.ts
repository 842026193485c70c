import { randomUUID } from 'node:crypto';

import type { ContributionCreate, ContributionRead } from '../../src/api/generated/endpoints';
import type { Account } from './api';

export const PARK_SLOPE = { lat: 40.6727, lng: -73.9833 };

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
