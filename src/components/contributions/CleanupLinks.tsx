import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import type { ContributionRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';
import { Stack } from '../common/Stack';

/** One row for each thing that a saved cleanup counts toward. */
export function CleanupLinks({ contribution }: { contribution: ContributionRead }): ReactElement {
  const navigation = useAppNavigation();
  const { eventId, eventTitle, groupId, groupName } = contribution;

  return (
    <Stack gap="xs">
      {eventId && eventTitle ? (
        <ListRow
          icon={CalendarDays}
          tone="event"
          title={eventTitle}
          subtitle="Logged at this event"
          onPress={() => navigation.navigate('EventDetail', { eventId })}
        />
      ) : null}
      {groupId && groupName ? (
        <ListRow
          icon={Users}
          title={groupName}
          subtitle="Counts for this group"
          onPress={() => navigation.navigate('GroupDetail', { groupId })}
        />
      ) : null}
    </Stack>
  );
}
