import { isAnyOf } from '@reduxjs/toolkit';

import { selectUser } from '../store/sessionSlice';
import type { StartAppListening } from '../store/types';
import {
  fixReceived,
  recordingCleared,
  recordingStarted,
  recordingStatusChanged,
  selectRecording,
} from './recordingSlice';
import { deleteRecording, writeRecording } from './recordingStorage';

export function persistRecording(startListening: StartAppListening): void {
  startListening({
    matcher: isAnyOf(recordingStarted, recordingStatusChanged, fixReceived, recordingCleared),
    async effect(_action, { getState, getOriginalState }) {
      const user = selectUser(getState());
      const current = selectRecording(getState());
      const previous = selectRecording(getOriginalState());
      const hasChanged =
        current?.header !== previous?.header || current?.track.chunks !== previous?.track.chunks;
      if (!user || !hasChanged) return;

      if (current) await writeRecording(user.id, current);
      else if (previous) await deleteRecording(user.id, previous);
    },
  });
}
