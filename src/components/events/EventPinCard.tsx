import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useEvent } from '../../hooks/events/useEvent';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  formatTimeRange,
  formatWallClockDate,
  getEventPhase,
  isFinished,
} from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorState } from '../common/ErrorState';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { SkeletonRows } from '../common/SkeletonRows';
import { Stack } from '../common/Stack';
import { DirectionsButton } from '../location/DirectionsButton';
import { PhaseBadge, RsvpBadge } from './EventBadges';
import { EventDateTile } from './EventDateTile';
import { UserAvatarStack } from './UserAvatars';

interface EventPinCardProps {
  eventId: string;
  /** Called before the event's screen opens. */
  onNavigate: () => void;
}

/** The content of the map's sheet for an event pin. */
export function EventPinCard({ eventId, onNavigate }: EventPinCardProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { event, error, refetch } = useEvent(eventId);

  if (!event) {
    return error ? (
      <ErrorState
        title="Couldn't load this event"
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    ) : (
      <SkeletonRows rowCount={3} />
    );
  }

  function openEvent(): void {
    onNavigate();
    navigation.navigate('EventDetail', { eventId });
  }

  const phase = getEventPhase(event, now);
  return (
    <Stack>
      <Stack gap="none">
        <AppText role="heading" variant="heading">
          {event.title}
        </AppText>
        <AppText variant="caption" color="muted">
          Hosted by {event.groupName}
        </AppText>
      </Stack>
      <Stack gap="xs">
        <ListRow
          leading={<EventDateTile startsAt={event.startsAt} isMuted={isFinished(phase)} />}
          title={joinDetails([formatWallClockDate(event.startsAt, 'EEE'), formatTimeRange(event)])}
          subtitle={joinDetails([event.locationLabel, event.neighborhoodName])}
        />
        <Row gap="sm" wrap>
          <UserAvatarStack users={event.goingPreview} size={26} />
          <AppText variant="caption" color="muted">
            {formatNumber(event.goingCount)} going
          </AppText>
          <PhaseBadge phase={phase} />
          <RsvpBadge compact event={event} phase={phase} />
        </Row>
      </Stack>
      <Row>
        <DirectionsButton destination={event} />
        <Button grow label="View event" onPress={openEvent} />
      </Row>
    </Stack>
  );
}
