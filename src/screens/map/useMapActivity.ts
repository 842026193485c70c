import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useState } from 'react';
import * as z from 'zod';

import { type MapActivity, useGetMapActivityQuery } from '../../api/generated/endpoints';
import { zMapActivity } from '../../api/generated/zod';
import { isInsideBounds } from '../../components/map/mapGeometry';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { LiveMessage } from '../../live/liveMessages';
import type { LatLng } from '../../platform/mapTypes';
import type { StoredValueDefinition } from '../../storage/storedValue';
import { isActivityMessage, useLiveRefetch, usePollingInterval } from './liveUpdates';
import type { MapFilters } from './mapFilters';
import { findGrownMarkers } from './mapPins';
import type { SnappedViewport } from './snapViewport';

const LAST_ACTIVITY: StoredValueDefinition<{ campaignId: string; activity: MapActivity }> = {
  key: 'lastMapActivity',
  version: 1,
  schema: z.object({ campaignId: z.string(), activity: zMapActivity }),
};

interface MapActivityState {
  /** The latest response, which is that of earlier bounds while loading or offline. */
  activity: MapActivity | undefined;
  /** Where the latest update of the same bounds and filters added items. */
  newPositions: LatLng[];
  isError: boolean;
  refetch: () => unknown;
}

function useNewPositions(queryKey: string, activity: MapActivity | undefined): LatLng[] {
  const [previous, setPrevious] = useState({ queryKey, activity });
  const [newPositions, setNewPositions] = useState<LatLng[]>([]);
  if (activity && activity !== previous.activity) {
    setPrevious({ queryKey, activity });
    if (previous.queryKey === queryKey && previous.activity?.gridZoom === activity.gridZoom) {
      setNewPositions(findGrownMarkers(previous.activity.markers, activity.markers));
    }
  }
  return newPositions;
}

export function useMapActivity(
  viewport: SnappedViewport | null,
  filters: MapFilters,
): MapActivityState {
  const { id: campaignId } = useActiveCampaign();
  const [lastActivity, storeLastActivity] = useStoredValue(LAST_ACTIVITY);
  const args = viewport && { campaignId, ...viewport, ...filters };
  const query = useGetMapActivityQuery(args ?? skipToken, {
    pollingInterval: usePollingInterval(),
  });
  const { currentData } = query;
  const newPositions = useNewPositions(JSON.stringify(args), currentData);

  function isInViewport({ lat, lng }: LiveMessage): boolean {
    return (
      viewport === null || lat === null || lng === null || isInsideBounds({ lat, lng }, viewport)
    );
  }
  useLiveRefetch(query, (message) => isActivityMessage(message) && isInViewport(message));

  useEffect(() => {
    if (currentData) storeLastActivity({ campaignId, activity: currentData });
  }, [campaignId, currentData, storeLastActivity]);

  const storedActivity =
    lastActivity?.campaignId === campaignId ? lastActivity.activity : undefined;
  return {
    activity: query.data ?? storedActivity,
    newPositions,
    // Unlike `isError`, `error` stays set while the next poll is in flight.
    isError: query.error !== undefined,
    refetch: query.refetch,
  };
}
