import { useAppNavigation } from '../navigation/useAppNavigation';
import type { QueueItem } from '../offline/queueItem';

/** Returns a function that opens the detail page of an unsent item. */
export function useOpenQueueItem(): (item: Pick<QueueItem, 'id' | 'kind'>) => void {
  const navigation = useAppNavigation();
  const handlersByKind: Record<QueueItem['kind'], (id: string) => void> = {
    contribution: (contributionId) => navigation.navigate('CleanupDetail', { contributionId }),
    report: (reportId) => navigation.navigate('ReportDetail', { reportId }),
  };
  return ({ id, kind }) => handlersByKind[kind](id);
}
