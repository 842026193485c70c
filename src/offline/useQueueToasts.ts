import { getMessageForCode } from '../api/errorMessages';
import { buildPointsToast } from '../components/contributions/pointsText';
import { describeQueueItem } from '../components/offline/describeQueueItem';
import { useToast } from '../context/ToastContext';
import { useSubscription } from '../hooks/useSubscription';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { queueEvents } from './queueEvents';

/** Reports the server's answer to a queued item on whichever screen is open. */
export function useQueueToasts(): void {
  const navigation = useAppNavigation();
  const { showToast } = useToast();

  function isItemOnScreen(itemId: string): boolean {
    const params = navigation.getState().routes.at(-1)?.params ?? {};
    return Object.values(params).includes(itemId);
  }

  useSubscription(queueEvents.subscribe, (event) => {
    if (event.type === 'acknowledged') {
      if (event.contribution?.status === 'active') showToast(buildPointsToast(event.contribution));
    } else if (!isItemOnScreen(event.item.id)) {
      showToast({
        title: `A ${describeQueueItem(event.item).noun} needs a fix`,
        message: getMessageForCode(event.refusalCode),
        variant: 'error',
      });
    }
  });
}
