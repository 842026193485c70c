import type { ReactElement } from 'react';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { usePagedList } from '../../hooks/usePagedList';
import { ActivityList } from './ActivityList';
import { isActivityMessage, useLiveRefetch } from './liveUpdates';
import type { MapFilters } from './mapFilters';
import { useOpenItemDetail } from './useOpenItemDetail';

interface StackListProps {
  gridZoom: number;
  cells: string[];
  filters: MapFilters;
}

/** The items of a stacked pin. A row opens the detail page, and going back returns to the list. */
export function StackList({ gridZoom, cells, filters }: StackListProps): ReactElement {
  const { id: campaignId } = useActiveCampaign();
  const openItemDetail = useOpenItemDetail();
  const list = usePagedList('listStackedItems', {
    campaignId,
    gridZoom,
    cells: cells.join(','),
    ...filters,
  });
  useLiveRefetch(
    { refetch: list.onRefresh, isFetching: list.isFetchingNextPage },
    isActivityMessage,
  );

  return <ActivityList list={list} onSelect={openItemDetail} />;
}
