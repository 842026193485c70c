import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLocationLabel } from '../../hooks/useLocationLabel';
import type { LatLng } from '../../platform/mapTypes';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatFeet } from '../../utils/formatDistance';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { MapPreview } from '../map/MapPreview';
import type { PinKind } from '../map/pinImages';
import { LocationLabelText } from './LocationLabelText';

export const LOCATION_CARD_HEIGHT = 188;
const MAP_HEIGHT = 122;

interface LocationCardProps {
  position: LatLng;
  pinKind: PinKind;
  /** Replaces the reverse-geocoded street. */
  label?: string;
  /** Set when `position` comes from GPS. */
  accuracyM?: number;
  onPress: () => void;
}

export function LocationCard({
  position,
  pinKind,
  label,
  accuracyM,
  onPress,
}: LocationCardProps): ReactElement {
  const locationLabel = useLocationLabel(position);
  const isLargeText = useIsLargeText();
  const isGps = accuracyM !== undefined;
  const title = label ?? locationLabel.title ?? (isGps ? 'Your location' : 'Dropped pin');
  const accessory = isGps ? (
    <Badge label={`Within ${formatFeet(accuracyM)}`} />
  ) : (
    <AppText aria-hidden variant="captionStrong" color="contribution">
      Change
    </AppText>
  );

  return (
    <Card padded={false} onPress={onPress} style={styles.card}>
      <MapPreview
        aria-label="Change location"
        position={position}
        pinKind={pinKind}
        isOutsideRegion={locationLabel.isOutsideRegion}
        style={styles.map}
      />
      <Stack gap="xs" style={styles.details}>
        <Row gap="sm">
          <LocationLabelText {...locationLabel} title={title} />
          {!isLargeText && accessory}
        </Row>
        {isLargeText && <Row>{accessory}</Row>}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: LOCATION_CARD_HEIGHT },
  map: { height: MAP_HEIGHT },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
