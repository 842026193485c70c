import { useMemo } from 'react';

import { useListMyGroupsQuery, type GroupSummary } from '../api/generated/endpoints';
import { useActiveCampaign } from './useActiveCampaign';

interface MyGroups {
  /** The groups that the user belongs to. Undefined until loaded. */
  groups: GroupSummary[] | undefined;
  /** The groups that the user has asked to join. Undefined until loaded. */
  requestedGroups: GroupSummary[] | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** The user's groups in the active campaign. The latest response is also available offline. */
export function useMyGroups(): MyGroups {
  const campaignId = useActiveCampaign().id;
  const { currentData, isError, refetch } = useListMyGroupsQuery({ campaignId });
  const lists = useMemo(
    () => ({
      groups: currentData?.items.filter((group) => group.myRole !== null),
      requestedGroups: currentData?.items.filter((group) => group.hasPendingRequest),
    }),
    [currentData],
  );
  return { ...lists, isError, refetch };
}
