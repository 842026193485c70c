import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { FigureRow } from '../../components/common/FigureRow';
import { Row } from '../../components/common/Row';
import { parsePounds, type AmountValues } from '../../components/contributions/amountValues';
import { useNow } from '../../hooks/useNow';
import { usePointsToday } from '../../hooks/usePointsToday';
import { getElapsedMs, type Recording } from '../../recording/recording';
import { getTrackDistanceM, isTrackFull } from '../../recording/track';
import { useRecordingControls } from '../../recording/useRecordingControls';
import { radii, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { sumOtherPoints } from '../../utils/dailyPoints';
import { formatMiles } from '../../utils/formatDistance';
import { formatNumber, pluralizeNoun } from '../../utils/formatNumber';
import { formatTimer } from '../../utils/formatTime';
import { previewPoints } from '../../utils/points';

interface RecordingCardProps {
  recording: Recording;
  amounts: AmountValues;
  onFinish: () => void;
}

export function RecordingCard({
  recording: { header, track },
  amounts: { bags, poundsText },
  onFinish,
}: RecordingCardProps): ReactElement {
  const { setRecordingStatus } = useRecordingControls();
  const isLargeText = useIsLargeText();
  const elapsedMs = getElapsedMs(header, useNow(1000));
  const isRecording = header.status === 'recording';
  const toggleIcon = isRecording ? Pause : Play;
  const distanceM = getTrackDistanceM(track);
  const miles = formatMiles(distanceM);
  const { pounds } = parsePounds(poundsText);
  const pointsEarnedToday = sumOtherPoints(usePointsToday());
  const { points } = previewPoints({ bags, pounds, distanceM, pointsEarnedToday });
  const figures = [
    { value: formatTimer(elapsedMs / 1000), label: 'time' },
    { value: formatNumber(bags), label: pluralizeNoun(bags, 'bag') },
  ];
  // With large text, a third figure would add a row and cover most of the map.
  const pointsFigure = { value: `+${points}`, label: pluralizeNoun(points, 'point') };

  return (
    <Card variant="floating" style={styles.card}>
      <View accessible role="group" aria-label={`${miles} miles`}>
        <AppText variant="display" align="center" color={isRecording ? 'text' : 'muted'}>
          {miles}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          miles
        </AppText>
      </View>
      <FigureRow plain figures={isLargeText ? figures : [...figures, pointsFigure]} />
      <Row>
        <Button
          label={isRecording ? 'Pause' : 'Resume'}
          icon={isLargeText ? undefined : toggleIcon}
          variant="tinted"
          grow
          disabled={isTrackFull(track)}
          style={styles.button}
          onPress={() => setRecordingStatus(isRecording ? 'paused' : 'recording')}
        />
        <Button
          label="Finish"
          icon={isLargeText ? undefined : Flag}
          grow
          style={styles.button}
          onPress={onFinish}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, borderRadius: radii.sheet },
  button: { paddingHorizontal: spacing.sm },
});
