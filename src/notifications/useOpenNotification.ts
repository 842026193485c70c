import * as z from 'zod';

import { useMarkNotificationReadMutation } from '../api/generated/endpoints';
import { usePlatform } from '../context/PlatformContext';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { getNotificationKindConfig } from './notificationKinds';

/** The `data` of a system notification. A reminder has no `id`, since it has no inbox entry. */
export const notificationLinkSchema = z.object({
  id: z.string().optional(),
  kind: z.string(),
  targetId: z.string(),
});

type NotificationLink = z.infer<typeof notificationLinkSchema>;

/** Returns a function that opens a notification's target and marks the notification as read. */
export function useOpenNotification(): (link: NotificationLink) => void {
  const navigation = useAppNavigation();
  const { notifications } = usePlatform();
  const [markNotificationRead] = useMarkNotificationReadMutation();

  return function openNotification({ id, kind, targetId }) {
    getNotificationKindConfig(kind).openTarget(navigation, targetId);
    if (id === undefined) return;
    void markNotificationRead({ notificationId: id });
    void notifications.cancelNotification(id);
  };
}
