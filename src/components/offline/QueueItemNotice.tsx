import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { getMessageForCode } from '../../api/errorMessages';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { QueueItem } from '../../offline/queueItem';
import { Notice } from '../common/Notice';
import { describeQueueItem } from './describeQueueItem';

/** Explains on a detail page why its item is not on the server yet. */
export function QueueItemNotice({ item }: { item: QueueItem }): ReactElement {
  const isOnline = useIsOnline();

  if (item.refusalCode) {
    return (
      <Notice
        tone="error"
        title={`This ${describeQueueItem(item).noun} wasn't accepted`}
        message={getMessageForCode(item.refusalCode)}
      />
    );
  }
  return isOnline ? (
    <Notice icon={CloudUpload} message="Saved on this phone. We'll keep sending until it's in." />
  ) : (
    <Notice icon={CloudOff} message="Saved on this phone. It will send when you're back online." />
  );
}
