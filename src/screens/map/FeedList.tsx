import { type ReactElement, useState } from 'react';

import type { PresenceRead } from '../../api/generated/endpoints';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { Divider } from '../../components/common/Divider';
import { ListRow } from '../../components/common/ListRow';
import { Stack } from '../../components/common/Stack';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useMediaUrlResolver } from '../../hooks/useMediaUrl';
import { usePagedList } from '../../hooks/usePagedList';
import type { ActivityItem } from './activityItems';
import { ActivityList } from './ActivityList';
import { isActivityMessage, useLiveRefetch, usePollingInterval } from './liveUpdates';
import { getKindFilters, type MapFilters } from './mapFilters';

const COLLAPSED_PRESENCE_COUNT = 3;

function PresenceRows({ presences }: { presences: PresenceRead[] }): ReactElement {
  const resolveMediaUrl = useMediaUrlResolver();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownPresences = isExpanded ? presences : presences.slice(0, COLLAPSED_PRESENCE_COUNT);
  const hiddenCount = presences.length - shownPresences.length;

  return (
    <Stack gap="xs">
      {shownPresences.map(({ user, neighborhoodName }) => (
        <ListRow
          key={user.id}
          leading={
            <Avatar name={user.displayName} imageUrl={resolveMediaUrl(user.avatarUrl)} size={44} />
          }
          title={user.displayName}
          titleLines={1}
          subtitle={`Out cleaning in ${neighborhoodName}`}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          label={`Show ${hiddenCount} more`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
      <Divider />
    </Stack>
  );
}

interface FeedListProps {
  filters: MapFilters;
  presences: PresenceRead[];
  onSelect: (item: ActivityItem) => void;
}

export function FeedList({ filters, presences, onSelect }: FeedListProps): ReactElement {
  const { id: campaignId } = useActiveCampaign();
  const list = usePagedList(
    'listFeed',
    { campaignId, ...getKindFilters(filters) },
    { pollingInterval: usePollingInterval() },
  );
  useLiveRefetch(
    { refetch: list.onRefresh, isFetching: list.isFetchingNextPage },
    isActivityMessage,
  );

  return (
    <ActivityList
      list={list}
      header={presences.length > 0 && <PresenceRows presences={presences} />}
      onSelect={onSelect}
    />
  );
}
