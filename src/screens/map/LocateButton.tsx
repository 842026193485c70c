import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactElement, useState } from 'react';

import { IconButton } from '../../components/common/IconButton';
import { isInsideBounds } from '../../components/map/mapGeometry';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { isPermissionDenied } from '../../hooks/usePermission';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import type { LatLng } from '../../platform/mapTypes';

const FIX_TIMEOUT_MS = 10_000;

interface LocateButtonProps {
  userPosition: LatLng | null;
  onLocate: (position: LatLng) => void;
}

export function LocateButton({ userPosition, onLocate }: LocateButtonProps): ReactElement {
  const { location } = usePlatform();
  const { showToast } = useToast();
  const campaign = useActiveCampaign();
  const { status, ensurePermission, permissionSheet } = usePermissionPrompt(
    'location',
    'Stoopsweep uses your location to show the activity around you.',
  );
  const [isLocating, setIsLocating] = useState(false);

  async function locateUser(): Promise<void> {
    if (!(await ensurePermission())) return;
    setIsLocating(true);
    const position =
      userPosition ?? (await location.getCurrentFix(FIX_TIMEOUT_MS).catch(() => null));
    setIsLocating(false);
    if (!position) {
      showToast({
        title: "Couldn't find your location",
        message: 'Check that location is on, then try again outdoors.',
        variant: 'error',
      });
    } else if (isInsideBounds(position, campaign.region)) {
      onLocate(position);
    } else {
      showToast({ title: "You're outside this campaign's area" });
    }
  }

  return (
    <>
      <IconButton
        icon={isPermissionDenied(status) ? LocateOff : LocateFixed}
        aria-label="Show my location"
        variant="floating"
        color={isPermissionDenied(status) ? 'muted' : 'contribution'}
        loading={isLocating}
        onPress={locateUser}
      />
      {permissionSheet}
    </>
  );
}
