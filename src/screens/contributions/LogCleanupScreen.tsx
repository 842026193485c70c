import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/common/EmptyState';
import { Notice } from '../../components/common/Notice';
import { Screen } from '../../components/common/Screen';
import { CleanupFields } from '../../components/contributions/CleanupFields';
import { hasUserInput, type CleanupInput } from '../../components/contributions/cleanupValues';
import { SaveCleanupFooter } from '../../components/contributions/SaveCleanupFooter';
import { CountForField } from '../../components/groups/CountForField';
import { LocationField } from '../../components/location/LocationField';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDefaultGroup } from '../../hooks/useDefaultGroup';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { usePresenceReporting } from '../../hooks/usePresenceReporting';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { enqueueItem } from '../../offline/queueThunks';
import { useAppDispatch } from '../../store/hooks';
import { generateId } from '../../utils/generateId';
import { useCleanupDraft } from './useCleanupDraft';

export function LogCleanupScreen({
  navigation,
  route,
}: RootScreenProps<'LogCleanup'>): ReactElement {
  const dispatch = useAppDispatch();
  const campaign = useActiveCampaign();
  usePresenceReporting(campaign.status === 'active');
  // One id for the life of the form, so that a repeated press cannot create a second cleanup.
  const [id] = useState(generateId);
  const { values, isRestored, updateValues, resetValues, closeDraft } = useCleanupDraft(
    route.params?.position,
  );
  const { defaultGroupId, rememberGroup } = useDefaultGroup();
  const groupId = values.groupId === undefined ? defaultGroupId : values.groupId;
  const { discardSheet, leaveScreen } = useDiscardConfirmation({
    hasChanges: hasUserInput(values),
    title: 'Discard this cleanup?',
    onDiscard: closeDraft,
  });

  async function saveCleanup(input: CleanupInput): Promise<void> {
    await dispatch(enqueueItem({ ...input, id, kind: 'contribution', campaignId: campaign.id }));
    closeDraft();
    rememberGroup(groupId);
    void notificationAsync(NotificationFeedbackType.Success);
    leaveScreen(() => navigation.replace('CleanupDetail', { contributionId: id }));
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
    <Screen
      title="Log a cleanup"
      onClose={navigation.goBack}
      footer={<SaveCleanupFooter values={{ ...values, groupId }} onSave={saveCleanup} />}
    >
      {isRestored && (
        <Notice
          tone="contribution"
          message="We kept the cleanup you started."
          actionLabel="Start over"
          onAction={resetValues}
        />
      )}
      <LocationField value={values.location} onChange={(location) => updateValues({ location })} />
      <CleanupFields values={values} onChange={updateValues} />
      <CountForField value={groupId} onChange={(value) => updateValues({ groupId: value })} />
      {discardSheet}
    </Screen>
  );
}
