import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventSummary } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  type EventPhase,
  formatTimeOfDay,
  formatWallClockDate,
  getDurationHours,
  isFinished,
} from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { Row } from '../common/Row';
import { PhaseBadge, RsvpBadge } from './EventBadges';
import { EventDateTile } from './EventDateTile';

interface EventRowProps {
  event: EventSummary;
  /** Default: the phase when the server sent `event`. */
  phase?: EventPhase;
  distanceM?: number | null;
  /** Shows the meeting point in place of the host, for a list of one group's events. */
  hidesHost?: boolean;
}

function describeHeadcount(event: EventSummary, phase: EventPhase): string | null {
  if (phase === 'cancelled') return null;
  if (phase !== 'ended') {
    return event.goingCount === 0 ? 'No RSVPs yet' : `${formatNumber(event.goingCount)} going`;
  }
  return joinDetails([
    formatCount(event.attendeeCount, 'volunteer'),
    event.isCheckedIn && formatCount(getDurationHours(event), 'hour'),
  ]);
}

export const EventRow = memo(function EventRow({
  event,
  phase = event.status === 'scheduled' ? 'upcoming' : event.status,
  distanceM = null,
  hidesHost,
}: EventRowProps): ReactElement {
  const navigation = useAppNavigation();
  const time = `${formatWallClockDate(event.startsAt, 'EEE')} ${formatTimeOfDay(event.startsAt)}`;
  const details = joinDetails([
    distanceM !== null && formatDistance(distanceM),
    describeHeadcount(event, phase),
  ]);

  return (
    <ListRow
      leading={<EventDateTile startsAt={event.startsAt} isMuted={isFinished(phase)} />}
      title={event.title}
      subtitle={joinDetails([time, hidesHost ? event.locationLabel : event.groupName])}
      trailing={null}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Row gap="sm" wrap style={styles.details}>
        {details ? (
          <AppText variant="caption" color="muted">
            {details}
          </AppText>
        ) : null}
        <PhaseBadge compact phase={phase} />
        <RsvpBadge compact event={event} phase={phase} />
      </Row>
    </ListRow>
  );
});

const styles = StyleSheet.create({ details: { minHeight: 24, rowGap: 2 } });
