import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import type { EventRead } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { CHECK_IN_LEAD_MINUTES, type EventPhase, isCheckInOpen } from '../../utils/eventTime';
import { hasResponded } from '../../utils/rsvp';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { TrashBagIcon } from '../common/TrashBagIcon';
import { useShareEvent } from './useShareEvent';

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
  const shareEvent = useShareEvent();
  const openRecap = (): void => navigation.navigate('EventRecap', { eventId: event.id });
  const rsvpLabel = event.spotsLeft === 0 ? 'Join waitlist' : 'RSVP';
  const rsvpButton = <Button variant="tinted" label={rsvpLabel} onPress={onRsvp} />;
  const inviteButton = <Button label="Invite people" onPress={() => shareEvent(event)} />;
  const cancelButton = <Button variant="tinted" label="Can't go" onPress={onCancelRsvp} />;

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
      <ButtonRow
        secondary={<Button variant="tinted" label="Totals" onPress={openRecap} />}
        primary={
          <Button
            icon={TrashBagIcon}
            label="Log a cleanup"
            onPress={() => navigation.navigate('LogCleanup')}
          />
        }
      />
    );
  }

  if (isCheckInOpen(phase)) {
    return (
      <ButtonRow
        secondary={hasResponded(event) ? cancelButton : rsvpButton}
        primary={<Button label="Check in" onPress={onCheckIn} />}
      />
    );
  }

  if (event.rsvpStatus === 'waitlisted') {
    return <Button variant="neutral" label="Leave the waitlist" onPress={onCancelRsvp} />;
  }

  if (event.rsvpStatus === 'going') {
    return (
      <>
        <AppText variant="caption" color="muted" align="center" maxFontSizeMultiplier={1.3}>
          Check-in opens {CHECK_IN_LEAD_MINUTES} minutes before the start.
        </AppText>
        <ButtonRow secondary={cancelButton} primary={inviteButton} />
      </>
    );
  }

  if (event.isOrganizer) return <ButtonRow secondary={rsvpButton} primary={inviteButton} />;

  return (
    <ButtonRow
      secondary={<Button variant="tinted" icon={UserPlus} label="Guests" onPress={onEditGuests} />}
      primary={<Button label={rsvpLabel} onPress={onRsvp} />}
    />
  );
}
