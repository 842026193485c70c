import { selectionAsync } from 'expo-haptics';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getMessageForCode } from '../../api/errorMessages';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { MAX_BAGS } from '../../components/contributions/amountValues';
import { useCurrentPosition } from '../../hooks/useCurrentPosition';
import { usePermissionPrompt } from '../../hooks/usePermissionPrompt';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectRecording } from '../../recording/recordingSlice';
import { getTrackDistanceM, MIN_ROUTE_DISTANCE_M } from '../../recording/track';
import { useRecordingControls } from '../../recording/useRecordingControls';
import { useRouteDraft } from '../../recording/useRouteDraft';
import { useAppSelector } from '../../store/hooks';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { StatusBarFade } from '../../components/map/StatusBarFade';
import { DiscardRouteSheet } from './DiscardRouteSheet';
import { RecordingCard } from './RecordingCard';
import { RecordingMap } from './RecordingMap';
import { RecordingStatusPill } from './RecordingStatusPill';

export function RecordRouteScreen({
  navigation,
}: RootScreenProps<'RecordRoute'>): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const recording = useAppSelector(selectRecording);
  const { setRecordingStatus } = useRecordingControls();
  const { values, updateValues } = useRouteDraft();
  const { fix } = useCurrentPosition();
  const permission = usePermissionPrompt('location');
  const [isFollowing, setIsFollowing] = useState(true);
  const [cardHeight, setCardHeight] = useState(0);
  const [isTooShortVisible, setIsTooShortVisible] = useState(false);
  if (!recording) return null;

  const { amounts } = values;
  const isLongEnough = getTrackDistanceM(recording.track) >= MIN_ROUTE_DISTANCE_M;
  const isLocationOff = permission.status !== null && permission.status !== 'granted';
  const pausedLabel = recording.header.status === 'recording' ? null : 'Paused';
  const cardMargin = Math.max(insets.bottom, spacing.lg);

  function addBag(): void {
    updateValues({ amounts: { ...amounts, bags: amounts.bags + 1 } });
    void selectionAsync();
  }

  function finishRoute(): void {
    setRecordingStatus('finished');
    navigation.replace('SaveRoute');
  }

  return (
    <View style={styles.screen}>
      <RecordingMap
        userPosition={fix}
        isFollowing={isFollowing}
        bottomInset={cardHeight + cardMargin}
        onGestureStart={() => setIsFollowing(false)}
      />
      <StatusBarFade />
      <View
        style={[StyleSheet.absoluteFill, styles.controls, { paddingTop: insets.top + spacing.sm }]}
      >
        <Row justify="space-between" style={styles.header}>
          <IconButton
            icon={ChevronDown}
            aria-label="Minimize"
            variant="floating"
            onPress={navigation.goBack}
          />
          <RecordingStatusPill inactiveLabel={isLocationOff ? 'No location' : pausedLabel} />
        </Row>
        {isLocationOff && (
          <Notice
            icon={LocateOff}
            message="Location is off. Your route so far is safe."
            actionLabel="Turn on location"
            onAction={permission.ensurePermission}
          />
        )}
        <View style={styles.buttons}>
          {!isFollowing && (
            <IconButton
              icon={LocateFixed}
              aria-label="Follow my location"
              variant="floating"
              color="contribution"
              onPress={() => setIsFollowing(true)}
            />
          )}
          <Button
            label={isLargeText ? 'Bag' : 'Add a bag'}
            aria-label="Add a bag"
            icon={Plus}
            variant="tinted"
            disabled={amounts.bags >= MAX_BAGS}
            style={styles.floatingButton}
            onPress={addBag}
          />
        </View>
        <View
          style={{ marginBottom: cardMargin }}
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        >
          <RecordingCard
            recording={recording}
            amounts={amounts}
            onFinish={isLongEnough ? finishRoute : () => setIsTooShortVisible(true)}
          />
        </View>
      </View>
      <DiscardRouteSheet
        visible={isTooShortVisible}
        title="Too short to save"
        message={getMessageForCode('route_too_short')}
        cancelLabel="Keep walking"
        onClose={() => setIsTooShortVisible(false)}
      />
      {permission.permissionSheet}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1 },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  header: { pointerEvents: 'box-none' },
  buttons: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
  floatingButton: { backgroundColor: colors.elevated, boxShadow: shadows.floating },
}));
