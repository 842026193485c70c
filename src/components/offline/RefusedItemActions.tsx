import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';

import type { QueueItem } from '../../offline/queueItem';
import { removeQueueItem } from '../../offline/queueThunks';
import { useAppDispatch } from '../../store/hooks';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Row } from '../common/Row';
import { describeQueueItem } from './describeQueueItem';

interface RefusedItemActionsProps {
  item: QueueItem;
  onEdit: () => void;
  /** Called once the user has confirmed, as the item leaves the queue. */
  onDiscard?: () => void;
}

export function RefusedItemActions({
  item,
  onEdit,
  onDiscard,
}: RefusedItemActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);
  const { noun } = describeQueueItem(item);

  async function discardItem(): Promise<void> {
    setIsConfirming(false);
    onDiscard?.();
    await dispatch(removeQueueItem(item));
  }

  return (
    <>
      <Row>
        <Button
          label="Discard"
          variant="tinted"
          tone="error"
          onPress={() => setIsConfirming(true)}
        />
        <Button label="Edit" icon={Pencil} grow onPress={onEdit} />
      </Row>
      <ConfirmSheet
        visible={isConfirming}
        title={`Discard this ${noun}?`}
        message="It exists only on this phone, so it can't be brought back."
        confirmLabel={`Discard ${noun}`}
        cancelLabel="Keep it"
        destructive
        onConfirm={discardItem}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
