import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { useDefaultGroup } from '../../hooks/useDefaultGroup';
import type { ContributionItem, QueueItemInput } from '../../offline/queueItem';
import { enqueueItem } from '../../offline/queueThunks';
import { useAppDispatch } from '../../store/hooks';
import type { CleanupValues } from './cleanupValues';

interface NewCleanup {
  /** The group that the user chose, or else the default one. */
  groupId: string | null;
  enqueueCleanup: (item: Omit<QueueItemInput<ContributionItem>, 'kind'>) => Promise<void>;
}

/** What the forms for a pin, a route and a report cleanup share. */
export function useNewCleanup(values: CleanupValues): NewCleanup {
  const dispatch = useAppDispatch();
  const { defaultGroupId, saveDefaultGroup } = useDefaultGroup();

  return {
    groupId: values.groupId === undefined ? defaultGroupId : values.groupId,
    async enqueueCleanup(item) {
      await dispatch(enqueueItem({ ...item, kind: 'contribution' }));
      saveDefaultGroup(item.groupId);
      void notificationAsync(NotificationFeedbackType.Success);
    },
  };
}
