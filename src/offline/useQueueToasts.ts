import { getMessageForCode } from '../api/errorMessages';
import type { ContributionRead } from '../api/generated/endpoints';
import type { ToastContent } from '../components/common/Toast';
import { buildPointsToast } from '../components/contributions/pointsText';
import { describeQueueItem } from '../components/offline/describeQueueItem';
import { useToast } from '../context/ToastContext';
import { useSubscription } from '../hooks/useSubscription';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { queueEvents } from './queueEvents';
import type { QueueItem } from './queueItem';

function buildSuccessToast(
  item: QueueItem,
  contribution: ContributionRead | null,
): ToastContent | null {
  if (item.kind === 'report') {
    return { title: 'Report sent', message: 'Your neighbors can see it on the map.' };
  }
  if (contribution?.status !== 'active') return null;
  const toast = buildPointsToast(contribution);
  return item.reportId && !contribution.reportId
    ? { ...toast, message: "The report was no longer yours, so there's no bonus." }
    : toast;
}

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
      const toast = buildSuccessToast(event.item, event.contribution);
      if (toast) showToast(toast);
    } else if (!isItemOnScreen(event.item.id)) {
      showToast({
        title: `A ${describeQueueItem(event.item).noun} needs a fix`,
        message: getMessageForCode(event.refusalCode),
        variant: 'error',
      });
    }
  });
}
