import type { GroupRead, JoinRequestRead, MemberRead } from '../../src/api/generated/endpoints';
import { CAMPAIGN_ID } from './campaigns';
import { buildId } from './ids';

export const GROUP_ID = buildId(4001);
export const HOME_AREA_ID = buildId(4002);

/** The result is also a valid `GroupSummary`. */
export function buildGroup(overrides: Partial<GroupRead> = {}): GroupRead {
  return {
    id: GROUP_ID,
    campaignId: CAMPAIGN_ID,
    name: '3rd Street Block Club',
    type: 'block',
    description: '',
    homeAreaId: HOME_AREA_ID,
    homeArea: {
      id: HOME_AREA_ID,
      kind: 'neighborhood',
      name: 'Park Slope',
      boroughName: 'Brooklyn',
    },
    requiresApproval: false,
    joinRequiresApproval: false,
    memberCount: 42,
    memberPreview: [],
    myRole: null,
    hasPendingRequest: false,
    pendingRequestCount: null,
    canViewContent: true,
    isClosed: false,
    isLastOrganizer: false,
    totalBags: 612,
    totalPounds: 3480,
    points: 13_100,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<MemberRead> = {}): MemberRead {
  return {
    user: { id: buildId(4003), displayName: 'Ben', avatarUrl: null },
    role: 'member',
    isCreator: false,
    joinedAt: '2026-11-15T12:00:00Z',
    ...overrides,
  };
}

export function buildJoinRequest(): JoinRequestRead {
  return { user: buildMember().user, requestedAt: '2027-01-08T12:00:00Z' };
}
