import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { Notice } from '../common/Notice';

/** Renders nothing unless the user can turn notifications on. */
export function NotificationPermissionNotice(): ReactElement | null {
  const { status, requestPermission, openSettings } = usePermission('notifications');
  if (status !== 'requestable' && status !== 'blocked') return null;

  return (
    <Notice
      icon={BellOff}
      title="Notifications are off"
      message="Turn them on to get a reminder before each event you're going to."
      actionLabel={status === 'blocked' ? 'Open Settings' : 'Turn on notifications'}
      onAction={status === 'blocked' ? openSettings : requestPermission}
    />
  );
}
