import { useIsFocused } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Sheet from 'lucide-react-native/icons/sheet';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { FigureRow } from '../../components/common/FigureRow';
import { Notice } from '../../components/common/Notice';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { EventPlaceholderScreen } from '../../components/events/EventPlaceholderScreen';
import { RosterRow } from '../../components/events/RosterRow';
import { LIVE_POLLING_INTERVAL_MS, useEvent } from '../../hooks/events/useEvent';
import { useEventFiles } from '../../hooks/events/useEventFiles';
import { useRosterActions } from '../../hooks/events/useRosterActions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useNow } from '../../hooks/useNow';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import {
  CHECK_IN_LEAD_MINUTES,
  type EventPhase,
  getEventPhase,
  isFinished,
  isRosterOpen,
  ROSTER_GRACE_HOURS,
} from '../../utils/eventTime';
import { formatNumber } from '../../utils/formatNumber';

const PAGE_SIZE = 100;

const PHASE_NOTICES: Partial<Record<EventPhase, string>> = {
  upcoming: `You can check people in from ${CHECK_IN_LEAD_MINUTES} minutes before the start.`,
  ended: `Check-ins can be corrected until ${ROSTER_GRACE_HOURS} hours after the end.`,
  cancelled: 'This event was cancelled.',
};

export function EventRosterScreen({
  navigation,
  route,
}: RootScreenProps<'EventRoster'>): ReactElement {
  const { eventId } = route.params;
  const now = useNow();
  const isFocused = useIsFocused();
  const [searchText, setSearchText] = useState('');
  const searchQuery = useDebouncedValue(searchText.trim());
  const eventQuery = useEvent(eventId, LIVE_POLLING_INTERVAL_MS);
  const list = usePagedList(
    'listEventRoster',
    { eventId, query: searchQuery, limit: PAGE_SIZE },
    { pollingInterval: isFocused ? LIVE_POLLING_INTERVAL_MS : 0 },
  );
  const { pendingUserIds, checkInEntry, requestUndo, undoSheet } = useRosterActions(eventId);
  const { isDownloading, shareEventAttendance } = useEventFiles();
  const { event } = eventQuery;
  if (!event) return <EventPlaceholderScreen query={eventQuery} />;

  const phase = getEventPhase(event, now);
  const phaseNotice = PHASE_NOTICES[phase];
  const isEditable = isRosterOpen(event, now);
  const footer = isFinished(phase) ? (
    <Button
      icon={Sheet}
      label="Export attendance"
      loading={isDownloading}
      onPress={() => shareEventAttendance(event)}
    />
  ) : (
    <Button
      icon={KeyRound}
      label="Show the join code"
      onPress={() => navigation.replace('EventJoinCode', { eventId })}
    />
  );

  return (
    <Screen
      title="Roster"
      scroll={false}
      footer={phase !== 'cancelled' && footer}
      onBack={navigation.goBack}
    >
      <PagedList
        {...list}
        header={
          <>
            <FigureRow
              figures={[
                { value: formatNumber(event.attendeeCount), label: 'checked in' },
                { value: formatNumber(event.goingCount), label: 'going' },
                { value: formatNumber(event.waitlistCount), label: 'on waitlist' },
              ]}
            />
            {phaseNotice && <Notice tone="neutral" message={phaseNotice} />}
            <SearchField
              label="Search the roster"
              placeholder="Search by name"
              value={searchText}
              onChangeText={setSearchText}
            />
          </>
        }
        errorTitle="Couldn't load the roster"
        empty={
          <EmptyState
            illustration="search"
            title="Nobody by that name"
            message="The roster has your members and everyone who signed up. Walk-ins can check in with the join code."
          />
        }
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => (
          <RosterRow
            entry={item}
            isEditable={isEditable}
            isPending={pendingUserIds.includes(item.user.id)}
            onCheckIn={checkInEntry}
            onUndo={requestUndo}
          />
        )}
      />
      {undoSheet}
    </Screen>
  );
}
