/**
 * Save writes the queue item and then removes its draft. The two cannot be one write: on iOS,
 * `multiSet` changes a separate file for each value above 1,024 characters. A draft is therefore
 * stored with the id of its future item, which identifies it after an interrupted Save.
 */
import * as z from 'zod';

import { ROUTE_DRAFT_KEY } from '../recording/recording';
import { recordingCleared, selectRecording } from '../recording/recordingSlice';
import { deserializeValue } from '../storage/storedValue';
import { storedValueChanged } from '../store/storedValuesSlice';
import type { AppThunk } from '../store/types';
import { selectQueueItem } from './queueSlice';

/** The field that drafts of every kind and version share. */
const DRAFT_ID_FORMAT = { version: Infinity, schema: z.object({ draftItemId: z.string() }) };

/** Returns null when `text` is not a stored draft. */
export function parseDraftItemId(text: string | null): string | null {
  return deserializeValue(DRAFT_ID_FORMAT, text)?.draftItemId ?? null;
}

/**
 * Removes each draft and recording whose input has moved to the queue or to the recording. Must be
 * dispatched in the same tick as `sessionStarted`, before an acknowledged item can leave the queue.
 */
export function removeQueuedDrafts(): AppThunk<void> {
  return (dispatch, getState) => {
    const state = getState();
    const recordingId = selectRecording(state)?.header.id;

    for (const [key, text] of Object.entries(state.storedValues)) {
      const itemId = parseDraftItemId(text);
      if (itemId && (itemId === recordingId || selectQueueItem(state, itemId))) {
        dispatch(storedValueChanged({ key, text: null }));
      }
    }
    if (recordingId && selectQueueItem(state, recordingId)) {
      dispatch(storedValueChanged({ key: ROUTE_DRAFT_KEY, text: null }));
      dispatch(recordingCleared());
    }
  };
}
