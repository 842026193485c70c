import type { ReactElement, ReactNode } from 'react';

import { usePagedList } from '../../hooks/usePagedList';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { EventRow } from './EventRow';

/** The events that the user responded to or attended, latest first. */
export function EventHistoryList({ header }: { header?: ReactNode }): ReactElement {
  const navigation = useAppNavigation();
  const list = usePagedList('listMyEvents', {});

  return (
    <PagedList
      {...list}
      header={header}
      errorTitle="Couldn't load your events"
      keyExtractor={(event) => event.id}
      renderItem={({ item }) => <EventRow event={item} />}
      empty={
        <EmptyState
          illustration="events"
          title="No events yet"
          message="Events you sign up for show here, with your volunteer hours."
          actionLabel="Find an event"
          onAction={() => navigation.popTo('Tabs', { screen: 'Events' })}
        />
      }
    />
  );
}
