import { useIsFocused } from '@react-navigation/native';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useMemo, useState } from 'react';

import { useListEventsQuery } from '../../api/generated/endpoints';
import { CampaignEndedNotice } from '../../components/campaigns/CampaignEndedNotice';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { EventListControls } from '../../components/events/EventListControls';
import { EventListEmptyState } from '../../components/events/EventListEmptyState';
import { EventRow } from '../../components/events/EventRow';
import { LiveEventCard } from '../../components/events/LiveEventCard';
import { InboxButton } from '../../components/notifications/InboxButton';
import { SyncBanner } from '../../components/offline/SyncBanner';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useNow } from '../../hooks/useNow';
import { usePassivePosition } from '../../hooks/usePassivePosition';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { TabScreenProps } from '../../navigation/routeTypes';
import { useIsNarrowScreen } from '../../styles/useIsNarrowScreen';
import { arrangeEvents, type EventFilter, isSortedByDistance } from '../../utils/eventList';

const POLLING_INTERVAL_MS = 60_000;
const REFRESHED_TAGS = ['events'] as const;
const LOCATION_REASON = 'Your location sorts events by distance. It stays on your phone.';

export function EventsScreen({ navigation }: TabScreenProps<'Events'>): ReactElement {
  const campaign = useActiveCampaign();
  const now = useNow();
  const isNarrowScreen = useIsNarrowScreen();
  const isFocused = useIsFocused();
  const refreshEvents = useTagRefresh(REFRESHED_TAGS);
  const { position, isLoading: isLocating } = usePassivePosition();
  const locationPrompt = usePermissionPrompt('location', LOCATION_REASON);
  const [filter, setFilter] = useState<EventFilter>('all');
  const [query, setQuery] = useState<string | null>(null);
  const { currentData: list, isError } = useListEventsQuery(
    { campaignId: campaign.id },
    { pollingInterval: isFocused ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );

  const isSearching = query !== null;
  const activeFilter = isSearching ? 'all' : filter;
  // Waiting for the position keeps the rows from reordering under the user's finger.
  const arrangement = useMemo(
    () =>
      list && !isLocating
        ? arrangeEvents(list, { filter: activeFilter, query: query ?? '', position, now })
        : undefined,
    [list, isLocating, activeFilter, query, position, now],
  );
  const featuredItem = arrangement?.featuredItem;
  const hasListHeading = !isSearching && Boolean(arrangement?.items.length);
  const canEnableLocation =
    locationPrompt.status === 'requestable' || locationPrompt.status === 'blocked';

  const header = (
    <>
      <SyncBanner />
      <CampaignEndedNotice />
      {featuredItem && <LiveEventCard key={featuredItem.event.id} {...featuredItem} />}
      {hasListHeading && canEnableLocation && filter === 'all' && (
        <Notice
          tone="neutral"
          icon={LocateOff}
          message="Location is off, so events are sorted by date."
          actionLabel="Show nearest first"
          onAction={locationPrompt.ensurePermission}
        />
      )}
      {hasListHeading && (
        <SectionHeader
          title={isSortedByDistance(filter, position) ? 'Coming up near you' : 'Coming up'}
          actionLabel="Search"
          onAction={() => setQuery('')}
        />
      )}
    </>
  );

  return (
    <Screen
      largeTitle
      title="Events"
      scroll={false}
      actions={
        <>
          <Button
            variant="tinted"
            size="small"
            icon={isNarrowScreen ? undefined : Users}
            label="Groups"
            onPress={() => navigation.navigate('Groups')}
          />
          <InboxButton />
          {campaign.status === 'active' && (
            <IconButton
              variant="primary"
              icon={Plus}
              aria-label="Host an event"
              onPress={() => navigation.navigate('EventForm')}
            />
          )}
        </>
      }
    >
      <EventListControls
        hasPosition={position !== null || isLocating}
        filter={filter}
        query={query}
        onFilterChange={setFilter}
        onQueryChange={setQuery}
      />
      <PagedList
        items={arrangement?.items}
        isError={isError}
        errorTitle="Couldn't load events"
        header={header}
        empty={
          !featuredItem && (
            <EventListEmptyState
              filter={activeFilter}
              query={query}
              onShowAll={() => setFilter('all')}
            />
          )
        }
        keyExtractor={({ event }) => event.id}
        renderItem={({ item }) => <EventRow {...item} />}
        onRefresh={refreshEvents}
      />
      {locationPrompt.permissionSheet}
    </Screen>
  );
}
