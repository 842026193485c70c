import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import type { CleanupValues } from '../components/contributions/cleanupValues';
import { useActiveCampaign } from '../hooks/useActiveCampaign';
import { useAppDispatch } from '../store/hooks';
import type { RecordingStatus } from './recording';
import { recordingCleared, recordingStarted, recordingStatusChanged } from './recordingSlice';
import { useRouteDraft } from './useRouteDraft';

interface RecordingControls {
  /** `id` and `values` come from the draft that the user filled in before the walk. */
  startRecording: (id: string, values: CleanupValues) => void;
  setRecordingStatus: (status: RecordingStatus) => void;
  clearRecording: () => void;
}

export function useRecordingControls(): RecordingControls {
  const dispatch = useAppDispatch();
  const campaignId = useActiveCampaign().id;
  const { updateValues, clearValues } = useRouteDraft();

  return {
    startRecording(id, values) {
      updateValues(values);
      dispatch(recordingStarted({ id, campaignId, now: Date.now() }));
      void impactAsync(ImpactFeedbackStyle.Medium);
    },
    setRecordingStatus(status) {
      dispatch(recordingStatusChanged({ status, now: Date.now() }));
      void impactAsync(ImpactFeedbackStyle.Light);
    },
    clearRecording() {
      dispatch(recordingCleared());
      clearValues();
    },
  };
}
