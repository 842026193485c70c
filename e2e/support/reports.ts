import { randomUUID } from 'node:crypto';

import type { ReportCreate, ReportRead } from '../../src/api/generated/endpoints';
import { callApi, uploadPhoto, type Account } from './api';
import { PARK_SLOPE } from './positions';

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
