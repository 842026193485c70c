import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'react-redux';

import { type EventSummary, useListMyEventsQuery } from '../../api/generated/endpoints';
import { usePlatform } from '../../context/PlatformContext';
import { selectUser } from '../../store/sessionSlice';
import type { RootState } from '../../store/types';
import { syncEventReminders } from '../../utils/eventReminders';
import { useEventRemindersPreference } from '../useEventRemindersPreference';
import { usePermission } from '../usePermission';

/** Schedules reminders for the events that the user is going to, and removes them on sign-out. */
export function useEventReminders(): void {
  const { notifications } = usePlatform();
  const store = useStore<RootState>();
  const [isEnabled] = useEventRemindersPreference();
  const isGranted = usePermission('notifications').status === 'granted';
  const { data, fulfilledTimeStamp } = useListMyEventsQuery({ period: 'upcoming' });
  const lastSyncRef = useRef(Promise.resolve());

  const enqueueSync = useCallback(
    (events: EventSummary[]) => {
      lastSyncRef.current = lastSyncRef.current
        .then(() => syncEventReminders(notifications, events))
        .catch((error: unknown) => console.warn('syncEventReminders failed', error));
    },
    [notifications],
  );

  // `fulfilledTimeStamp` makes each refetch retry a sync that failed.
  useEffect(() => {
    if (!isEnabled) enqueueSync([]);
    else if (data && isGranted) enqueueSync(data.items);
  }, [data, fulfilledTimeStamp, isEnabled, isGranted, enqueueSync]);

  useEffect(
    () => () => {
      // Closing the app also unmounts this hook, and must keep the reminders.
      if (!selectUser(store.getState())) enqueueSync([]);
    },
    [store, enqueueSync],
  );
}
