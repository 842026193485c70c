import { skipToken } from '@reduxjs/toolkit/query';

import { getMessageForCode } from '../api/errorMessages';
import { useReverseGeocodeQuery } from '../api/generated/endpoints';
import { isInsideBounds } from '../components/map/mapGeometry';
import type { LatLng } from '../platform/mapTypes';
import { joinDetails } from '../utils/formatAmount';
import { useActiveCampaign } from './useActiveCampaign';
import { useCurrentUser } from './useCurrentUser';

export interface PlaceLabel {
  /** The street or, without one, the neighborhood. Null while unknown. */
  title: string | null;
  subtitle: string;
  /** A hint only: the server decides when the item is saved. */
  isOutsideRegion: boolean;
}

/** Rounds to about 10 m, so that nearby positions share one cached response. */
function roundPosition({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(4)), lng: Number(lng.toFixed(4)) };
}

/** Names a position that is not saved yet. Sends nothing while location sharing is off. */
export function usePlaceLabel(position: LatLng | null): PlaceLabel {
  const { id: campaignId, region } = useActiveCampaign();
  const { locationShare } = useCurrentUser();
  const isOutsideBounds = position !== null && !isInsideBounds(position, region);
  const { currentData: place, isFetching } = useReverseGeocodeQuery(
    position && !isOutsideBounds && locationShare !== 'off'
      ? { reverseGeocodeRequest: { campaignId, ...roundPosition(position) } }
      : skipToken,
    { refetchOnMountOrArgChange: false, refetchOnFocus: false },
  );

  if (isOutsideBounds || place?.isInsideRegion === false) {
    return { title: null, subtitle: getMessageForCode('outside_region'), isOutsideRegion: true };
  }
  if (!place) {
    const subtitle = isFetching ? 'Finding the street…' : 'Street added after saving';
    return { title: null, subtitle, isOutsideRegion: false };
  }
  const { neighborhood, zip, borough } = place.areaNames;
  return {
    title: place.label ?? neighborhood,
    subtitle: joinDetails([place.label ? neighborhood : borough, zip]) || 'Area pending',
    isOutsideRegion: false,
  };
}
