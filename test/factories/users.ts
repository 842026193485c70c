import type { UserRead } from '../../src/api/generated/endpoints';
import { CAMPAIGN_ID } from './campaigns';
import { buildId } from './ids';

export const USER_ID = buildId(9002);

export function buildUser(overrides: Partial<UserRead> = {}): UserRead {
  return {
    id: USER_ID,
    identifier: 'ada@example.org',
    displayName: 'Ada',
    avatarUrl: null,
    activeCampaignId: CAMPAIGN_ID,
    points: 0,
    totalBags: 0,
    totalPounds: 0,
    locationShare: 'logging',
    createdAt: '2026-10-01T12:00:00Z',
    ...overrides,
  };
}
