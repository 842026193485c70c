import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { type LocationShare, useUpdateMeMutation } from '../../api/generated/endpoints';
import { PERMISSION_TEXT } from '../../config/permissionText';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { isPermissionDenied, usePermission } from '../../hooks/usePermission';
import { Notice } from '../common/Notice';
import type { Option } from '../common/option';
import { OptionCards } from '../common/OptionCards';
import { SectionHeader } from '../common/SectionHeader';
import { Stack } from '../common/Stack';

const SHARING_OPTIONS: Option<LocationShare>[] = [
  {
    value: 'off',
    label: 'Off',
    description: 'Only the pins and routes you save leave your phone. Check in to events by code.',
    icon: LocateOff,
  },
  {
    value: 'logging',
    label: 'While logging',
    description:
      'Your position is also used to name the street and check you in. It is never stored.',
    icon: LocateFixed,
  },
  {
    value: 'nearby',
    label: 'Show me on nearby activity',
    description:
      'Others also see your name and neighborhood for an hour while you are out cleaning.',
    icon: Users,
  },
];

/** The Settings section for the location sharing level. Saves each choice at once. */
export function LocationSharingCard(): ReactElement {
  const { locationShare } = useCurrentUser();
  const permission = usePermission('location');
  const [updateUser, { isLoading, originalArgs, error }] = useUpdateMeMutation();
  const pendingLevel = isLoading ? originalArgs?.userUpdate.locationShare : null;

  return (
    <Stack gap="sm">
      <SectionHeader title="Location sharing" />
      <OptionCards
        aria-label="Location sharing"
        options={SHARING_OPTIONS}
        value={pendingLevel ?? locationShare}
        onChange={(level) => {
          // Concurrent requests could be applied out of order.
          if (!isLoading) void updateUser({ userUpdate: { locationShare: level } });
        }}
      />
      {error && (
        <Notice tone="error" title="Your choice wasn't saved" message={getErrorMessage(error)} />
      )}
      {locationShare !== 'off' && isPermissionDenied(permission.status) && (
        <Notice
          title={PERMISSION_TEXT.location.deniedTitle}
          message="Your phone doesn't allow Stoopsweep to use your location."
          actionLabel="Open Settings"
          onAction={permission.openSettings}
        />
      )}
    </Stack>
  );
}
