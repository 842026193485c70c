import { useEffect, useEffectEvent } from 'react';
import * as z from 'zod';

import {
  generatedApi,
  useGetUnreadNotificationsQuery,
  type NotificationRead,
  type UnreadNotifications,
} from '../api/generated/endpoints';
import { usePlatform } from '../context/PlatformContext';
import { useToast } from '../context/ToastContext';
import { useLiveMessages } from '../hooks/useLiveMessages';
import { useStoredValue } from '../hooks/useStoredValue';
import type { StoredValueDefinition } from '../storage/storedValue';
import { useAppDispatch } from '../store/hooks';
import { buildLocalNotifications } from './localNotifications';
import { getNotificationKindConfig } from './notificationKinds';

const MAX_SYSTEM_NOTIFICATIONS = 3;

/** The newest notification that this device has handled. */
const LAST_SEQUENCE_NUMBER: StoredValueDefinition<number> = {
  key: 'lastNotificationSequenceNumber',
  version: 1,
  schema: z.number(),
};

/**
 * Displays each new notification once, including those that arrived while the device was
 * disconnected. Without the permission, a toast replaces the system notification.
 */
export function useIncomingNotifications(): void {
  const dispatch = useAppDispatch();
  const { notifications, permissions } = usePlatform();
  const { showToast } = useToast();
  const [lastSequenceNumber, setLastSequenceNumber] = useStoredValue(LAST_SEQUENCE_NUMBER);
  const { data: unread } = useGetUnreadNotificationsQuery();

  useLiveMessages(({ kind }) => {
    if (kind === 'notification' || kind === 'ready') {
      dispatch(generatedApi.util.invalidateTags(['notifications']));
    }
  });

  async function displayArrivals(arrivals: NotificationRead[], unreadCount: number): Promise<void> {
    const isGranted = (await permissions.checkPermission('notifications')) === 'granted';
    const maxCount = isGranted ? MAX_SYSTEM_NOTIFICATIONS : 1;
    for (const notification of buildLocalNotifications(arrivals, { maxCount, unreadCount })) {
      if (isGranted) await notifications.displayNotification(notification);
      else showToast({ title: notification.title, message: notification.body });
    }
  }

  const handleUnreadChange = useEffectEvent(({ latest, count }: UnreadNotifications) => {
    const newestSequenceNumber = latest[0]?.sequenceNumber ?? 0;
    setLastSequenceNumber(Math.max(newestSequenceNumber, lastSequenceNumber ?? 0));
    // After the first sign-in on a device, only the badge reports the backlog.
    if (lastSequenceNumber === null || newestSequenceNumber <= lastSequenceNumber) return;

    const arrivals = latest.filter(({ sequenceNumber }) => sequenceNumber > lastSequenceNumber);
    const staleTags = arrivals.flatMap(({ kind }) => getNotificationKindConfig(kind).staleTags);
    dispatch(generatedApi.util.invalidateTags(staleTags));
    void displayArrivals(arrivals, count);
  });

  useEffect(() => {
    if (unread) handleUnreadChange(unread);
  }, [unread]);
}
