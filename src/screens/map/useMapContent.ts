import { useMemo } from 'react';

import type { MapActivity } from '../../api/generated/endpoints';
import { buildPinOverlay } from '../../components/map/overlays';
import { useTheme } from '../../context/ThemeContext';
import { type PendingPin, selectPendingPins } from '../../offline/queueSlice';
import type { LatLng, MapOverlay } from '../../platform/mapTypes';
import { useAppSelector } from '../../store/hooks';
import { buildPinsOverlay, buildRoutesOverlay } from './activityOverlays';
import type { MapFilters } from './mapFilters';
import { type ActivityPin, buildActivityPins, getPinImage } from './mapPins';
import type { MapSelection } from './useMapSelection';
import { usePulseOverlay } from './usePulseOverlay';

interface MapContentOptions {
  activity: MapActivity | undefined;
  newPositions: LatLng[];
  filters: MapFilters;
  zoom: number;
  selection: MapSelection | null;
}

interface MapContent {
  pins: ActivityPin[];
  pendingPins: PendingPin[];
  overlays: MapOverlay[];
}

/** Combines the server's activity, the upload queue and the selection into what the map draws. */
export function useMapContent({
  activity,
  newPositions,
  filters,
  zoom,
  selection,
}: MapContentOptions): MapContent {
  const theme = useTheme();
  const queuedPins = useAppSelector(selectPendingPins);
  const pulseOverlay = usePulseOverlay(newPositions);
  const selected = selection?.type === 'item' ? selection : null;

  const pins = useMemo(
    () => buildActivityPins(activity?.markers ?? [], filters, zoom),
    [activity, filters, zoom],
  );
  // After a lost response, an item is both in the queue and on the server.
  const pendingPins = useMemo(
    () => queuedPins.filter(({ id }) => !pins.some((pin) => pin.id === id)),
    [queuedPins, pins],
  );

  const staticOverlays = useMemo(() => {
    const selectedPin = pins.find((pin) => pin.id === selected?.item.id);
    // An item chosen from the feed can be inside a cluster or outside the period.
    const selectedImage = (selectedPin && getPinImage(selectedPin)) ?? selected?.item.kind;
    return [
      buildRoutesOverlay(filters.includeCleanups ? (activity?.routes ?? []) : [], theme),
      buildPinsOverlay(
        pins.filter((pin) => pin !== selectedPin),
        pendingPins,
        theme,
      ),
      buildPinOverlay('selected-pin', selected?.position ?? null, selectedImage ?? 'cleanup'),
    ];
  }, [activity, filters, pins, pendingPins, selected, theme]);

  const overlays = useMemo(() => [pulseOverlay, ...staticOverlays], [pulseOverlay, staticOverlays]);

  return { pins, pendingPins, overlays };
}
