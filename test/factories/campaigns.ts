import type { CampaignRead } from '../../src/api/generated/endpoints';
import { buildId } from './ids';

export const CAMPAIGN_ID = buildId(9001);

export function buildCampaign(overrides: Partial<CampaignRead> = {}): CampaignRead {
  return {
    id: CAMPAIGN_ID,
    name: 'Clean NYC',
    description: 'Five boroughs, one cleanup.',
    region: { west: -74.26, south: 40.49, east: -73.69, north: 40.92 },
    timeZone: 'America/New_York',
    startsAt: null,
    endsAt: null,
    rewardsEnabled: true,
    status: 'active',
    ...overrides,
  };
}
