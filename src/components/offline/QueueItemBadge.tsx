import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueueItem } from '../../offline/queueItem';
import { Badge } from '../common/Badge';

export function QueueItemBadge({ item }: { item: QueueItem }): ReactElement {
  const isOnline = useIsOnline();
  return item.refusalCode ? (
    <Badge label="Needs a fix" tone="error" />
  ) : (
    <Badge label="Pending" tone="points" icon={isOnline ? CloudUpload : CloudOff} />
  );
}
