import { skipToken } from '@reduxjs/toolkit/query';

import { type PresenceRead, useListPresencesQuery } from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useLiveRefetch, usePollingInterval } from './liveUpdates';
import type { SnappedViewport } from './snapViewport';

const PRESENCE_POLLING_INTERVAL_MS = 30_000;

/** Returns who is out cleaning, those near `viewport` first. */
export function usePresences(viewport: SnappedViewport | null): PresenceRead[] {
  const { id: campaignId } = useActiveCampaign();
  const query = useListPresencesQuery(
    viewport
      ? {
          campaignId,
          west: viewport.west,
          south: viewport.south,
          east: viewport.east,
          north: viewport.north,
        }
      : skipToken,
    { pollingInterval: usePollingInterval(PRESENCE_POLLING_INTERVAL_MS) },
  );
  useLiveRefetch(query, (message) => message.kind === 'presence');

  // Presence is about the present, so a list that can no longer be refreshed is dropped.
  return query.error ? [] : (query.data?.items ?? []);
}
