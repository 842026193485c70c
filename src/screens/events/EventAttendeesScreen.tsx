import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Badge } from '../../components/common/Badge';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { UserAvatar } from '../../components/events/UserAvatars';
import { buildUserTarget } from '../../components/moderation/safetyTarget';
import { useSafetyMenu } from '../../components/moderation/useSafetyMenu';
import { useEvent } from '../../hooks/events/useEvent';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';

export function EventAttendeesScreen({
  navigation,
  route,
}: RootScreenProps<'EventAttendees'>): ReactElement {
  const { eventId } = route.params;
  const currentUser = useCurrentUser();
  const hasEnded = useEvent(eventId).event?.status === 'ended';
  const list = usePagedList('listEventAttendees', { eventId });
  const { openSafetySheet, safetySheets } = useSafetyMenu();

  return (
    <Screen title={hasEnded ? 'Who came' : "Who's going"} scroll={false} onBack={navigation.goBack}>
      <PagedList
        {...list}
        errorTitle="Couldn't load the list"
        empty={
          <EmptyState
            illustration="groups"
            title="Nobody to show yet"
            message="Share the event to bring people along."
          />
        }
        keyExtractor={({ user }) => user.id}
        renderItem={({ item: { user, guestCount, isCheckedIn } }) => (
          <ListRow
            leading={<UserAvatar user={user} />}
            title={user.displayName}
            subtitle={joinDetails([
              user.id === currentUser.id && 'You',
              guestCount > 0 && `+${formatCount(guestCount, 'guest')}`,
            ])}
            trailing={isCheckedIn && !hasEnded && <Badge icon={Check} label="Here" />}
            onPress={
              user.id === currentUser.id
                ? undefined
                : () => openSafetySheet('menu', buildUserTarget(user))
            }
          />
        )}
      />
      {safetySheets}
    </Screen>
  );
}
