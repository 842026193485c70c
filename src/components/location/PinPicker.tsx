import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { useLocationLabel } from '../../hooks/useLocationLabel';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { LatLng, MapCameraHandle, MapViewport } from '../../platform/mapTypes';
import type { StoredValueDefinition } from '../../storage/storedValue';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Row';
import { Screen } from '../common/Screen';
import { BaseMap } from '../map/BaseMap';
import { isInsideBounds } from '../map/mapGeometry';
import { MapPin } from '../map/MapPin';
import type { PinKind } from '../map/pinImages';
import { locationValueSchema } from './locationValue';
import { LocationLabelText } from './LocationLabelText';

const STREET_ZOOM = 16.5;
const TAP_ZOOM_STEP = 2.5;
const CAMERA_DURATION_MS = 300;

/** Where the map starts without a position, so that a user without GPS need not pan each time. */
const LAST_PIN: StoredValueDefinition<LatLng> = {
  key: 'lastPin',
  version: 1,
  schema: locationValueSchema.shape.position.unwrap(),
};

interface PinPickerProps {
  initialPosition: LatLng | null;
  pinKind: PinKind;
  onConfirm: (position: LatLng) => void;
  onSearch: () => void;
  onClose: () => void;
}

/** The user drags or taps the map to move it under a pin that is fixed at its center. */
export function PinPicker({
  initialPosition,
  pinKind,
  onConfirm,
  onSearch,
  onClose,
}: PinPickerProps): ReactElement {
  const { region } = useActiveCampaign();
  const { fix } = useCurrentPosition();
  const [lastPin, setLastPin] = useStoredValue(LAST_PIN);
  const cameraRef = useRef<MapCameraHandle>(null);
  // Outside the region the map is blank, and the last pin can be another campaign's.
  const [startPosition] = useState(
    () =>
      [initialPosition, lastPin].find((position) => position && isInsideBounds(position, region)) ??
      null,
  );
  const isAwaitingFixRef = useRef(initialPosition === null);
  const [viewport, setViewport] = useState<MapViewport | null>(null);
  const [isMoving, setIsMoving] = useState(false);
  const center = viewport?.center ?? startPosition;
  const locationLabel = useLocationLabel(center);

  useEffect(() => {
    if (!isAwaitingFixRef.current || !fix || !isInsideBounds(fix, region)) return;
    isAwaitingFixRef.current = false;
    cameraRef.current?.moveCamera({ center: fix, zoom: STREET_ZOOM }, 0);
  }, [fix, region]);

  function handleGestureStart(): void {
    isAwaitingFixRef.current = false;
    setIsMoving(true);
  }

  function centerMap(position: LatLng, zoom: number): void {
    isAwaitingFixRef.current = false;
    // Confirming during the animation must use its destination.
    setViewport((current) => current && { ...current, center: position });
    cameraRef.current?.moveCamera({ center: position, zoom }, CAMERA_DURATION_MS);
  }

  function handleMapPress(position: LatLng): void {
    const zoom = viewport?.zoom ?? STREET_ZOOM;
    centerMap(position, Math.max(zoom, Math.min(zoom + TAP_ZOOM_STEP, STREET_ZOOM)));
  }

  function confirmPosition({ lat, lng }: LatLng): void {
    setLastPin({ lat, lng });
    onConfirm({ lat, lng });
  }

  const footer = (
    <>
      <Row style={[styles.locationLabel, isMoving && styles.outdated]}>
        <LocationLabelText {...locationLabel} title={locationLabel.title ?? 'Dropped pin'} />
      </Row>
      <Button
        label="Use this spot"
        disabled={!center || isMoving}
        onPress={() => center && confirmPosition(center)}
      />
    </>
  );

  return (
    <Screen
      scroll={false}
      title="Drop a pin"
      onClose={onClose}
      actions={<IconButton icon={Search} aria-label="Search for an address" onPress={onSearch} />}
      footer={footer}
    >
      <BaseMap
        ref={cameraRef}
        aria-label="Map with the pin at its center"
        testID="pin-picker-map"
        initialCamera={
          startPosition ? { center: startPosition, zoom: STREET_ZOOM } : { bounds: region }
        }
        userPosition={fix}
        onPress={({ position }) => handleMapPress(position)}
        onGestureStart={handleGestureStart}
        onViewportChange={(nextViewport) => {
          setViewport(nextViewport);
          setIsMoving(false);
        }}
      />
      <View style={[styles.upperHalf, isMoving && styles.liftedPin]}>
        <Card variant="floating" style={styles.hint}>
          <AppText variant="captionStrong" align="center" maxFontSizeMultiplier={1.4}>
            Drag or tap the map to move the pin
          </AppText>
        </Card>
        <MapPin kind={pinKind} />
      </View>
      {fix && (
        <IconButton
          icon={LocateFixed}
          aria-label="Move the pin to my location"
          variant="floating"
          color="contribution"
          onPress={() => centerMap(fix, STREET_ZOOM)}
          style={styles.locateButton}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  upperHalf: {
    position: 'absolute',
    width: '100%',
    height: '50%',
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'none',
  },
  liftedPin: { paddingBottom: spacing.sm },
  hint: { position: 'absolute', top: spacing.md, maxWidth: '90%', paddingVertical: spacing.sm },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: spacing.lg },
  locationLabel: { paddingVertical: spacing.xs },
  outdated: { opacity: 0.5 },
});
