import type { ReactElement } from 'react';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { usePagedList } from '../../hooks/usePagedList';
import { EmptyState } from '../common/EmptyState';
import { PagedList } from '../common/PagedList';
import { GroupRow } from './GroupRow';

interface GroupSearchResultsProps {
  query: string;
  onStartGroup?: () => void;
}

export function GroupSearchResults({ query, onStartGroup }: GroupSearchResultsProps): ReactElement {
  const list = usePagedList('searchGroups', { campaignId: useActiveCampaign().id, query });

  return (
    <PagedList
      {...list}
      errorTitle="Couldn't search groups"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GroupRow group={item} />}
      empty={
        <EmptyState
          illustration="search"
          title="No groups found"
          message="Try another name or a neighborhood."
          actionLabel="Start a group"
          onAction={onStartGroup}
        />
      }
    />
  );
}
