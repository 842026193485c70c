import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { EventRead } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { LargeCode } from '../../components/common/LargeCode';
import { ProgressBar } from '../../components/common/ProgressBar';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { EventPlaceholderScreen } from '../../components/events/EventPlaceholderScreen';
import { LIVE_POLLING_INTERVAL_MS, useEvent } from '../../hooks/events/useEvent';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { spacing } from '../../styles/tokens';
import {
  CHECK_IN_LEAD_MINUTES,
  type EventPhase,
  getEventPhase,
  isFinished,
} from '../../utils/eventTime';
import { formatNumber } from '../../utils/formatNumber';

function CheckInProgress({ event, phase }: { event: EventRead; phase: EventPhase }): ReactElement {
  if (phase === 'upcoming' || isFinished(phase)) {
    return (
      <AppText color="muted" align="center">
        {isFinished(phase)
          ? 'Check-in has closed.'
          : `The code works from ${CHECK_IN_LEAD_MINUTES} minutes before the start.`}
      </AppText>
    );
  }
  return (
    <Stack gap="sm">
      <AppText variant="label" align="center" aria-live="polite">
        {formatNumber(event.attendeeCount)} checked in · {formatNumber(event.goingCount)} going
      </AppText>
      <ProgressBar
        aria-label="Checked in"
        value={event.attendeeCount}
        max={Math.max(1, event.goingCount)}
      />
    </Stack>
  );
}

export function EventJoinCodeScreen({
  navigation,
  route,
}: RootScreenProps<'EventJoinCode'>): ReactElement {
  const now = useNow();
  const query = useEvent(route.params.eventId, LIVE_POLLING_INTERVAL_MS);
  const { event } = query;
  if (!event) return <EventPlaceholderScreen query={query} />;
  if (!event.joinCode) {
    return (
      <Screen title="Join code" onBack={navigation.goBack}>
        <EmptyState illustration="groups" title="Only organizers can see the code" />
      </Screen>
    );
  }

  return (
    <Screen
      title="Join code"
      onBack={navigation.goBack}
      footer={
        <Button
          variant="tinted"
          icon={ClipboardList}
          label="Open the roster"
          onPress={() => navigation.replace('EventRoster', route.params)}
        />
      }
    >
      <Card variant="inverse" style={styles.card}>
        <AppText variant="subheading" color="onInverse" align="center">
          {event.title}
        </AppText>
        <LargeCode label="Join code" code={event.joinCode} />
        <AppText color="onInverseMuted" align="center">
          In Stoopsweep, open this event, tap Check&nbsp;in and enter the code.
        </AppText>
      </Card>
      <CheckInProgress event={event} phase={getEventPhase(event, now)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-evenly', gap: spacing.sm },
});
