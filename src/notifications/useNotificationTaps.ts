import { usePlatform } from '../context/PlatformContext';
import { useSubscription } from '../hooks/useSubscription';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { notificationLinkSchema, useOpenNotification } from './useOpenNotification';

/** Opens the target of each tapped system notification, or the inbox when it names none. */
export function useNotificationTaps(): void {
  const navigation = useAppNavigation();
  const { notifications } = usePlatform();
  const openNotification = useOpenNotification();

  useSubscription(notifications.watchNotificationTaps, (data) => {
    const link = notificationLinkSchema.safeParse(data);
    if (link.success) openNotification(link.data);
    else navigation.navigate('Inbox');
  });
}
