import { useCallback, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type LatLng, type MapCameraTarget, NO_MAP_PADDING } from '../../platform/mapTypes';
import type { ActivityItem } from './activityItems';
import { STREET_ZOOM } from './useMapCamera';
import type { ItemReference } from './useOpenItemDetail';

/** The height of the pills, the chips and a pin, which stay above the selected position. */
const TOP_CLEARANCE = 165;
const SHEET_HEIGHT_FRACTION = 0.52;

export type MapSelection =
  | { type: 'feed' }
  | { type: 'item'; item: ItemReference; position: LatLng }
  | { type: 'stack'; gridZoom: number; cells: string[]; position: LatLng };

interface MapSelectionState {
  /** Keeps its value after the sheet closes, so that the content stays during the animation. */
  selection: MapSelection;
  isSheetOpen: boolean;
  openSheet: (selection: MapSelection, zoom?: number) => void;
  showFeedItem: (item: ActivityItem) => void;
  closeSheet: () => void;
}

/** Tracks what the map's sheet shows, and keeps the selected position in view above the sheet. */
export function useMapSelection(moveCamera: (target: MapCameraTarget) => void): MapSelectionState {
  const top = useSafeAreaInsets().top + TOP_CLEARANCE;
  const bottom = Math.round(useWindowDimensions().height * SHEET_HEIGHT_FRACTION);
  const [selection, setSelection] = useState<MapSelection>({ type: 'feed' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = useCallback(
    (nextSelection: MapSelection, zoom?: number) => {
      setSelection(nextSelection);
      setIsSheetOpen(true);
      if (nextSelection.type !== 'feed') {
        const padding = { ...NO_MAP_PADDING, top, bottom };
        moveCamera({ center: nextSelection.position, zoom, padding });
      }
    },
    [moveCamera, top, bottom],
  );

  const showFeedItem = useCallback(
    ({ kind, id, lat, lng }: ActivityItem) =>
      openSheet({ type: 'item', item: { kind, id }, position: { lat, lng } }, STREET_ZOOM - 1),
    [openSheet],
  );

  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  return { selection, isSheetOpen, openSheet, showFeedItem, closeSheet };
}
