import { selectUser } from '../store/sessionSlice';
import type { AppThunk, RootState } from '../store/types';
import type { QueueItem, QueueItemInput } from './queueItem';
import { queueItemRemoved, queueItemStored, selectQueueItem, selectQueueItems } from './queueSlice';
import { deleteQueueItem, writeQueueItem } from './queueStorage';

function getUserId(state: RootState): string {
  const user = selectUser(state);
  if (!user) throw new Error('Changing the queue requires a signed-in session');
  return user.id;
}

function storeQueueItem(item: QueueItem): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = getUserId(getState());
    await writeQueueItem(userId, item);
    if (selectUser(getState())?.id === userId) dispatch(queueItemStored(item));
  };
}

/**
 * Stores a new item, or the correction of a refused one, which keeps its time and its position in
 * the queue. Resolves once the item is on the device, and rejects if it could not be written.
 */
export function enqueueItem(input: QueueItemInput): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const existingItem = selectQueueItem(getState(), input.id);
    if (existingItem?.refusalCode === null) {
      throw new Error(`Queue item ${input.id} may have reached the server and cannot be changed`);
    }
    const lastSequence = selectQueueItems(getState()).at(-1)?.sequence ?? 0;
    await dispatch(
      storeQueueItem({
        ...input,
        savedAt: existingItem?.savedAt ?? new Date().toISOString(),
        sequence: existingItem?.sequence ?? lastSequence + 1,
        refusalCode: null,
      }),
    );
  };
}

export function markItemRefused(item: QueueItem, refusalCode: string): AppThunk<Promise<void>> {
  return storeQueueItem({ ...item, refusalCode });
}

/** Removes an acknowledged or discarded item, and then its photos. */
export function removeQueueItem(item: QueueItem): AppThunk<Promise<void>> {
  return async (dispatch, getState, { platform }) => {
    await deleteQueueItem(getUserId(getState()), item.id);
    dispatch(queueItemRemoved(item.id));
    // A file that remains is deleted at the next start.
    await Promise.allSettled(item.photos.map((fileName) => platform.photos.deletePhoto(fileName)));
  };
}
