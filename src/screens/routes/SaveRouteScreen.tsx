import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import { Screen } from '../../components/common/Screen';
import { Stack } from '../../components/common/Stack';
import { CleanupFields } from '../../components/contributions/CleanupFields';
import type { CleanupInput } from '../../components/contributions/cleanupValues';
import { SaveCleanupFooter } from '../../components/contributions/SaveCleanupFooter';
import { useNewCleanup } from '../../components/contributions/useNewCleanup';
import { CountForField } from '../../components/groups/CountForField';
import { createLocationValue } from '../../components/location/locationValue';
import { MapPreview } from '../../components/map/MapPreview';
import { RoutePrivacyNote } from '../../components/routes/RoutePrivacyNote';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectRecordedSegments, selectRecording } from '../../recording/recordingSlice';
import { getTrackDistanceM, isTrackFull } from '../../recording/track';
import { useRecordingControls } from '../../recording/useRecordingControls';
import { useRouteDraft } from '../../recording/useRouteDraft';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../styles/tokens';
import { formatMiles } from '../../utils/formatDistance';
import { formatTimer } from '../../utils/formatTime';
import { DiscardRouteSheet } from './DiscardRouteSheet';

/** Closing this form keeps the route and its draft; `RecordingBar` leads back to it. */
export function SaveRouteScreen({ navigation }: RootScreenProps<'SaveRoute'>): ReactElement | null {
  const recording = useAppSelector(selectRecording);
  const segments = useAppSelector(selectRecordedSegments);
  const { setRecordingStatus, clearRecording } = useRecordingControls();
  const { values, updateValues } = useRouteDraft();
  const { groupId, enqueueCleanup } = useNewCleanup(values);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const points = segments.flat();
  const middlePoint = points[Math.floor(points.length / 2)];
  if (!recording || !middlePoint) return null;

  const { id, campaignId, elapsedMs } = recording.header;
  const distanceM = getTrackDistanceM(recording.track);

  async function saveRoute(input: CleanupInput): Promise<void> {
    await enqueueCleanup({ ...input, id, campaignId, route: segments, distanceM });
    navigation.replace('CleanupDetail', { contributionId: id });
    clearRecording();
  }

  function resumeRecording(): void {
    setRecordingStatus('recording');
    navigation.replace('RecordRoute');
  }

  return (
    <Screen
      title="Save your route"
      onClose={navigation.goBack}
      actions={
        <IconButton
          icon={Trash}
          aria-label="Discard"
          onPress={() => setIsConfirmingDiscard(true)}
        />
      }
      footer={
        <SaveCleanupFooter
          values={{ ...values, groupId, location: createLocationValue(middlePoint) }}
          origin={{ distanceM }}
          onSave={saveRoute}
        />
      }
    >
      <Card padded={false}>
        <MapPreview
          aria-label="Map of your route"
          position={middlePoint}
          pinKind="cleanup"
          route={segments}
          style={styles.map}
        />
        <Row wrap justify="space-between" style={styles.details}>
          <Stack gap="none">
            <AppText variant="label">{formatMiles(distanceM)} miles</AppText>
            <AppText variant="caption" color="muted">
              Walked in {formatTimer(elapsedMs / 1000)}
            </AppText>
          </Stack>
          {!isTrackFull(recording.track) && (
            <Button
              label="Resume"
              icon={Play}
              variant="tinted"
              size="small"
              onPress={resumeRecording}
            />
          )}
        </Row>
      </Card>
      <CleanupFields values={values} onChange={updateValues} isPhotoRequired />
      <CountForField value={groupId} onChange={(value) => updateValues({ groupId: value })} />
      <RoutePrivacyNote />
      <DiscardRouteSheet
        visible={isConfirmingDiscard}
        title="Discard this route?"
        message="It exists only on this phone, so it can't be brought back."
        cancelLabel="Keep it"
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: 168 },
  details: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
