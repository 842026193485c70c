import { useEffect, type ReactElement } from 'react';

import { bannerStore, notificationTaps } from '../adapters/notifications';
import { useStoreValue } from '../valueStore';

const BANNER_DURATION_MS = 6000;

export function NotificationBanner(): ReactElement | null {
  const notification = useStoreValue(bannerStore);

  useEffect(() => {
    if (!notification) return;
    const timer = setTimeout(() => bannerStore.setValue(null), BANNER_DURATION_MS);
    return () => clearTimeout(timer);
  }, [notification]);

  if (!notification) return null;
  return (
    <button
      className="notification-banner"
      data-testid="system-notification"
      onClick={() => {
        bannerStore.setValue(null);
        notificationTaps.emitValue(notification.data);
      }}
    >
      <small>Stoopsweep · now</small>
      <strong>{notification.title}</strong>
      <span>{notification.body}</span>
    </button>
  );
}
