import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { useGetUnreadNotificationsQuery } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatNumber } from '../../utils/formatNumber';
import { IconButton } from '../common/IconButton';

export function InboxButton(): ReactElement {
  const navigation = useAppNavigation();
  const unreadCount = useGetUnreadNotificationsQuery().data?.count ?? 0;

  return (
    <IconButton
      icon={Bell}
      aria-label={unreadCount > 0 ? `Inbox, ${formatNumber(unreadCount)} unread` : 'Inbox'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
