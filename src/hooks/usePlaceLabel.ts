import { getMessageForCode } from '../api/errorMessages';
import type { LatLng } from '../platform/mapTypes';
import { joinDetails } from '../utils/formatAmount';
import { useReverseGeocode } from './useReverseGeocode';

export interface PlaceLabel {
  /** The street or, without one, the neighborhood. Null while unknown. */
  title: string | null;
  subtitle: string;
  /** A hint only: the server decides when the item is saved. */
  isOutsideRegion: boolean;
}

/** Names a position that is not saved yet. Sends nothing while location sharing is off. */
export function usePlaceLabel(position: LatLng | null): PlaceLabel {
  const { result: place, isFetching, isOutsideRegion } = useReverseGeocode(position);

  if (isOutsideRegion) {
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
