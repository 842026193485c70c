import type { ReactElement, ReactNode } from 'react';

import type { ActivityPage } from '../../api/generated/endpoints';
import { EmptyState } from '../../components/common/EmptyState';
import { PagedList } from '../../components/common/PagedList';
import type { PagedListState } from '../../hooks/usePagedList';
import { formatRelativeTime } from '../../utils/formatTime';
import type { ActivityItem } from './activityItems';
import { ActivityRow } from './ActivityRow';

interface ActivityListProps {
  list: PagedListState<ActivityPage>;
  header?: ReactNode;
  /** Must keep its identity, or every row renders again. */
  onSelect: (item: ActivityItem) => void;
}

export function ActivityList({ list, header, onSelect }: ActivityListProps): ReactElement {
  return (
    <PagedList
      {...list}
      header={header}
      errorTitle="Couldn't load this activity"
      empty={
        <EmptyState
          title="Nothing to show"
          message="Turn on more filters to see cleanups, reports and events."
        />
      }
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => (
        <ActivityRow
          item={item}
          timeLabel={formatRelativeTime(item.occurredAt)}
          onSelect={onSelect}
        />
      )}
    />
  );
}
