import { skipToken } from '@reduxjs/toolkit/query';

import { type ReverseGeocodeRead, useReverseGeocodeQuery } from '../api/generated/endpoints';
import { isInsideBounds } from '../components/map/mapGeometry';
import type { LatLng } from '../platform/mapTypes';
import { useActiveCampaign } from './useActiveCampaign';
import { useCurrentUser } from './useCurrentUser';

interface ReverseGeocodeState {
  result: ReverseGeocodeRead | undefined;
  /** `result` or, while that is loading, the result for the previous position. */
  lastResult: ReverseGeocodeRead | undefined;
  isFetching: boolean;
  isOutsideRegion: boolean;
}

/** Rounds to about 10 m, so that nearby positions share one cached response. */
function roundPosition({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

/** Looks up the label and areas of `position`. Sends nothing while location sharing is off. */
export function useReverseGeocode(position: LatLng | null): ReverseGeocodeState {
  const { id: campaignId, region } = useActiveCampaign();
  const { locationShare } = useCurrentUser();
  const isOutsideBounds = position !== null && !isInsideBounds(position, region);
  const isEnabled = position !== null && !isOutsideBounds && locationShare !== 'off';
  const { currentData, data, isFetching } = useReverseGeocodeQuery(
    isEnabled ? { reverseGeocodeRequest: { campaignId, ...roundPosition(position) } } : skipToken,
    { refetchOnMountOrArgChange: false, refetchOnFocus: false },
  );

  return {
    result: currentData,
    lastResult: isEnabled ? data : undefined,
    isFetching,
    isOutsideRegion: isOutsideBounds || currentData?.isInsideRegion === false,
  };
}
