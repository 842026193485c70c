import { createAction, createEntityAdapter, createSelector, createSlice } from '@reduxjs/toolkit';

import { isSessionEnd, sessionStarted } from '../store/sessionActions';
import { selectUser } from '../store/sessionSlice';
import type { QueueItem } from './queueItem';

export interface PendingPin {
  id: string;
  kind: QueueItem['kind'];
  lat: number;
  lng: number;
  isRefused: boolean;
}

const queueAdapter = createEntityAdapter<QueueItem>({
  sortComparer: (first, second) => first.sequence - second.sequence,
});

const { selectAll, selectById } = queueAdapter.getSelectors();

/** Mirrors the signed-in account's stored queue. Change it through `queueThunks.ts`. */
export const queueSlice = createSlice({
  name: 'queue',
  initialState: queueAdapter.getInitialState(),
  reducers: {
    queueItemStored: queueAdapter.setOne,
    queueItemRemoved: queueAdapter.removeOne,
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (state, { payload }) =>
        queueAdapter.setAll(state, payload.queueItems),
      )
      .addMatcher(isSessionEnd, (state) => queueAdapter.removeAll(state));
  },
  selectors: {
    selectQueueItems: (state): QueueItem[] => selectAll(state),
    selectQueueItem: (state, id: string): QueueItem | undefined => selectById(state, id),
  },
});

/** Ends the current backoff delay. */
export const retryRequested = createAction('queue/retryRequested');

export const { queueItemStored, queueItemRemoved } = queueSlice.actions;
export const { selectQueueItems, selectQueueItem } = queueSlice.selectors;

const selectActiveCampaignId = createSelector(selectUser, (user) => user?.activeCampaignId);

export const selectPendingPins = createSelector(
  [selectQueueItems, selectActiveCampaignId],
  (items, campaignId): PendingPin[] =>
    items
      .filter((item) => item.campaignId === campaignId)
      .map(({ id, kind, position, refusalCode }) => ({
        id,
        kind,
        ...position,
        isRefused: refusalCode !== null,
      })),
);
