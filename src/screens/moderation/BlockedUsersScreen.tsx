import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { getErrorMessage } from '../../api/errorMessages';
import { useUnblockUserMutation, type BlockRead } from '../../api/generated/endpoints';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { ListRow } from '../../components/common/ListRow';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { UserAvatar } from '../../components/events/UserAvatars';
import { useToast } from '../../context/ToastContext';
import { usePagedList } from '../../hooks/usePagedList';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useIsLargeText } from '../../styles/useIsLargeText';

function BlockedUserRow({ user, createdAt }: BlockRead): ReactElement {
  const { showToast } = useToast();
  const isLargeText = useIsLargeText();
  const [unblockUser, { isLoading }] = useUnblockUserMutation();

  async function handleUnblock(): Promise<void> {
    const { error } = await unblockUser({ userId: user.id });
    showToast(
      error
        ? { variant: 'error', title: "Couldn't unblock", message: getErrorMessage(error) }
        : { title: `You unblocked ${user.displayName}` },
    );
  }

  const button = (
    <Button
      label="Unblock"
      aria-label={`Unblock ${user.displayName}`}
      variant="tinted"
      size="small"
      loading={isLoading}
      onPress={handleUnblock}
    />
  );

  return (
    <ListRow
      leading={<UserAvatar user={user} />}
      title={user.displayName}
      subtitle={`Since ${format(createdAt, 'MMM d, yyyy')}`}
      action={!isLargeText && button}
    >
      {isLargeText && button}
    </ListRow>
  );
}

export function BlockedUsersScreen({ navigation }: RootScreenProps<'BlockedUsers'>): ReactElement {
  const list = usePagedList('listBlocks', {});

  return (
    <Screen title="Blocked users" scroll={false} onBack={navigation.goBack}>
      <PagedList
        {...list}
        errorTitle="Couldn't load blocked users"
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <BlockedUserRow key={item.user.id} {...item} />}
        header={
          Boolean(list.items?.length) && (
            <AppText color="muted">
              Their cleanups, reports and photos are hidden from you. Only you can see this list.
            </AppText>
          )
        }
        empty={
          <EmptyState
            illustration="groups"
            title="You haven't blocked anyone"
            message="To block someone, open the menu on one of their cleanups or reports."
          />
        }
      />
    </Screen>
  );
}
