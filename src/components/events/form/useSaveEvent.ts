import { useRef, useState } from 'react';

import { isConnectionError } from '../../../api/apiError';
import { cacheEvent } from '../../../api/cacheEvent';
import {
  type EventRead,
  type SeriesScope,
  useCreateEventMutation,
  useUpdateEventMutation,
} from '../../../api/generated/endpoints';
import { useAppDispatch } from '../../../store/hooks';
import { generateId } from '../../../utils/generateId';
import { buildEventCreate, buildEventFields, type EventFormValues } from './eventFormValues';

/** Rejects with the API's error. */
type SaveEvent = (values: EventFormValues, scope: SeriesScope) => Promise<EventRead>;

/** Without `existingEventId`, every attempt creates the same id, so a retry never duplicates. */
export function useSaveEvent(existingEventId: string | undefined): SaveEvent {
  const dispatch = useAppDispatch();
  const [createEvent] = useCreateEventMutation();
  const [updateEvent] = useUpdateEventMutation();
  const [eventId] = useState(() => existingEventId ?? generateId());
  const hasUnansweredAttemptRef = useRef(false);

  async function sendUpdate(values: EventFormValues, scope: SeriesScope): Promise<EventRead> {
    const event = await updateEvent({
      eventId,
      eventUpdate: { ...buildEventFields(values), scope },
    }).unwrap();
    dispatch(cacheEvent(event));
    return event;
  }

  async function sendCreation(values: EventFormValues): Promise<EventRead> {
    const { data, error } = await createEvent({ eventCreate: buildEventCreate(eventId, values) });
    if (!data) {
      hasUnansweredAttemptRef.current ||= isConnectionError(error);
      throw error;
    }
    // An unanswered attempt may have been stored, and a replay ignores what was edited since.
    return hasUnansweredAttemptRef.current ? sendUpdate(values, 'following') : data;
  }

  return existingEventId ? sendUpdate : sendCreation;
}
