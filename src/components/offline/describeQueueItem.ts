import type { QueueItem } from '../../offline/queueItem';
import type { Tone } from '../../styles/theme';
import { formatAmounts } from '../../utils/formatAmount';
import { formatCount } from '../../utils/formatNumber';
import type { IconComponent } from '../common/Icon';
import { TrashBagIcon } from '../common/TrashBagIcon';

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
        icon: TrashBagIcon,
        tone: 'contribution',
      };
  }
}

/** Returns "2 cleanups", or "2 items" when their nouns differ. */
export function formatQueueCount(items: QueueItem[]): string {
  const [noun, ...otherNouns] = new Set(items.map((item) => describeQueueItem(item).noun));
  return formatCount(items.length, noun && otherNouns.length === 0 ? noun : 'item');
}
