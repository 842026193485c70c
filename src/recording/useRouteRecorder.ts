import { useEffect } from 'react';

import { usePlatform } from '../context/PlatformContext';
import { usePermission } from '../hooks/usePermission';
import { usePresenceReporting } from '../hooks/usePresenceReporting';
import { isFixStale } from '../platform/locationFix';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { fixReceived, selectRecordingStatus, signalLost } from './recordingSlice';

const NOTIFICATION_TEXT = {
  title: 'Recording your route',
  body: 'Open Stoopsweep to pause or finish.',
};

/** Adds GPS fixes to a running recording, on any screen and while the phone is locked. */
export function useRouteRecorder(): void {
  const dispatch = useAppDispatch();
  const { location } = usePlatform();
  const isRecording = useAppSelector(selectRecordingStatus) === 'recording';
  const isGranted = usePermission('location').status === 'granted';
  usePresenceReporting(isRecording);

  useEffect(() => {
    if (!isRecording || !isGranted) return;
    // A watch can start with a cached fix from elsewhere. A later old fix was only delayed.
    let hasFreshFix = false;
    return location.watchPositionInBackground(
      {
        onFix(fix) {
          hasFreshFix ||= !isFixStale(fix);
          if (hasFreshFix) dispatch(fixReceived({ fix, now: Date.now() }));
        },
        onError: () => dispatch(signalLost()),
      },
      NOTIFICATION_TEXT,
    );
  }, [isRecording, isGranted, location, dispatch]);
}
