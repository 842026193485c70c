import type { ReportRead } from '../../src/api/generated/endpoints';
import type { ReportItem } from '../../src/offline/queueItem';
import { CAMPAIGN_ID } from './campaigns';
import { buildId } from './ids';

export const REPORT_ID = buildId(9501);

export function buildReport(overrides: Partial<ReportRead> = {}): ReportRead {
  return {
    id: REPORT_ID,
    campaignId: CAMPAIGN_ID,
    lat: 40.6727,
    lng: -73.9833,
    locationLabel: '5th Ave & 3rd St',
    areaIds: { neighborhood: buildId(9011), zip: buildId(9012), borough: buildId(9013) },
    areaNames: { neighborhood: 'Park Slope', zip: '11215', borough: 'Brooklyn' },
    size: 'medium',
    status: 'open',
    photoUrl: '/media/report.jpg',
    thumbnailUrl: '/media/report-thumbnail.jpg',
    isMine: false,
    isClaimedByMe: false,
    createdAt: '2027-01-02T15:00:00Z',
    expiresAt: '2027-02-01T15:00:00Z',
    reporterId: buildId(9502),
    reporter: { id: buildId(9502), displayName: 'Ben', avatarUrl: null },
    claimedBy: null,
    claimer: null,
    claimedAt: null,
    claimExpiresAt: null,
    cleanedAt: null,
    contributionId: null,
    cleanup: null,
    beforePhotoUrl: null,
    afterPhotoUrl: null,
    ...overrides,
  };
}

/** A report that the signed-in user has just claimed. */
export function buildClaimedReport(overrides: Partial<ReportRead> = {}): ReportRead {
  return buildReport({
    status: 'claimed',
    isClaimedByMe: true,
    claimExpiresAt: new Date(Date.now() + 48 * 3_600_000).toISOString(),
    ...overrides,
  });
}

export function buildReportItem(overrides: Partial<ReportItem> = {}): ReportItem {
  return {
    id: REPORT_ID,
    kind: 'report',
    campaignId: CAMPAIGN_ID,
    position: { lat: 40.6727, lng: -73.9833 },
    size: 'medium',
    photos: [`${buildId(9503)}.jpg`],
    savedAt: '2027-01-02T15:00:00.000Z',
    sequence: 1,
    refusalCode: null,
    ...overrides,
  };
}
