import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CampaignEndedNotice } from '../../components/campaigns/CampaignEndedNotice';
import { Notice } from '../../components/common/Notice';
import { BaseMap } from '../../components/map/BaseMap';
import { isInsideBounds } from '../../components/map/mapGeometry';
import { SyncBanner } from '../../components/offline/SyncBanner';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useOpenQueueItem } from '../../hooks/useOpenQueueItem';
import type { LatLng, MapPressEvent } from '../../platform/mapTypes';
import { spacing } from '../../styles/tokens';
import { AddButton } from './AddButton';
import { FeedCard } from './FeedCard';
import { FilterChips } from './FilterChips';
import { LocateButton } from './LocateButton';
import { MapControls } from './MapControls';
import { DEFAULT_MAP_FILTERS, useMapFilters } from './mapFilters';
import { MapHeader } from './MapHeader';
import type { ActivityPin } from './mapPins';
import { SelectionSheet } from './SelectionSheet';
import { snapViewport } from './snapViewport';
import { useMapActivity } from './useMapActivity';
import { NEIGHBORHOOD_ZOOM, STREET_ZOOM, useMapCamera } from './useMapCamera';
import { useMapContent } from './useMapContent';
import { useMapSelection } from './useMapSelection';
import { usePresences } from './usePresences';

const CLUSTER_ZOOM_STEP = 2;

/** Returns the zoom that a tap on a cluster leads to. */
function getClusterZoom(currentZoom: number): number {
  const wholeZoom = Math.round(currentZoom);
  return wholeZoom >= NEIGHBORHOOD_ZOOM ? STREET_ZOOM : wholeZoom + CLUSTER_ZOOM_STEP;
}

export function MapScreen({ route }: TabScreenProps<'Map'>): ReactElement {
  const focus = route.params?.focus;
  const navigation = useAppNavigation();
  const openQueueItem = useOpenQueueItem();
  const campaign = useActiveCampaign();
  const isReadOnly = campaign.status === 'ended';
  const isOnline = useIsOnline();
  const [filters, setFilters] = useMapFilters();
  const [mapHeight, setMapHeight] = useState(0);
  const [headerContentHeight, setHeaderContentHeight] = useState(0);
  const headerHeight = useSafeAreaInsets().top + headerContentHeight;
  const [preferredSheetHeight, setPreferredSheetHeight] = useState(0);
  const [cardOffset, setCardOffset] = useState(0);

  const { fix } = useCurrentPosition({ enabled: useIsFocused() });
  const {
    cameraRef,
    initialCamera,
    viewport,
    moveCamera,
    handleGestureStart,
    handleViewportChange,
  } = useMapCamera(fix);
  const { selection, isSheetOpen, openSheet, showFeedItem, closeSheet } = useMapSelection(
    moveCamera,
    { mapHeight, headerHeight, preferredSheetHeight },
  );
  const zoom = viewport?.zoom ?? NEIGHBORHOOD_ZOOM;
  const snappedViewport = viewport && snapViewport(viewport);

  const { activity, newPositions, isError, refetch } = useMapActivity(snappedViewport, filters);
  const presences = usePresences(snappedViewport);
  const { pins, pendingPins, overlays } = useMapContent({
    activity,
    newPositions,
    filters,
    zoom,
    selection: isSheetOpen ? selection : null,
  });
  const visibleCleanupCount = pins
    .filter((pin) => viewport && isInsideBounds(pin, viewport.bounds))
    .reduce((count, pin) => count + pin.cleanupCount, 0);

  useEffect(() => {
    if (focus) moveCamera({ center: focus, zoom: STREET_ZOOM });
  }, [focus, moveCamera]);

  function handlePinPress({ id, kind, lat, lng, cells }: ActivityPin): void {
    const position = { lat, lng };
    if (kind !== 'cluster') {
      openSheet({ type: 'item', item: { kind, id }, position });
    } else if (activity && snappedViewport && snappedViewport.zoom >= STREET_ZOOM) {
      openSheet({ type: 'stack', gridZoom: activity.gridZoom, cells, position });
    } else {
      closeSheet();
      moveCamera({ center: position, zoom: getClusterZoom(zoom) });
    }
  }

  function handleMapPress({ position, featureProperties: [feature] }: MapPressEvent): void {
    const pendingPin = pendingPins.find(({ id }) => id === feature?.id);
    const pin = pins.find(({ id }) => id === feature?.id);
    const route = activity?.routes.find(({ id }) => id === feature?.id);
    if (pendingPin) openQueueItem(pendingPin);
    else if (pin) handlePinPress(pin);
    else if (route) openSheet({ type: 'item', item: { kind: 'cleanup', id: route.id }, position });
    else closeSheet();
  }

  function handleMapLongPress(position: LatLng): void {
    closeSheet();
    navigation.navigate('LogCleanup', { position });
  }

  return (
    <View
      style={styles.screen}
      onLayout={({ nativeEvent }) => setMapHeight(nativeEvent.layout.height)}
    >
      <BaseMap
        ref={cameraRef}
        aria-label={`Map of ${campaign.name}. The live feed lists its activity.`}
        testID="map"
        initialCamera={initialCamera}
        overlays={overlays}
        userPosition={fix}
        creditPosition={{ bottom: cardOffset + spacing.sm, left: spacing.lg }}
        onGestureStart={handleGestureStart}
        onViewportChange={handleViewportChange}
        onPress={handleMapPress}
        onLongPress={isReadOnly ? undefined : handleMapLongPress}
      />
      <MapControls
        isSheetOpen={isSheetOpen}
        onHeaderHeightChange={setHeaderContentHeight}
        onCardOffsetChange={setCardOffset}
        header={
          <>
            <MapHeader isLive={isOnline && !isError && !isReadOnly} />
            <FilterChips filters={filters} onChange={setFilters} />
          </>
        }
        notices={
          <>
            <SyncBanner />
            <CampaignEndedNotice />
            {isOnline && isError && (
              <Notice
                message="Couldn't update the map."
                actionLabel="Try again"
                onAction={refetch}
              />
            )}
          </>
        }
        buttons={
          <>
            <LocateButton
              userPosition={fix}
              onLocate={(center) => moveCamera({ center, zoom: Math.max(zoom, NEIGHBORHOOD_ZOOM) })}
            />
            {!isReadOnly && <AddButton />}
          </>
        }
        card={
          <FeedCard
            filters={filters}
            presences={presences}
            visibleCleanupCount={visibleCleanupCount}
            hasPendingPins={pendingPins.length > 0}
            onExpand={() => openSheet({ type: 'feed' })}
            onResetFilters={() => setFilters({ ...DEFAULT_MAP_FILTERS, period: filters.period })}
          />
        }
      />
      <SelectionSheet
        visible={isSheetOpen}
        selection={selection}
        filters={filters}
        presences={presences}
        headerHeight={headerHeight}
        onPreferredHeightChange={setPreferredSheetHeight}
        onSelectFeedItem={showFeedItem}
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, overflow: 'hidden' } });
