import { cacheReport } from '../api/cacheReport';
import { generatedApi, type ContributionRead } from '../api/generated/endpoints';
import type { AppThunk } from '../store/types';
import type { ContributionItem, QueueItem, ReportItem } from './queueItem';

const { createContribution, createReport, createReportCleanup } = generatedApi.endpoints;
const UNTRACKED = { track: false };

function submitContribution(
  item: ContributionItem,
  photoUrls: string[],
): AppThunk<Promise<ContributionRead>> {
  const { id, campaignId, position, bags, pounds, note, groupId, route, reportId } = item;
  const fields = { id, bags, pounds, note, groupId, loggedAt: item.savedAt };

  return (dispatch) => {
    if (reportId) {
      const beforeIndex = item.photos.findIndex((photo) => photo === item.beforePhoto);
      const reportCleanupCreate = {
        ...fields,
        beforePhotoUrl: photoUrls[beforeIndex],
        photoUrls: photoUrls.filter((_, index) => index !== beforeIndex),
      };
      return dispatch(
        createReportCleanup.initiate({ reportId, reportCleanupCreate }, UNTRACKED),
      ).unwrap();
    }
    const location = route
      ? { kind: 'route' as const, route }
      : { kind: 'pin' as const, ...position };
    const contributionCreate = { ...fields, ...location, campaignId, photoUrls };
    return dispatch(createContribution.initiate({ contributionCreate }, UNTRACKED)).unwrap();
  };
}

function submitReport(
  { id, campaignId, position, size, savedAt }: ReportItem,
  [photoUrl = '']: string[],
): AppThunk<Promise<null>> {
  return async (dispatch) => {
    const reportCreate = { id, campaignId, ...position, size, photoUrl, loggedAt: savedAt };
    const report = await dispatch(createReport.initiate({ reportCreate }, UNTRACKED)).unwrap();
    if (report.status !== 'hidden') dispatch(cacheReport(report));
    return null;
  };
}

/** Makes an item's API request. Resolves with the contribution that it created, if any. */
export function submitItem(
  item: QueueItem,
  photoUrls: string[],
): AppThunk<Promise<ContributionRead | null>> {
  switch (item.kind) {
    case 'contribution':
      return submitContribution(item, photoUrls);
    case 'report':
      return submitReport(item, photoUrls);
  }
}
