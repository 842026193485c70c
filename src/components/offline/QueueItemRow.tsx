import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';

import { getMessageForCode } from '../../api/errorMessages';
import { useOpenQueueItem } from '../../hooks/useOpenQueueItem';
import type { QueueItem } from '../../offline/queueItem';
import { joinDetails } from '../../utils/formatAmount';
import { formatRelativeTime } from '../../utils/formatTime';
import { ListRow } from '../common/ListRow';
import { describeQueueItem } from './describeQueueItem';
import { QueueItemBadge } from './QueueItemBadge';

export function QueueItemRow({ item }: { item: QueueItem }): ReactElement {
  const openQueueItem = useOpenQueueItem();
  const { title, icon, tone } = describeQueueItem(item);
  const appearance = item.refusalCode
    ? { icon: CircleAlert, tone: 'error' as const, subtitle: getMessageForCode(item.refusalCode) }
    : { icon, tone, subtitle: joinDetails([formatRelativeTime(item.savedAt), 'On this phone']) };

  return (
    <ListRow
      {...appearance}
      title={title}
      badge={<QueueItemBadge item={item} />}
      onPress={() => openQueueItem(item)}
    />
  );
}
