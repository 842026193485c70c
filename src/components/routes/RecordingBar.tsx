import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';

import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getElapsedMs, type Recording, type RecordingStatus } from '../../recording/recording';
import { selectGpsSignal, selectRecording } from '../../recording/recordingSlice';
import { getTrackDistanceM } from '../../recording/track';
import { useRecordingControls } from '../../recording/useRecordingControls';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { formatTimer } from '../../utils/formatTime';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Icon } from '../common/Icon';
import { StatusDot } from './StatusDot';

const STATUS_LABELS: Record<RecordingStatus, string> = {
  recording: 'Recording route',
  paused: 'Route paused',
  interrupted: 'Route paused',
  finished: 'Save your route',
};

function ActiveRecordingBar({ header, track }: Recording): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { setRecordingStatus } = useRecordingControls();
  const elapsedMs = getElapsedMs(header, useNow(1000));
  const isSearching = useAppSelector(selectGpsSignal) === null && header.status === 'recording';
  const label = isSearching ? 'Searching for GPS' : STATUS_LABELS[header.status];
  const distance = formatDistance(getTrackDistanceM(track));

  function resumeRecording(): void {
    setRecordingStatus('recording');
    navigation.navigate('RecordRoute');
  }

  return (
    <>
      <AppPressable
        aria-label={`${label}, ${distance}`}
        onPress={() =>
          navigation.navigate(header.status === 'finished' ? 'SaveRoute' : 'RecordRoute')
        }
        style={styles.bar}
      >
        <StatusDot isLive={header.status === 'recording' && !isSearching} />
        <AppText variant="label" color="onInverse" maxFontSizeMultiplier={1.3} style={styles.label}>
          {label}
        </AppText>
        <AppText color="onInverse" maxFontSizeMultiplier={1.3} style={styles.figures}>
          {joinDetails([distance, formatTimer(elapsedMs / 1000)])}
        </AppText>
        <Icon icon={ChevronUp} color="onInverse" />
      </AppPressable>
      <ConfirmSheet
        visible={header.status === 'interrupted'}
        title="Continue your route?"
        message={`Recording stopped when Stoopsweep closed. The ${distance} you walked is safe on this phone.`}
        confirmLabel="Resume route"
        cancelLabel="Keep it paused"
        onConfirm={resumeRecording}
        onClose={() => header.status === 'interrupted' && setRecordingStatus('paused')}
      />
    </>
  );
}

/** Leads back to an unsaved walk from every tab, and offers an interrupted one again. */
export function RecordingBar(): ReactElement | null {
  const recording = useAppSelector(selectRecording);
  return recording && <ActiveRecordingBar {...recording} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.inverse,
  },
  label: { flex: 1 },
  figures: { fontVariant: ['tabular-nums'] },
}));
