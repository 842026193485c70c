import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';

import type { CheckInMethod, RosterEntry } from '../../api/generated/endpoints';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatTimeOfDay } from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { UserAvatar } from './UserAvatars';

const METHOD_LABELS: Record<CheckInMethod, string> = {
  gps: 'by location',
  code: 'by code',
  organizer: 'by an organizer',
};

interface RosterRowProps {
  entry: RosterEntry;
  isEditable: boolean;
  isPending: boolean;
  onCheckIn: (entry: RosterEntry) => unknown;
  onUndo: (entry: RosterEntry) => void;
}

function describeStatus({ checkedInAt, checkInMethod, rsvpStatus }: RosterEntry): string {
  if (checkedInAt && checkInMethod)
    return `${formatTimeOfDay(checkedInAt)} ${METHOD_LABELS[checkInMethod]}`;
  if (rsvpStatus === 'going') return 'Going';
  return rsvpStatus === 'waitlisted' ? 'Waitlist' : 'Member, no RSVP';
}

export const RosterRow = memo(function RosterRow({
  entry,
  isEditable,
  isPending,
  onCheckIn,
  onUndo,
}: RosterRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const { user, guestCount, checkedInAt } = entry;
  const action = checkedInAt ? (
    <IconButton
      variant="tinted"
      icon={Check}
      aria-label={`Undo check-in of ${user.displayName}`}
      onPress={() => onUndo(entry)}
    />
  ) : (
    <Button
      variant="neutral"
      size="small"
      label="Check in"
      aria-label={`Check in ${user.displayName}`}
      loading={isPending}
      onPress={() => onCheckIn(entry)}
    />
  );

  return (
    <ListRow
      leading={!isLargeText && <UserAvatar user={user} />}
      title={user.displayName}
      subtitle={joinDetails([
        describeStatus(entry),
        guestCount > 0 && `+${formatCount(guestCount, 'guest')}`,
      ])}
      trailing={!isEditable && checkedInAt ? <Icon icon={Check} color="contribution" /> : null}
      action={isEditable && action}
    />
  );
});
