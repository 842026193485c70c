import type { ReactElement } from 'react';

import { useGetDailyPointsQuery } from '../api/generated/endpoints';
import { ClaimedReportsCache } from '../components/reports/ClaimedReportsCache';
import { useEventSync } from '../hooks/events/useEventSync';
import { useRewardsSync } from '../hooks/rewards/useRewardsSync';
import { useActiveCampaign } from '../hooks/useActiveCampaign';
import { useMyGroups } from '../hooks/useMyGroups';
import { useLiveSocket } from '../live/useLiveSocket';
import { useIncomingNotifications } from '../notifications/useIncomingNotifications';
import { useNotificationTaps } from '../notifications/useNotificationTaps';
import { useQueueToasts } from '../offline/useQueueToasts';
import { useRouteRecorder } from '../recording/useRouteRecorder';

/** Runs the hooks that are active on every screen. They can navigate and show toasts. */
export function SessionEffects(): ReactElement {
  useLiveSocket();
  useIncomingNotifications();
  useNotificationTaps();
  useEventSync();
  useRewardsSync();
  // Keeps the list cached, so that a cleanup logged offline can count for a group.
  useMyGroups();
  // Keeps today's total cached, so that the points preview applies the daily cap offline.
  useGetDailyPointsQuery({ campaignId: useActiveCampaign().id });
  useQueueToasts();
  useRouteRecorder();
  return <ClaimedReportsCache />;
}
