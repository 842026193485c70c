import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { joinDetails } from '../../utils/formatAmount';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { UserAvatarStack } from './UserAvatars';

interface AttendeeCardProps {
  event: EventRead;
  hasEnded: boolean;
  /** Further rows of the card. */
  children?: ReactNode;
}

function describeAvailability({ spotsLeft, waitlistCount, attendeeCount }: EventRead): string {
  if (attendeeCount > 0) return `${formatNumber(attendeeCount)} checked in`;
  return joinDetails([
    spotsLeft !== null && (spotsLeft === 0 ? 'Full' : `${formatCount(spotsLeft, 'spot')} left`),
    waitlistCount > 0 && `${formatNumber(waitlistCount)} waiting`,
  ]);
}

/** Who is going or, after the end, who attended. */
export function AttendeeCard({ event, hasEnded, children }: AttendeeCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const headcount = hasEnded ? event.attendeeCount : event.goingCount;
  const subtitle = hasEnded ? null : describeAvailability(event);

  return (
    <Card style={styles.card}>
      {headcount === 0 ? (
        <ListRow
          icon={Users}
          title={hasEnded ? 'Nobody checked in' : 'Be the first to RSVP'}
          subtitle={subtitle}
        />
      ) : (
        <ListRow
          leading={!isLargeText && <UserAvatarStack users={event.goingPreview} />}
          title={`${formatNumber(headcount)} ${hasEnded ? 'attended' : 'going'}`}
          subtitle={subtitle}
          onPress={() => navigation.navigate('EventAttendees', { eventId: event.id })}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs, gap: 2 } });
