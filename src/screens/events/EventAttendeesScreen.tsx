import Check from 'lucide-react-native/icons/check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { EventDateTile } from '../../components/events/EventDateTile';
import { UserAvatar } from '../../components/events/UserAvatars';
import { useShareEvent } from '../../components/events/useShareEvent';
import { buildUserTarget } from '../../components/moderation/safetyTarget';
import { useSafetyMenu } from '../../components/moderation/useSafetyMenu';
import { useEvent } from '../../hooks/events/useEvent';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount, formatNumber } from '../../utils/formatNumber';

export function EventAttendeesScreen({
  navigation,
  route,
}: RootScreenProps<'EventAttendees'>): ReactElement {
  const { eventId } = route.params;
  const currentUser = useCurrentUser();
  const shareEvent = useShareEvent();
  const { event } = useEvent(eventId);
  const hasEnded = event?.status === 'ended';
  const list = usePagedList('listEventAttendees', { eventId });
  const { openSafetySheet, safetySheets } = useSafetyMenu();

  return (
    <Screen
      title={hasEnded ? 'Who came' : "Who's going"}
      scroll={false}
      onBack={navigation.goBack}
      footer={
        event &&
        !hasEnded && (
          <Button
            variant="tinted"
            icon={UserPlus}
            label="Invite people"
            onPress={() => shareEvent(event)}
          />
        )
      }
    >
      <PagedList
        {...list}
        header={
          event && (
            <Card style={styles.eventCard}>
              <ListRow
                leading={<EventDateTile startsAt={event.startsAt} isMuted={hasEnded} />}
                title={event.title}
                subtitle={joinDetails([
                  hasEnded
                    ? `${formatNumber(event.attendeeCount)} attended`
                    : `${formatNumber(event.goingCount)} going`,
                  event.groupName,
                ])}
              />
            </Card>
          )
        }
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

const styles = StyleSheet.create({ eventCard: { paddingVertical: spacing.sm } });
