import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { selectRecording } from '../../recording/recordingSlice';
import { getTrackDistanceM, MIN_ROUTE_DISTANCE_M } from '../../recording/track';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { formatDistance, formatFeet } from '../../utils/formatDistance';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';
import { RouteIllustration } from './RouteIllustration';

/** The content of the Log screen's Route mode. */
export function RouteModeCard(): ReactElement {
  const recording = useAppSelector(selectRecording);

  return (
    <>
      <Card padded={false}>
        <RouteIllustration />
        <Stack gap="none" style={styles.caption}>
          <AppText variant="label">
            {recording ? 'You have a route going' : 'Trace your walk'}
          </AppText>
          <AppText variant="caption" color="muted">
            {recording
              ? `${formatDistance(getTrackDistanceM(recording.track))} so far. Save or discard it to start another.`
              : 'Put every block you clean on the map.'}
          </AppText>
        </Stack>
      </Card>
      <Stack gap="xs">
        <ListRow
          icon={Footprints}
          title={`Walk at least ${formatFeet(MIN_ROUTE_DISTANCE_M)}`}
          subtitle="Distance earns points on top of your bags"
        />
        <ListRow icon={Lock} title="Pocket your phone" subtitle="It keeps recording while locked" />
        <ListRow
          icon={Camera}
          title="Finish with a photo"
          subtitle="Bags and weight are optional"
        />
        <ListRow
          icon={EyeOff}
          title="Your doorstep stays private"
          subtitle="Others don't see where you start and end"
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
