import type { ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { EventPlaceholderScreen } from '../../components/events/EventPlaceholderScreen';
import { EventForm } from '../../components/events/form/EventForm';
import { createDefaultValues, readFormValues } from '../../components/events/form/eventFormValues';
import { useEvent } from '../../hooks/events/useEvent';
import { useMyGroups } from '../../hooks/useMyGroups';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { LatLng } from '../../platform/mapTypes';

function EditEventForm({ eventId }: { eventId: string }): ReactElement {
  const query = useEvent(eventId);
  const { event } = query;
  if (!event) return <EventPlaceholderScreen query={query} />;
  return (
    <EventForm
      event={event}
      defaultValues={readFormValues(event)}
      hostOptions={[{ value: event.groupId, label: event.groupName }]}
    />
  );
}

function NewEventForm({
  groupId,
  position,
}: {
  groupId?: string;
  position?: LatLng;
}): ReactElement {
  const navigation = useAppNavigation();
  const { groups, isError, refetch } = useMyGroups();
  const hostOptions = (groups ?? [])
    .filter((group) => group.myRole === 'organizer')
    .map((group) => ({ value: group.id, label: group.name }));
  const [firstHost] = hostOptions;

  if (firstHost) {
    return (
      <EventForm
        defaultValues={createDefaultValues(groupId ?? firstHost.value, position)}
        hostOptions={hostOptions}
      />
    );
  }
  return (
    <Screen title="Host an event" onClose={navigation.goBack}>
      {groups && (
        <EmptyState
          illustration="groups"
          title="Start a group first"
          message="Events are hosted by a group you organize: your block, your class or a few friends."
          actionLabel="Start a group"
          onAction={() => navigation.navigate('GroupForm')}
        />
      )}
      {!groups &&
        (isError ? (
          <ErrorState title="Couldn't load your groups" onRetry={refetch} />
        ) : (
          <SkeletonRows />
        ))}
    </Screen>
  );
}

export function EventFormScreen({ route }: RootScreenProps<'EventForm'>): ReactElement {
  const { eventId, groupId, position } = route.params ?? {};
  return eventId ? (
    <EditEventForm eventId={eventId} />
  ) : (
    <NewEventForm groupId={groupId} position={position} />
  );
}
