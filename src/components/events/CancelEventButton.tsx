import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactElement, useState } from 'react';

import { cacheEvent } from '../../api/cacheEvent';
import { getErrorMessage } from '../../api/errorMessages';
import {
  type EventRead,
  type SeriesScope,
  useCancelEventMutation,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Notice } from '../common/Notice';
import { SeriesScopeOptions } from './SeriesScopeOptions';

export function CancelEventButton({ event }: { event: EventRead }): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [cancelEvent, { isLoading, error, reset }] = useCancelEventMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [scope, setScope] = useState<SeriesScope>('single');

  function openConfirmation(): void {
    reset();
    setScope('single');
    setIsConfirming(true);
  }

  async function confirmCancellation(): Promise<void> {
    const { data } = await cancelEvent({ eventId: event.id, eventCancellation: { scope } });
    if (!data) return;
    setIsConfirming(false);
    dispatch(cacheEvent(data));
    showToast({ title: scope === 'single' ? 'Event cancelled' : 'Events cancelled' });
  }

  return (
    <>
      <Button
        variant="text"
        tone="error"
        size="small"
        icon={CalendarX}
        label="Cancel event"
        onPress={openConfirmation}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title="Cancel this event?"
        message="We'll tell everyone who signed up. This can't be undone."
        confirmLabel={
          scope === 'single' ? 'Cancel event' : `Cancel ${1 + event.laterDateCount} events`
        }
        cancelLabel="Keep it"
        loading={isLoading}
        error={error && getErrorMessage(error)}
        onConfirm={confirmCancellation}
        onClose={() => setIsConfirming(false)}
      >
        {event.attendeeCount > 0 && (
          <Notice message="People have checked in, and a cancelled event earns no volunteer hours. To finish early, edit the end time instead." />
        )}
        {event.laterDateCount > 0 && (
          <SeriesScopeOptions event={event} value={scope} onChange={setScope} />
        )}
      </ConfirmSheet>
    </>
  );
}
