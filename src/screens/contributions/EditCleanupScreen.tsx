import { useState, type ReactElement } from 'react';

import { OfflineBanner } from '../../components/common/OfflineBanner';
import { Screen } from '../../components/common/Screen';
import { CleanupFields } from '../../components/contributions/CleanupFields';
import {
  createCleanupValues,
  isPlainPin,
  type CleanupInput,
  type CleanupValues,
} from '../../components/contributions/cleanupValues';
import { buildUpdateToast } from '../../components/contributions/pointsText';
import { SaveCleanupFooter } from '../../components/contributions/SaveCleanupFooter';
import { GroupSelectField } from '../../components/groups/GroupSelectField';
import { LocationField } from '../../components/location/LocationField';
import { useToast } from '../../context/ToastContext';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { enqueueItem } from '../../offline/queueThunks';
import { useAppDispatch } from '../../store/hooks';
import { UnloadedCleanupScreen } from './UnloadedCleanupScreen';
import { updateCleanup } from './updateCleanup';
import { useCleanup, type LoadedCleanup } from './useCleanup';

function EditCleanupForm({ cleanup }: { cleanup: LoadedCleanup }): ReactElement {
  const { summary } = cleanup;
  const contribution = cleanup.status === 'saved' ? cleanup.contribution : null;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const activeCampaign = useActiveCampaign();
  const isOnline = useIsOnline();
  const { showToast } = useToast();
  const [initialValues] = useState(() => createCleanupValues(summary));
  const [values, setValues] = useState(initialValues);
  const { discardSheet, leaveScreen } = useDiscardConfirmation({
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
  });

  function updateValues(changes: Partial<CleanupValues>): void {
    setValues((current) => ({ ...current, ...changes }));
  }

  async function saveCleanup(input: CleanupInput): Promise<void> {
    if (cleanup.status === 'queued') {
      const { item } = cleanup;
      // A route cannot be moved, so switching to the right campaign is its only correction.
      const campaignId =
        item.refusalCode === 'outside_region' ? activeCampaign.id : item.campaignId;
      await dispatch(enqueueItem({ ...item, ...input, campaignId }));
    } else {
      showToast(buildUpdateToast(await dispatch(updateCleanup(cleanup.contribution, input))));
    }
    leaveScreen(navigation.goBack);
  }

  return (
    <Screen
      title="Edit cleanup"
      onClose={navigation.goBack}
      footer={
        <SaveCleanupFooter
          values={values}
          origin={summary}
          contributionId={contribution?.id}
          onSave={saveCleanup}
        />
      }
    >
      {contribution && !isOnline && (
        <OfflineBanner message="You're offline. Connect to save changes to this cleanup." />
      )}
      {isPlainPin(summary) && (
        <LocationField
          value={values.location}
          onChange={(location) => updateValues({ location })}
        />
      )}
      <CleanupFields
        values={values}
        onChange={updateValues}
        isPhotoRequired={!isPlainPin(summary)}
      />
      {!contribution?.eventId && (
        <GroupSelectField
          value={values.groupId ?? null}
          onChange={(groupId) => updateValues({ groupId })}
          fallbackName={contribution?.groupName}
        />
      )}
      {discardSheet}
    </Screen>
  );
}

/** Edits a refused cleanup in the queue, or an acknowledged one on the server. */
export function EditCleanupScreen({ route }: RootScreenProps<'EditCleanup'>): ReactElement {
  const cleanup = useCleanup(route.params.contributionId);
  return 'summary' in cleanup ? (
    <EditCleanupForm cleanup={cleanup} />
  ) : (
    <UnloadedCleanupScreen cleanup={cleanup} />
  );
}
