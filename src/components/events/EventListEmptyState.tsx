import type { ReactElement } from 'react';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { EventFilter } from '../../utils/eventList';
import { EmptyState } from '../common/EmptyState';

interface EventListEmptyStateProps {
  filter: EventFilter;
  query: string | null;
  onShowAll: () => void;
}

export function EventListEmptyState({
  filter,
  query,
  onShowAll,
}: EventListEmptyStateProps): ReactElement {
  const navigation = useAppNavigation();
  const campaign = useActiveCampaign();

  if (query?.trim()) {
    return (
      <EmptyState
        illustration="search"
        title="No matching events"
        message="Try the name of a group, a street or a park."
      />
    );
  }
  if (campaign.status === 'ended')
    return <EmptyState illustration="events" title="No upcoming events" />;

  const showAllAction = { actionLabel: 'See all events', onAction: onShowAll };
  const propsByFilter = {
    all: {
      title: 'No events in the next 30 days',
      message: 'Pick a corner and a morning. Your neighbors can sign up here.',
      actionLabel: 'Host the first one',
      onAction: () => navigation.navigate('EventForm'),
    },
    weekend: {
      title: 'Nothing this weekend',
      message: 'There may be more later in the month.',
      ...showAllAction,
    },
    groups: {
      title: 'Nothing from your groups',
      message: 'Join a group to see its events here.',
      actionLabel: 'Find a group',
      onAction: () => navigation.navigate('Groups'),
    },
    going: {
      title: 'No plans yet',
      message: "RSVP to an event and we'll remind you before it starts.",
      ...showAllAction,
    },
  };
  return <EmptyState illustration="events" {...propsByFilter[filter]} />;
}
