import { useRef, useState } from 'react';

import { cacheEvent } from '../../api/cacheEvent';
import { getErrorMessage } from '../../api/errorMessages';
import {
  type EventRead,
  useCancelRsvpMutation,
  useSaveRsvpMutation,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useAppDispatch } from '../../store/hooks';
import { applyRsvpChange, predictRsvpStatus, type RsvpChange } from '../../utils/rsvp';

interface OptimisticRsvp {
  /** The event with the changes that the server has not answered yet. */
  event: EventRead;
  /** Resolves with whether the server accepted the change. A refusal rolls it back. */
  changeRsvp: (change: RsvpChange) => Promise<boolean>;
}

/** Pending changes are kept outside the cache, so that a poll in flight cannot overwrite them. */
export function useRsvp(confirmedEvent: EventRead): OptimisticRsvp {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const [saveRsvp] = useSaveRsvpMutation();
  const [cancelRsvp] = useCancelRsvpMutation();
  const [pendingChanges, setPendingChanges] = useState<RsvpChange[]>([]);
  const lastRequestRef = useRef(Promise.resolve(true));
  const event = pendingChanges.reduce(applyRsvpChange, confirmedEvent);

  async function sendChange(change: RsvpChange): Promise<boolean> {
    const request =
      change.kind === 'save'
        ? saveRsvp({ eventId: event.id, rsvpUpdate: { guestCount: change.guestCount } })
        : cancelRsvp({ eventId: event.id });
    const { data, error } = await request;
    if (data) dispatch(cacheEvent(data));
    setPendingChanges((changes) => changes.slice(1));

    if (!data) {
      showToast({
        variant: 'error',
        title: "Couldn't update your RSVP",
        message: getErrorMessage(error),
      });
    } else if (data.rsvpStatus === 'waitlisted' && predictRsvpStatus(event, change) === 'going') {
      showToast({ title: 'This event just filled up', message: "You're on the waitlist." });
    }
    return data !== undefined;
  }

  function changeRsvp(change: RsvpChange): Promise<boolean> {
    setPendingChanges((changes) => [...changes, change]);
    // Requests are sent in turn, so that the last tap decides the result.
    lastRequestRef.current = lastRequestRef.current.then(() => sendChange(change));
    return lastRequestRef.current;
  }

  return { event, changeRsvp };
}
