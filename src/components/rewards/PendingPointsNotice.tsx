import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import type { QueueItem } from '../../offline/queueItem';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatNumber';
import { Notice } from '../common/Notice';
import { summarizeQueueItem } from '../contributions/cleanupSummary';

function sumPendingPoints(items: QueueItem[]): number {
  return items
    .filter((item) => item.kind === 'contribution')
    .filter((item) => item.refusalCode === null)
    .reduce((total, item) => total + summarizeQueueItem(item).points, 0);
}

/** Renders nothing unless an unsent cleanup is expected to earn points. */
export function PendingPointsNotice(): ReactElement | null {
  const pendingPoints = sumPendingPoints(useAppSelector(selectQueueItems));
  if (pendingPoints === 0) return null;

  return (
    <Notice
      icon={Hourglass}
      title={`${formatCount(pendingPoints, 'point')} pending`}
      message="Spend them once your cleanups are sent."
    />
  );
}
