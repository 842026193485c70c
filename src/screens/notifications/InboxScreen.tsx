import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import {
  useGetUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/generated/endpoints';
import { EmptyState } from '../../components/common/EmptyState';
import { IconButton } from '../../components/common/IconButton';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { SectionHeader } from '../../components/common/SectionHeader';
import { NotificationPermissionNotice } from '../../components/notifications/NotificationPermissionNotice';
import { NotificationRow } from '../../components/notifications/NotificationRow';
import { usePlatform } from '../../context/PlatformContext';
import { useToast } from '../../context/ToastContext';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useOpenNotification } from '../../notifications/useOpenNotification';
import { formatNumber } from '../../utils/formatNumber';

function UnreadHeader({ maxSequenceNumber }: { maxSequenceNumber: number }): ReactElement | null {
  const { notifications } = usePlatform();
  const { showToast } = useToast();
  const { data: unread } = useGetUnreadNotificationsQuery();
  const [markAllNotificationsRead] = useMarkAllNotificationsReadMutation();

  async function markAllRead(): Promise<void> {
    const { error } = await markAllNotificationsRead({ markAllReadRequest: { maxSequenceNumber } });
    if (error) {
      showToast({
        variant: 'error',
        title: "Couldn't mark these as read",
        message: getErrorMessage(error),
      });
    } else {
      unread?.latest.forEach(({ id }) => void notifications.cancelNotification(id));
    }
  }

  if (!unread?.count) return null;
  return (
    <SectionHeader
      title={`${formatNumber(unread.count)} unread`}
      actionLabel="Mark all read"
      onAction={() => void markAllRead()}
    />
  );
}

export function InboxScreen({ navigation }: RootScreenProps<'Inbox'>): ReactElement {
  const list = usePagedList('listNotifications', {});
  const openNotification = useOpenNotification();
  const newestNotification = list.items?.[0];

  return (
    <Screen
      title="Inbox"
      scroll={false}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon={Settings}
          aria-label="Notification settings"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        {...list}
        gap="sm"
        errorTitle="Couldn't load your inbox"
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item)} />
        )}
        header={
          <>
            <NotificationPermissionNotice />
            {newestNotification && (
              <UnreadHeader maxSequenceNumber={newestNotification.sequenceNumber} />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration="inbox"
            title="Nothing here yet"
            message="News about your groups, events and reports will show up here."
            actionLabel="Find a group"
            onAction={() => navigation.navigate('Groups')}
          />
        }
      />
    </Screen>
  );
}
