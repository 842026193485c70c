import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';

import { usePointsToday } from '../../hooks/usePointsToday';
import type { QueueItem } from '../../offline/queueItem';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';
import type { PointsById } from '../../utils/dailyPoints';
import { formatCount } from '../../utils/formatNumber';
import { Notice } from '../common/Notice';
import { summarizeQueueItem } from '../contributions/cleanupSummary';

function sumPendingPoints(items: QueueItem[], pointsToday: PointsById): number {
  return items
    .filter((item) => item.kind === 'contribution')
    .filter((item) => item.refusalCode === null)
    .reduce((total, item) => total + summarizeQueueItem(item, pointsToday).points, 0);
}

/** Renders nothing unless an unsent cleanup is expected to earn points. */
export function PendingPointsNotice(): ReactElement | null {
  const pendingPoints = sumPendingPoints(useAppSelector(selectQueueItems), usePointsToday());
  if (pendingPoints === 0) return null;

  return (
    <Notice
      icon={Hourglass}
      title={`${formatCount(pendingPoints, 'point')} pending`}
      message="Spend them once your cleanups are sent."
    />
  );
}
