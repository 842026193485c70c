import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { StatusDot } from '../../components/routes/StatusDot';
import { useNow } from '../../hooks/useNow';
import { selectGpsSignal, type GpsSignal } from '../../recording/recordingSlice';
import { MAX_ROUTE_ACCURACY_M } from '../../recording/routeFilter';
import { useAppSelector } from '../../store/hooks';
import { radii, spacing } from '../../styles/tokens';

const MAX_GOOD_ACCURACY_M = 20;
const SIGNAL_TIMEOUT_MS = 20_000;
const SIGNAL_CHECK_INTERVAL_MS = 5000;

function describeSignal(signal: GpsSignal | null, now: number): { label: string; isLive: boolean } {
  if (!signal || now - signal.receivedAt > SIGNAL_TIMEOUT_MS) {
    return { label: 'Searching for GPS', isLive: false };
  }
  if (signal.accuracyM > MAX_ROUTE_ACCURACY_M) return { label: 'GPS too weak', isLive: false };
  const quality = signal.accuracyM > MAX_GOOD_ACCURACY_M ? 'fair' : 'good';
  return { label: `Recording · GPS ${quality}`, isLive: true };
}

/** `inactiveLabel` replaces the GPS quality while no fixes are being recorded. */
export function RecordingStatusPill({
  inactiveLabel,
}: {
  inactiveLabel: string | null;
}): ReactElement {
  const signal = useAppSelector(selectGpsSignal);
  const now = useNow(SIGNAL_CHECK_INTERVAL_MS);
  const { label, isLive } = inactiveLabel
    ? { label: inactiveLabel, isLive: false }
    : describeSignal(signal, now);

  return (
    <Card variant="floating" style={styles.pill}>
      <StatusDot isLive={isLive} />
      <AppText variant="captionStrong" aria-live="polite" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
});
