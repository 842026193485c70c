import { type MilestoneLadder, useListMilestoneLaddersQuery } from '../api/generated/endpoints';
import { useActiveCampaign } from './useActiveCampaign';

interface MilestoneLadders {
  /** Undefined until loaded. */
  ladders: MilestoneLadder[] | undefined;
  isError: boolean;
  refetch: () => Promise<unknown>;
}

/** The user's progress in the active campaign. The latest response is also available offline. */
export function useMilestoneLadders(): MilestoneLadders {
  const campaignId = useActiveCampaign().id;
  const { currentData, isError, refetch } = useListMilestoneLaddersQuery({ campaignId });
  return { ladders: currentData?.items, isError, refetch };
}
