import { createSelector, createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationFix } from '../platform/types';
import { isSessionEnd, sessionStarted } from '../store/sessionActions';
import {
  getElapsedMs,
  type Recording,
  type RecordingHeader,
  type RecordingStatus,
} from './recording';
import { addFix, EMPTY_TRACK, endSegment, isTrackFull, listSegments } from './track';

/** While the user stands still, the elapsed time is stored at this interval. */
const CHECKPOINT_INTERVAL_MS = 30_000;

export interface GpsSignal {
  accuracyM: number;
  receivedAt: number;
}

interface RecordingState {
  recording: Recording | null;
  /** Null before the first fix and after an error. */
  signal: GpsSignal | null;
}

const initialState: RecordingState = { recording: null, signal: null };

function updateElapsedTime(header: RecordingHeader, now: number): void {
  header.elapsedMs = getElapsedMs(header, now);
  header.updatedAt = now;
}

/** The signed-in account's unsaved walk. `persistRecording` stores it as it changes. */
export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    recordingStarted(
      _state,
      { payload }: PayloadAction<{ id: string; campaignId: string; now: number }>,
    ): RecordingState {
      const { now, ...ids } = payload;
      const header: RecordingHeader = { ...ids, status: 'recording', elapsedMs: 0, updatedAt: now };
      return { recording: { header, track: EMPTY_TRACK }, signal: null };
    },
    recordingStatusChanged(
      state,
      { payload: { status, now } }: PayloadAction<{ status: RecordingStatus; now: number }>,
    ) {
      if (!state.recording) return;
      updateElapsedTime(state.recording.header, now);
      state.recording.header.status = status;
      state.recording.track = endSegment(state.recording.track);
      state.signal = null;
    },
    fixReceived(
      state,
      { payload: { fix, now } }: PayloadAction<{ fix: LocationFix; now: number }>,
    ) {
      const { recording } = state;
      if (recording?.header.status !== 'recording') return;
      const { timestamp, ...position } = fix;
      const previousTrack = original(recording.track) ?? EMPTY_TRACK;
      const track = addFix(previousTrack, { ...position, t: timestamp });
      const isCheckpointDue = now - recording.header.updatedAt >= CHECKPOINT_INTERVAL_MS;

      state.signal = { accuracyM: fix.accuracyM, receivedAt: now };
      recording.track = track;
      if (track.chunks !== previousTrack.chunks || isCheckpointDue) {
        updateElapsedTime(recording.header, now);
      }
      if (isTrackFull(track)) recording.header.status = 'finished';
    },
    signalLost(state) {
      state.signal = null;
    },
    recordingCleared: () => initialState,
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        recording: payload.recording,
        signal: null,
      }))
      .addMatcher(isSessionEnd, () => initialState);
  },
  selectors: {
    selectRecording: (state): Recording | null => state.recording,
    selectRecordingStatus: (state): RecordingStatus | null =>
      state.recording?.header.status ?? null,
    selectGpsSignal: (state): GpsSignal | null => state.signal,
    selectRecordedSegments: createSelector(
      (state: RecordingState) => state.recording?.track.chunks,
      (chunks) => listSegments(chunks ?? []),
    ),
  },
});

export const {
  recordingStarted,
  recordingStatusChanged,
  fixReceived,
  signalLost,
  recordingCleared,
} = recordingSlice.actions;
export const { selectRecording, selectRecordingStatus, selectGpsSignal, selectRecordedSegments } =
  recordingSlice.selectors;
