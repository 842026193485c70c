import { PIN_SIZE } from '../../components/map/pinImages';
import { type MapPadding, NO_MAP_PADDING } from '../../platform/mapTypes';
import { spacing } from '../../styles/tokens';

/** The height of a list's sheet, as a share of the largest sheet height. */
export const LIST_HEIGHT_FRACTION = 0.9;

export interface SheetLayout {
  mapHeight: number;
  /** The distance from the top of the map to the bottom of the chips and banners. */
  headerHeight: number;
  /** The height that would fit the sheet's content. */
  preferredSheetHeight: number;
}

/** Returns the highest position of the sheet, which leaves room for a pin below the header. */
export function computeSheetTopInset(headerHeight: number): number {
  return headerHeight + PIN_SIZE.visibleHeight + spacing.lg;
}

/** Returns the camera padding that centers a pin's image between the header and the sheet. */
export function computeSelectionPadding(
  { mapHeight, headerHeight, preferredSheetHeight }: SheetLayout,
  { isList = false } = {},
): MapPadding {
  const maxSheetHeight = Math.max(0, mapHeight - computeSheetTopInset(headerHeight));
  return {
    ...NO_MAP_PADDING,
    top: headerHeight + PIN_SIZE.visibleHeight,
    bottom: isList
      ? Math.round(maxSheetHeight * LIST_HEIGHT_FRACTION)
      : Math.min(preferredSheetHeight, maxSheetHeight),
  };
}
