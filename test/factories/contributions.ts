import type { ContributionRead } from '../../src/api/generated/endpoints';
import type { ContributionItem } from '../../src/offline/queueItem';
import { CAMPAIGN_ID } from './campaigns';
import { buildId } from './ids';
import { USER_ID } from './users';

export const CONTRIBUTION_ID = buildId(9003);

export function buildContribution(overrides: Partial<ContributionRead> = {}): ContributionRead {
  return {
    id: CONTRIBUTION_ID,
    campaignId: CAMPAIGN_ID,
    kind: 'pin',
    status: 'active',
    lat: 40.6727,
    lng: -73.9833,
    locationLabel: '5th Ave & 3rd St',
    areaIds: { neighborhood: buildId(9011), zip: buildId(9012), borough: buildId(9013) },
    areaNames: { neighborhood: 'Park Slope', zip: '11215', borough: 'Brooklyn' },
    isAreaPending: false,
    bags: 3,
    pounds: 0,
    distanceM: null,
    routeOutline: null,
    note: null,
    photoUrls: [],
    thumbnailUrls: [],
    points: 30,
    bonusPoints: 0,
    pointsCap: null,
    userId: USER_ID,
    author: { id: USER_ID, displayName: 'Ada', avatarUrl: null },
    anonymityReason: null,
    isMine: true,
    groupId: null,
    groupName: null,
    eventId: null,
    eventTitle: null,
    reportId: null,
    loggedAt: '2027-01-02T15:00:00Z',
    createdAt: '2027-01-02T15:00:00Z',
    ...overrides,
  };
}

export function buildContributionItem(overrides: Partial<ContributionItem> = {}): ContributionItem {
  return {
    id: CONTRIBUTION_ID,
    kind: 'contribution',
    campaignId: CAMPAIGN_ID,
    position: { lat: 40.6727, lng: -73.9833 },
    bags: 3,
    pounds: 0,
    note: '',
    photos: [],
    groupId: null,
    savedAt: '2027-01-02T15:00:00.000Z',
    sequence: 1,
    refusalCode: null,
    ...overrides,
  };
}
