import Route from 'lucide-react-native/icons/route';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { QueueItem } from '../../offline/queueItem';
import type { Tone } from '../../styles/theme';
import { formatAmounts } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import type { IconComponent } from '../common/Icon';
import { TrashBagIcon } from '../common/TrashBagIcon';
import { PILE_LABELS } from '../reports/reportText';

interface QueueItemDescription {
  noun: string;
  title: string;
  icon: IconComponent;
  tone: Tone;
}

export function describeQueueItem(item: QueueItem): QueueItemDescription {
  switch (item.kind) {
    case 'contribution':
      return {
        noun: 'cleanup',
        title: formatAmounts(item),
        icon: item.route ? Route : TrashBagIcon,
        tone: 'contribution',
      };
    case 'report':
      return { noun: 'report', title: PILE_LABELS[item.size], icon: TriangleAlert, tone: 'report' };
  }
}

/** Returns "2 cleanups", or "2 items" when their nouns differ. */
export function formatQueueCount(items: QueueItem[]): string {
  const [noun, ...otherNouns] = new Set(items.map((item) => describeQueueItem(item).noun));
  return formatCount(items.length, noun && otherNouns.length === 0 ? noun : 'item');
}
