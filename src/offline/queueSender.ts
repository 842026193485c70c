import { isAnyOf } from '@reduxjs/toolkit';

import { cacheContribution } from '../api/cacheContribution';
import { uploadPhoto } from '../api/uploadPhoto';
import { appActivityChanged, connectivityChanged, selectIsOnline } from '../store/deviceSlice';
import { sessionStarted } from '../store/sessionActions';
import type { AppThunk, RootState, StartAppListening } from '../store/types';
import { getBackoffDelayMs } from '../utils/backoff';
import { queueEvents } from './queueEvents';
import type { QueueItem } from './queueItem';
import { queueItemStored, retryRequested, selectQueueItem, selectQueueItems } from './queueSlice';
import { markItemRefused, removeQueueItem } from './queueThunks';
import { getRefusalCode } from './refusal';
import { submitItem } from './submitItem';

/** URLs by file name, so that a retry does not upload a photo again. */
type UploadCache = Map<string, string>;

const isSendTrigger = isAnyOf(
  sessionStarted,
  queueItemStored,
  retryRequested,
  connectivityChanged,
  appActivityChanged,
);

function selectNextItem(state: RootState): QueueItem | undefined {
  if (!selectIsOnline(state)) return undefined;
  return selectQueueItems(state).find((item) => item.refusalCode === null);
}

/** The state holds only the signed-in account's items, so this detects a change of account. */
function assertItemQueued(state: RootState, item: QueueItem): void {
  if (!selectQueueItem(state, item.id)) {
    throw new Error(`Queue item ${item.id} does not belong to the current session`);
  }
}

function sendItem(item: QueueItem, uploads: UploadCache): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const photoUrls: string[] = [];
    for (const fileName of item.photos) {
      const url = uploads.get(fileName) ?? (await dispatch(uploadPhoto(fileName)));
      assertItemQueued(getState(), item);
      uploads.set(fileName, url);
      photoUrls.push(url);
    }
    const contribution = await dispatch(submitItem(item, photoUrls));
    assertItemQueued(getState(), item);

    if (contribution?.status === 'active') dispatch(cacheContribution(contribution));
    await dispatch(removeQueueItem(item));
    queueEvents.emitValue({ type: 'acknowledged', item, contribution });
  };
}

/** Resolves once the item is acknowledged or marked as refused. Rejects when it needs a retry. */
function settleItem(item: QueueItem, uploads: UploadCache): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const hasCachedUpload = item.photos.some((fileName) => uploads.has(fileName));
    try {
      await dispatch(sendItem(item, uploads));
    } catch (error) {
      const refusalCode = getRefusalCode(error);
      if (!refusalCode) throw error;
      uploads.clear();
      // The server deletes an upload that stays unused for 7 days.
      if (refusalCode === 'photo_not_found' && hasCachedUpload) throw error;

      assertItemQueued(getState(), item);
      await dispatch(markItemRefused(item, refusalCode));
      queueEvents.emitValue({ type: 'refused', item, refusalCode });
    }
  };
}

/** Sends the queue in order, one item at a time, whenever the app is online and signed in. */
export function startQueueSender(startListening: StartAppListening): void {
  startListening({
    matcher: isSendTrigger,
    async effect(_action, listener) {
      const uploads: UploadCache = new Map();
      let failureCount = 0;
      let item: QueueItem | undefined;

      // While the listener is unsubscribed, a trigger cannot start a second loop.
      listener.unsubscribe();
      while ((item = selectNextItem(listener.getState()))) {
        try {
          await listener.dispatch(settleItem(item, uploads));
          failureCount = 0;
        } catch {
          failureCount += 1;
          await listener.condition(isSendTrigger, getBackoffDelayMs(failureCount));
        }
      }
      listener.subscribe();
    },
  });
}
