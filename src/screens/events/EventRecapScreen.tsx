import Share from 'lucide-react-native/icons/share';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';

import { type ContributionRead, useGetEventRecapQuery } from '../../api/generated/endpoints';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { TrashBagIcon } from '../../components/common/TrashBagIcon';
import { AttendeeCard } from '../../components/events/AttendeeCard';
import { EventPlaceholderScreen } from '../../components/events/EventPlaceholderScreen';
import { RecapPhotos } from '../../components/events/RecapPhotos';
import { RecapSummary } from '../../components/events/RecapSummary';
import { UserAvatar } from '../../components/events/UserAvatars';
import { useShareEvent } from '../../components/events/useShareEvent';
import { useEvent } from '../../hooks/events/useEvent';
import { useEventFiles } from '../../hooks/events/useEventFiles';
import { usePagedList } from '../../hooks/usePagedList';
import { useTagRefresh } from '../../hooks/useTagRefresh';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatAmounts, joinDetails } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';

const REFRESHED_TAGS = ['events'] as const;

function RecapCleanupRow({ contribution }: { contribution: ContributionRead }): ReactElement {
  const navigation = useAppNavigation();
  const { id, author, locationLabel } = contribution;
  return (
    <ListRow
      icon={TrashBagIcon}
      leading={author && <UserAvatar user={author} />}
      title={formatAmounts(contribution)}
      subtitle={joinDetails([author?.displayName ?? 'A volunteer', locationLabel])}
      onPress={() => navigation.navigate('CleanupDetail', { contributionId: id })}
    />
  );
}

export function EventRecapScreen({
  navigation,
  route,
}: RootScreenProps<'EventRecap'>): ReactElement {
  const { eventId } = route.params;
  const shareEvent = useShareEvent();
  const refreshRecap = useTagRefresh(REFRESHED_TAGS);
  const { event, error: eventError } = useEvent(eventId);
  const { currentData: recap, error: recapError } = useGetEventRecapQuery({ eventId });
  const list = usePagedList('listEventContributions', { eventId });
  const { isDownloading, shareEventAttendance } = useEventFiles();
  if (!event || !recap) {
    return (
      <EventPlaceholderScreen
        query={{ event, error: eventError ?? recapError, refetch: refreshRecap }}
      />
    );
  }

  const hasEnded = event.status === 'ended';
  const totalsLabel = joinDetails([
    formatCount(event.attendeeCount, 'volunteer'),
    formatAmounts(recap),
  ]);
  return (
    <Screen
      title={hasEnded ? 'Recap' : 'Totals so far'}
      scroll={false}
      actions={
        <IconButton
          icon={Share}
          aria-label="Share the totals"
          onPress={() => shareEvent(event, totalsLabel)}
        />
      }
      footer={
        event.isOrganizer && (
          <Button
            icon={Sheet}
            label="Export attendance"
            loading={isDownloading}
            onPress={() => shareEventAttendance(event)}
          />
        )
      }
      onBack={navigation.goBack}
    >
      <PagedList
        {...list}
        header={
          <>
            <RecapSummary event={event} recap={recap} />
            <AttendeeCard event={event} hasEnded={hasEnded} />
            {recap.photoCount > 0 && (
              <RecapPhotos
                eventId={eventId}
                photoCount={recap.photoCount}
                hasScreenError={list.isError}
              />
            )}
            {recap.contributionCount > 0 && <SectionHeader title="Cleanups" />}
          </>
        }
        errorTitle="Couldn't load the cleanups"
        empty={
          <EmptyState
            title={hasEnded ? 'No cleanups were logged' : 'No cleanups yet'}
            message="Cleanups and photos show here when someone who checked in logs them during the event."
          />
        }
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <RecapCleanupRow contribution={item} />}
        onRefresh={refreshRecap}
      />
    </Screen>
  );
}
