import { useCallback, useEffect, useState } from 'react';

import type { LatLng, MapCameraTarget } from '../../platform/mapTypes';
import type { ActivityItem } from './activityItems';
import { computeSelectionPadding, type SheetLayout } from './sheetLayout';
import { STREET_ZOOM } from './useMapCamera';
import type { ItemReference } from './useOpenItemDetail';

export type MapSelection =
  | { type: 'feed' }
  | { type: 'item'; item: ItemReference; position: LatLng; zoom?: number }
  | { type: 'stack'; gridZoom: number; cells: string[]; position: LatLng };

interface MapSelectionState {
  /** Keeps its value after the sheet closes, so that the content stays during the animation. */
  selection: MapSelection;
  isSheetOpen: boolean;
  openSheet: (selection: MapSelection) => void;
  showFeedItem: (item: ActivityItem) => void;
  closeSheet: () => void;
}

/** Tracks what the map's sheet shows, and centers the selected pin between the header and the sheet. */
export function useMapSelection(
  moveCamera: (target: MapCameraTarget) => void,
  { mapHeight, headerHeight, preferredSheetHeight }: SheetLayout,
): MapSelectionState {
  const [selection, setSelection] = useState<MapSelection>({ type: 'feed' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  useEffect(() => {
    if (!isSheetOpen || selection.type === 'feed') return;
    const isList = selection.type === 'stack';
    moveCamera({
      center: selection.position,
      zoom: isList ? undefined : selection.zoom,
      padding: computeSelectionPadding(
        { mapHeight, headerHeight, preferredSheetHeight },
        { isList },
      ),
    });
  }, [isSheetOpen, selection, mapHeight, headerHeight, preferredSheetHeight, moveCamera]);

  const openSheet = useCallback((nextSelection: MapSelection) => {
    setSelection(nextSelection);
    setIsSheetOpen(true);
  }, []);

  const showFeedItem = useCallback(
    ({ kind, id, lat, lng }: ActivityItem) =>
      openSheet({
        type: 'item',
        item: { kind, id },
        position: { lat, lng },
        zoom: STREET_ZOOM - 1,
      }),
    [openSheet],
  );

  const closeSheet = useCallback(() => setIsSheetOpen(false), []);

  return { selection, isSheetOpen, openSheet, showFeedItem, closeSheet };
}
