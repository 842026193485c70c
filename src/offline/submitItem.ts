import { generatedApi, type ContributionRead } from '../api/generated/endpoints';
import type { AppThunk } from '../store/types';
import type { ContributionItem, QueueItem } from './queueItem';

function submitContribution(
  { id, campaignId, position, bags, pounds, note, groupId, savedAt }: ContributionItem,
  photoUrls: string[],
): AppThunk<Promise<ContributionRead>> {
  const request = generatedApi.endpoints.createContribution.initiate(
    {
      contributionCreate: {
        id,
        campaignId,
        kind: 'pin',
        ...position,
        bags,
        pounds,
        note,
        groupId,
        photoUrls,
        loggedAt: savedAt,
      },
    },
    { track: false },
  );
  return (dispatch) => dispatch(request).unwrap();
}

/** Makes an item's API request. Resolves with the contribution that it created, if any. */
export function submitItem(
  item: QueueItem,
  photoUrls: string[],
): AppThunk<Promise<ContributionRead | null>> {
  switch (item.kind) {
    case 'contribution':
      return submitContribution(item, photoUrls);
  }
}
