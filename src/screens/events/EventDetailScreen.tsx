import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';

import type { EventRead } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Card } from '../../components/common/Card';
import { ConfirmSheet } from '../../components/common/ConfirmSheet';
import { DetailTitle } from '../../components/common/DetailTitle';
import { Divider } from '../../components/common/Divider';
import { HeroScreen } from '../../components/common/HeroScreen';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Notice } from '../../components/common/Notice';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Row } from '../../components/common/Row';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonRows } from '../../components/common/SkeletonRows';
import { Stack } from '../../components/common/Stack';
import { AttendeeCard } from '../../components/events/AttendeeCard';
import { CancelEventButton } from '../../components/events/CancelEventButton';
import { CheckInSheet } from '../../components/events/CheckInSheet';
import { EventActions } from '../../components/events/EventActions';
import { PhaseBadge, RsvpBadge } from '../../components/events/EventBadges';
import { EventFacts } from '../../components/events/EventFacts';
import { EventPlaceholderScreen } from '../../components/events/EventPlaceholderScreen';
import { GuestSheet } from '../../components/events/GuestSheet';
import { OrganizerTools } from '../../components/events/OrganizerTools';
import { useShareEvent } from '../../components/events/useShareEvent';
import { HeroMap } from '../../components/map/HeroMap';
import { SafetyMenuButton } from '../../components/moderation/SafetyMenuButton';
import { useEvent } from '../../hooks/events/useEvent';
import { useRsvp } from '../../hooks/events/useRsvp';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNotificationPrompt } from '../../hooks/useNotificationPrompt';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getEventPhase, isFinished } from '../../utils/eventTime';
import { hasResponded } from '../../utils/rsvp';

const MAP_HEIGHT = 210;
const NOTIFICATION_REASON = "We'll remind you before the event and tell you if plans change.";

interface EventDetailProps {
  confirmedEvent: EventRead;
  onRefresh: () => unknown;
}

function EventDetail({ confirmedEvent, onRefresh }: EventDetailProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const isOnline = useIsOnline();
  const shareEvent = useShareEvent();
  const { promptSheet, promptForNotifications } = useNotificationPrompt();
  const { event, changeRsvp } = useRsvp(confirmedEvent);
  const [openSheet, setOpenSheet] = useState<'checkIn' | 'guests' | 'cancelRsvp' | null>(null);
  const phase = getEventPhase(event, now);
  const rsvpStatus = isFinished(phase) ? null : event.rsvpStatus;
  const closeSheet = (): void => setOpenSheet(null);

  async function saveRsvp(guestCount: number): Promise<void> {
    closeSheet();
    if (await changeRsvp({ kind: 'save', guestCount })) promptForNotifications(NOTIFICATION_REASON);
  }

  function cancelRsvp(): void {
    closeSheet();
    void changeRsvp({ kind: 'cancel' });
  }

  return (
    <HeroScreen
      title={event.title}
      heroHeight={MAP_HEIGHT}
      hero={
        <HeroMap
          position={event}
          pinKind="event"
          radiusM={event.radiusM}
          aria-label="Map of the meeting point and its check-in area"
        />
      }
      actions={
        <>
          {!event.isOrganizer && (
            <SafetyMenuButton target={{ kind: 'event', reference: event.id }} />
          )}
          <IconButton
            variant="floating"
            icon={Share}
            aria-label="Share event"
            onPress={() => shareEvent(event)}
          />
        </>
      }
      footer={
        <EventActions
          event={event}
          phase={phase}
          onRsvp={() => saveRsvp(0)}
          // Only at a full event can a cancellation not be taken back.
          onCancelRsvp={event.spotsLeft === 0 ? () => setOpenSheet('cancelRsvp') : cancelRsvp}
          onEditGuests={() => setOpenSheet('guests')}
          onCheckIn={() => setOpenSheet('checkIn')}
        />
      }
      onBack={navigation.goBack}
      onRefresh={onRefresh}
    >
      {!isOnline && (
        <OfflineBanner message="You're offline. RSVP and check-in need a connection." />
      )}
      <Stack gap="sm">
        <Row gap="sm" wrap>
          <PhaseBadge phase={phase} />
          {phase === 'ended' && <Badge tone="neutral" label="Ended" />}
          <RsvpBadge event={event} phase={phase} />
          {event.isMembersOnly && <Badge tone="neutral" icon={Lock} label="Members only" />}
        </Row>
        <DetailTitle title={event.title} />
      </Stack>
      {phase === 'cancelled' && (
        <Notice tone="error" message="The organizer cancelled this event." />
      )}
      {rsvpStatus === 'waitlisted' && (
        <Notice
          icon={Hourglass}
          title={
            event.waitlistPosition
              ? `You're number ${event.waitlistPosition} in line`
              : "You're in line"
          }
          message="When a spot opens up it's yours, and we'll let you know."
        />
      )}
      {event.isOrganizer && <OrganizerTools event={event} phase={phase} />}
      <EventFacts event={event} now={now} />
      {phase !== 'cancelled' && (
        <AttendeeCard event={event} hasEnded={phase === 'ended'}>
          {hasResponded({ rsvpStatus }) && (
            <>
              <Divider />
              <ListRow
                title="Your guests"
                value={String(event.guestCount || 'None')}
                onPress={() => setOpenSheet('guests')}
              />
            </>
          )}
        </AttendeeCard>
      )}
      {event.description ? (
        <Stack gap="xs">
          <SectionHeader title="What to know" />
          <AppText selectable color="muted">
            {event.description}
          </AppText>
        </Stack>
      ) : null}
      {event.isOrganizer && !isFinished(phase) && <CancelEventButton event={event} />}

      <CheckInSheet event={event} visible={openSheet === 'checkIn'} onClose={closeSheet} />
      <GuestSheet
        event={event}
        visible={openSheet === 'guests'}
        onSave={saveRsvp}
        onClose={closeSheet}
      />
      <ConfirmSheet
        destructive
        visible={openSheet === 'cancelRsvp'}
        title={rsvpStatus === 'waitlisted' ? 'Leave the waitlist?' : 'Give up your spot?'}
        message="This event is full. If you change your mind, you'll join the end of the waitlist."
        confirmLabel="Cancel my RSVP"
        cancelLabel={rsvpStatus === 'waitlisted' ? 'Stay in line' : 'Keep my spot'}
        onConfirm={cancelRsvp}
        onClose={closeSheet}
      />
      {promptSheet}
    </HeroScreen>
  );
}

export function EventDetailScreen({
  navigation,
  route,
}: RootScreenProps<'EventDetail'>): ReactElement {
  const query = useEvent(route.params.eventId);
  if (query.event) {
    return (
      <EventDetail key={query.event.id} confirmedEvent={query.event} onRefresh={query.refetch} />
    );
  }
  if (query.error) return <EventPlaceholderScreen query={query} />;
  return (
    <HeroScreen hero={null} heroHeight={MAP_HEIGHT} onBack={navigation.goBack}>
      <Skeleton width="75%" height={32} />
      <SkeletonRows rowCount={3} />
      <Card>
        <SkeletonRows rowCount={1} />
      </Card>
    </HeroScreen>
  );
}
