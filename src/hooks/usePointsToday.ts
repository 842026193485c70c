import { useGetDailyPointsQuery } from '../api/generated/endpoints';
import { selectQueueItems } from '../offline/queueSlice';
import { useAppSelector } from '../store/hooks';
import { estimatePointsToday, type PointsById } from '../utils/dailyPoints';
import { useActiveCampaign } from './useActiveCampaign';
import { useNow } from './useNow';

/** A change on this device invalidates the response, so only another device can outdate it. */
const MAX_CACHE_AGE_SECONDS = 60;

/** Returns the points of each of today's cleanups, queued ones included. Empty until first loaded. */
export function usePointsToday(): PointsById {
  const { currentData } = useGetDailyPointsQuery(
    { campaignId: useActiveCampaign().id },
    { refetchOnMountOrArgChange: MAX_CACHE_AGE_SECONDS },
  );
  const queueItems = useAppSelector(selectQueueItems);
  const now = useNow();
  return currentData ? estimatePointsToday(currentData, queueItems, now) : {};
}
