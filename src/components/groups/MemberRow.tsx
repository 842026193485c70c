import { format } from 'date-fns/format';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';

import type { MemberRead } from '../../api/generated/endpoints';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { UserAvatar } from '../events/UserAvatars';

interface MemberRowProps {
  member: MemberRead;
  isViewer: boolean;
  /** Omitted when the viewer has no action for this member. */
  onOpenMenu?: () => void;
}

export function MemberRow({ member, isViewer, onOpenMenu }: MemberRowProps): ReactElement {
  const { displayName } = member.user;

  return (
    <ListRow
      leading={<UserAvatar user={member.user} />}
      title={isViewer ? `${displayName} (you)` : displayName}
      action={
        onOpenMenu && (
          <IconButton
            icon={Ellipsis}
            variant="plain"
            color="muted"
            aria-label={`Manage ${displayName}`}
            onPress={onOpenMenu}
          />
        )
      }
    >
      <AppText variant="caption" color="muted">
        {member.role === 'organizer' && (
          <AppText variant="captionStrong" color="contribution">
            {'Organizer · '}
          </AppText>
        )}
        Joined {format(member.joinedAt, 'MMM yyyy')}
      </AppText>
    </ListRow>
  );
}
