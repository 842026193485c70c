import Route from 'lucide-react-native/icons/route';
import { useState, type ReactElement } from 'react';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { CleanupFields } from '../../components/contributions/CleanupFields';
import { hasUserInput, type CleanupInput } from '../../components/contributions/cleanupValues';
import { SaveCleanupFooter } from '../../components/contributions/SaveCleanupFooter';
import { useNewCleanup } from '../../components/contributions/useNewCleanup';
import { CountForField } from '../../components/groups/CountForField';
import { LocationField } from '../../components/location/LocationField';
import type { LocationValue } from '../../components/location/locationValue';
import { RouteModeCard } from '../../components/routes/RouteModeCard';
import { StartRouteButton } from '../../components/routes/StartRouteButton';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { usePresenceReporting } from '../../hooks/usePresenceReporting';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectRecordingStatus } from '../../recording/recordingSlice';
import { useRecordingControls } from '../../recording/useRecordingControls';
import { useAppSelector } from '../../store/hooks';
import { useCleanupDraft } from './useCleanupDraft';

export function LogCleanupScreen({
  navigation,
  route,
}: RootScreenProps<'LogCleanup'>): ReactElement {
  const campaign = useActiveCampaign();
  usePresenceReporting(campaign.status === 'active');
  const { itemId, values, isRestored, updateValues, resetValues, closeDraft } = useCleanupDraft(
    route.params?.position,
  );
  const { groupId, enqueueCleanup } = useNewCleanup(values);
  const [isRouteMode, setIsRouteMode] = useState(false);
  const hasRecording = useAppSelector(selectRecordingStatus) !== null;
  const { startRecording } = useRecordingControls();
  const { discardSheet, leaveScreen } = useDiscardConfirmation({
    hasChanges: hasUserInput(values),
    title: 'Discard this cleanup?',
    onDiscard: closeDraft,
  });

  async function saveCleanup(input: CleanupInput): Promise<void> {
    await enqueueCleanup({ ...input, id: itemId, campaignId: campaign.id });
    closeDraft();
    leaveScreen(() => navigation.replace('CleanupDetail', { contributionId: itemId }));
  }

  function changeLocation(location: LocationValue): void {
    setIsRouteMode(false);
    updateValues({ location });
  }

  function openRecording(): void {
    leaveScreen(() => navigation.replace('RecordRoute'));
  }

  function startRoute(): void {
    startRecording(itemId, values);
    closeDraft();
    openRecording();
  }

  function renderFooter(): ReactElement {
    if (!isRouteMode) {
      return <SaveCleanupFooter values={{ ...values, groupId }} onSave={saveCleanup} />;
    }
    if (hasRecording) return <Button label="Open my route" onPress={openRecording} />;
    return <StartRouteButton onStart={startRoute} />;
  }

  if (campaign.status === 'ended') {
    return (
      <Screen title="Log a cleanup" onClose={navigation.goBack}>
        <EmptyState
          illustration="trophy"
          title="This campaign has ended"
          message="Thanks for every bag. Join another campaign to keep logging."
          actionLabel="Find another campaign"
          onAction={() => navigation.navigate('CampaignPicker')}
        />
        {discardSheet}
      </Screen>
    );
  }

  return (
    <Screen title="Log a cleanup" onClose={navigation.goBack} footer={renderFooter()}>
      {isRestored && (
        <Notice
          tone="contribution"
          message="We kept the cleanup you started."
          actionLabel="Start over"
          onAction={resetValues}
        />
      )}
      <LocationField
        value={values.location}
        onChange={changeLocation}
        extraMode={{
          label: 'Route',
          icon: Route,
          isSelected: isRouteMode,
          content: <RouteModeCard />,
          onSelect: () => setIsRouteMode(true),
        }}
      />
      {!isRouteMode && (
        <>
          <CleanupFields values={values} onChange={updateValues} />
          <CountForField value={groupId} onChange={(value) => updateValues({ groupId: value })} />
        </>
      )}
      {discardSheet}
    </Screen>
  );
}
