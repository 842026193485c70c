import { getMessageForCode } from '../api/errorMessages';
import type { LatLng } from '../platform/mapTypes';
import { joinDetails } from '../utils/formatAmount';
import { useReverseGeocode } from './useReverseGeocode';

export interface LocationLabel {
  /** The street or, without one, the neighborhood. Null while unknown. */
  title: string | null;
  subtitle: string;
  /** A hint only: the server decides when the item is saved. */
  isOutsideRegion: boolean;
}

/** Names a position that is not saved yet. Sends nothing while location sharing is off. */
export function useLocationLabel(position: LatLng | null): LocationLabel {
  const { result, isFetching, isOutsideRegion } = useReverseGeocode(position);

  if (isOutsideRegion) {
    return { title: null, subtitle: getMessageForCode('outside_region'), isOutsideRegion: true };
  }
  if (!result) {
    const subtitle = isFetching ? 'Finding the street…' : 'Street added after saving';
    return { title: null, subtitle, isOutsideRegion: false };
  }
  const { neighborhood, zip, borough } = result.areaNames;
  return {
    title: result.label ?? neighborhood,
    subtitle: joinDetails([result.label ? neighborhood : borough, zip]) || 'Area pending',
    isOutsideRegion: false,
  };
}
