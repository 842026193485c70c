import Plus from 'lucide-react-native/icons/plus';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import type { EventRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CHECK_IN_LEAD_MINUTES, type EventPhase, isCheckInOpen } from '../../utils/eventTime';
import { hasResponded } from '../../utils/rsvp';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Row } from '../common/Row';

interface EventActionsProps {
  event: EventRead;
  phase: EventPhase;
  onRsvp: () => unknown;
  onCancelRsvp: () => unknown;
  onEditGuests: () => void;
  onCheckIn: () => void;
}

/** The footer of the event detail screen. */
export function EventActions({
  event,
  phase,
  onRsvp,
  onCancelRsvp,
  onEditGuests,
  onCheckIn,
}: EventActionsProps): ReactElement {
  const navigation = useAppNavigation();
  const openRecap = (): void => navigation.navigate('EventRecap', { eventId: event.id });
  const isOpen = isCheckInOpen(phase);
  const rsvpLabel = event.spotsLeft === 0 ? 'Join waitlist' : 'RSVP';
  const checkInButton = <Button grow label="Check in" disabled={!isOpen} onPress={onCheckIn} />;

  if (phase === 'cancelled') {
    return (
      <Button
        label="Find another event"
        onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
      />
    );
  }
  if (phase === 'ended') return <Button label="See the recap" onPress={openRecap} />;
  if (event.isCheckedIn) {
    return (
      <Row>
        <Button variant="tinted" label="Totals" onPress={openRecap} />
        <Button
          grow
          icon={Plus}
          label="Log a cleanup"
          onPress={() => navigation.navigate('LogCleanup')}
        />
      </Row>
    );
  }
  if (hasResponded(event)) {
    return (
      <>
        {!isOpen && (
          <AppText variant="caption" color="muted" align="center">
            Check-in opens {CHECK_IN_LEAD_MINUTES} minutes before the start.
          </AppText>
        )}
        <Row>
          <Button variant="tinted" label="Can't go" onPress={onCancelRsvp} />
          {checkInButton}
        </Row>
      </>
    );
  }
  return isOpen ? (
    <Row>
      <Button variant="tinted" label={rsvpLabel} onPress={onRsvp} />
      {checkInButton}
    </Row>
  ) : (
    <Row>
      <Button variant="tinted" icon={UserPlus} label="Guests" onPress={onEditGuests} />
      <Button grow label={rsvpLabel} onPress={onRsvp} />
    </Row>
  );
}
