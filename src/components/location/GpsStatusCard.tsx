import Clock from 'lucide-react-native/icons/clock';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { PERMISSION_TEXT } from '../../config/permissionText';
import type { CurrentPosition } from '../../hooks/useCurrentPosition';
import { usePermission } from '../../hooks/usePermission';
import { formatDistance } from '../../utils/formatDistance';
import { Button } from '../common/Button';
import { type LocationPrompt, LocationPromptCard } from './LocationPromptCard';

interface GpsPrompt extends LocationPrompt {
  /** Whether the system settings can be the cause. */
  hasSettingsLink?: boolean;
}

function buildGpsPrompt({ status, fix }: CurrentPosition): GpsPrompt {
  const { requestTitle, deniedTitle, reason } = PERMISSION_TEXT.location;
  switch (status) {
    case 'permission_required':
      return { icon: LocateFixed, title: requestTitle, message: reason };
    case 'permission_denied':
      return {
        icon: LocateOff,
        tone: 'points',
        title: deniedTitle,
        message: 'Drop a pin or enter an address. To use GPS, allow location in Settings.',
        hasSettingsLink: true,
      };
    case 'slow':
      return {
        title: 'Still looking for you…',
        message: 'GPS can be slow indoors and between tall buildings.',
      };
    case 'unavailable':
      return {
        icon: LocateOff,
        tone: 'points',
        title: 'No GPS signal',
        message: 'Check that location is on, or drop a pin.',
        hasSettingsLink: true,
      };
    case 'stale':
      return {
        icon: Clock,
        tone: 'points',
        title: 'Your position is out of date',
        message: 'Wait for a fresh signal, or drop a pin instead.',
      };
    case 'approximate':
      return {
        icon: Locate,
        tone: 'points',
        title: 'Your position is approximate',
        message: `It could be off by ${formatDistance(fix?.accuracyM ?? 0)}. Drop a pin, or check that precise location is on.`,
        hasSettingsLink: true,
      };
    case 'locating':
    case 'ready':
      return { title: 'Finding your location…', message: 'This usually takes a few seconds.' };
  }
}

interface GpsStatusCardProps {
  currentPosition: CurrentPosition;
  onDropPin: () => void;
}

/** Explains why GPS has no usable position, and offers the pin instead. */
export function GpsStatusCard({ currentPosition, onDropPin }: GpsStatusCardProps): ReactElement {
  const { requestPermission, openSettings } = usePermission('location');
  const { hasSettingsLink, ...prompt } = buildGpsPrompt(currentPosition);
  const needsPermission = currentPosition.status === 'permission_required';

  return (
    <LocationPromptCard {...prompt}>
      {needsPermission && (
        <Button label="Use my location" variant="tinted" size="small" onPress={requestPermission} />
      )}
      <Button
        label="Drop a pin"
        variant={needsPermission ? 'text' : 'tinted'}
        size="small"
        icon={needsPermission ? undefined : MapPin}
        onPress={onDropPin}
      />
      {hasSettingsLink && (
        <Button label="Open Settings" variant="text" size="small" onPress={openSettings} />
      )}
    </LocationPromptCard>
  );
}
