import { getErrorMessage } from '../../api/errorMessages';
import {
  generatedApi,
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useAppDispatch } from '../../store/hooks';
import { NOTIFICATION_TOPICS, type NotificationTopic } from './notificationTopics';

interface NotificationTopics {
  /** Undefined until the preferences have loaded. */
  topics: (NotificationTopic & { isEnabled: boolean })[] | undefined;
  isError: boolean;
  refetch: () => unknown;
  /** Takes effect at once, and rolls back if the request fails. */
  setTopicEnabled: (topic: NotificationTopic, isEnabled: boolean) => Promise<void>;
}

export function useNotificationTopics(): NotificationTopics {
  const dispatch = useAppDispatch();
  const { showToast } = useToast();
  const { data: preferences, isError, refetch } = useGetNotificationPreferencesQuery();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();

  const topics =
    preferences &&
    NOTIFICATION_TOPICS.map((topic) => ({
      ...topic,
      isEnabled: topic.kinds.some((kind) => !preferences.mutedKinds.includes(kind)),
    }));

  async function setTopicEnabled({ kinds }: NotificationTopic, isEnabled: boolean): Promise<void> {
    const topicKinds = new Set<string>(kinds);
    const patch = dispatch(
      generatedApi.util.updateQueryData('getNotificationPreferences', undefined, (draft) => {
        const otherKinds = draft.mutedKinds.filter((kind) => !topicKinds.has(kind));
        draft.mutedKinds = isEnabled ? otherKinds : [...otherKinds, ...kinds];
      }),
    );
    const { error } = await updatePreferences({
      notificationPreferencesUpdate: { kinds, isMuted: !isEnabled },
    });
    if (!error) return;
    patch.undo();
    showToast({ variant: 'error', title: "Couldn't save that", message: getErrorMessage(error) });
  }

  return { topics, isError, refetch, setTopicEnabled };
}
