import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEvent } from '../../hooks/events/useEvent';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import type { EventListItem } from '../../utils/eventList';
import { formatTimeOfDay } from '../../utils/eventTime';
import { joinDetails } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { formatNumber } from '../../utils/formatNumber';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { MapPreview } from '../map/MapPreview';
import { CheckInSheet } from './CheckInSheet';
import { PhaseBadge, RsvpBadge } from './EventBadges';
import { UserAvatarStack } from './UserAvatars';

export function LiveEventCard({ event, phase, distanceM }: EventListItem): ReactElement {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { event: details } = useEvent(event.id);
  const [isCheckInVisible, setIsCheckInVisible] = useState(false);
  const currentEvent = details ?? event;
  const time =
    phase === 'live'
      ? `Until ${formatTimeOfDay(event.endsAt)}`
      : `Starts ${formatTimeOfDay(event.startsAt)}`;
  const subtitle = joinDetails([
    time,
    distanceM !== null && formatDistance(distanceM),
    event.groupName,
  ]);

  return (
    <Card padded={false}>
      <MapPreview
        position={event}
        pinKind="event"
        aria-label="Map of the meeting point"
        style={styles.map}
      />
      <AppPressable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
        <View style={[styles.badges, isLargeText ? styles.badgesBelowMap : styles.badgesOverMap]}>
          <PhaseBadge phase={phase} />
          <RsvpBadge compact event={currentEvent} phase={phase} />
        </View>
        <Stack gap="none" style={styles.text}>
          <AppText variant="subheading" numberOfLines={2} style={styles.title}>
            {event.title}
          </AppText>
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        </Stack>
      </AppPressable>
      <Row gap="sm" wrap justify="space-between" style={styles.footer}>
        <Row gap="sm">
          <UserAvatarStack users={details?.goingPreview.slice(0, 3) ?? []} size={26} />
          <AppText variant="caption" color="muted">
            {formatNumber(currentEvent.goingCount)} going
          </AppText>
        </Row>
        {currentEvent.isCheckedIn ? (
          <Button
            size="small"
            label="Log a cleanup"
            onPress={() => navigation.navigate('LogCleanup')}
          />
        ) : (
          <Button size="small" label="Check in" onPress={() => setIsCheckInVisible(true)} />
        )}
      </Row>
      <CheckInSheet
        event={event}
        visible={isCheckInVisible}
        onClose={() => setIsCheckInVisible(false)}
      />
    </Card>
  );
}

const MAP_HEIGHT = 108;

const styles = StyleSheet.create({
  map: { position: 'absolute', top: 0, left: 0, right: 0, height: MAP_HEIGHT },
  badges: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.xs },
  badgesOverMap: { justifyContent: 'space-between', height: MAP_HEIGHT, padding: spacing.sm },
  badgesBelowMap: { paddingTop: MAP_HEIGHT + spacing.md, paddingHorizontal: spacing.lg },
  text: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  title: { fontSize: 17 },
  footer: { paddingTop: spacing.sm, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
});
