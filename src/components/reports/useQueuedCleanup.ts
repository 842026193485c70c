import type { QueueItem } from '../../offline/queueItem';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';

/** Returns the user's cleanup of the report while it is still on the device. */
export function useQueuedCleanup(reportId: string): QueueItem | undefined {
  return useAppSelector((state) =>
    selectQueueItems(state).find(
      (item) => item.kind === 'contribution' && item.reportId === reportId,
    ),
  );
}
