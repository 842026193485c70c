import Camera from 'lucide-react-native/icons/camera';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Footprints from 'lucide-react-native/icons/footprints';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';

import { selectRecording } from '../../recording/recordingSlice';
import { getTrackDistanceM, MIN_ROUTE_DISTANCE_M } from '../../recording/track';
import { useAppSelector } from '../../store/hooks';
import { formatDistance, formatFeet } from '../../utils/formatDistance';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';
import { LocationPromptCard } from '../location/LocationPromptCard';

/** The content of the Log screen's Route mode. */
export function RouteModeCard(): ReactElement {
  const recording = useAppSelector(selectRecording);

  return (
    <>
      <LocationPromptCard
        icon={Route}
        title={recording ? 'You have a route going' : 'Trace your walk'}
        message={
          recording
            ? `${formatDistance(getTrackDistanceM(recording.track))} so far. Save or discard it to start another.`
            : 'Pick up litter as you go, and put every block you covered on the map.'
        }
      />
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
