import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { OfflineBanner } from '../../components/common/OfflineBanner';
import { PagedList } from '../../components/common/PagedList';
import { Screen } from '../../components/common/Screen';
import { QueueItemRow } from '../../components/offline/QueueItemRow';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { retryRequested, selectQueueItems } from '../../offline/queueSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function PendingItemsScreen({ navigation }: RootScreenProps<'PendingItems'>): ReactElement {
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectQueueItems);
  const isOnline = useIsOnline();
  const canSend = isOnline && items.some((item) => item.refusalCode === null);

  return (
    <Screen
      title="Waiting to send"
      onBack={navigation.goBack}
      scroll={false}
      footer={canSend && <Button label="Send now" onPress={() => dispatch(retryRequested())} />}
    >
      <PagedList
        items={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <QueueItemRow item={item} />}
        header={
          items.length > 0 && (
            <>
              {!isOnline && <OfflineBanner message="You're offline. Sending resumes by itself." />}
              <AppText color="muted">
                These are safe on this phone. Points arrive once they are sent.
              </AppText>
            </>
          )
        }
        empty={
          <EmptyState
            title="Everything is sent"
            message="Anything you save without a signal waits here."
            actionLabel="Done"
            onAction={navigation.goBack}
          />
        }
      />
    </Screen>
  );
}
