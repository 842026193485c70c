import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import * as z from 'zod';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import {
  generatedApi,
  useJoinCampaignMutation,
  useUpdateMeMutation,
  type CampaignRead,
} from '../../api/generated/endpoints';
import { useToast } from '../../context/ToastContext';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useAppDispatch } from '../../store/hooks';
import { displayNameSchema } from '../../utils/displayName';

const nameFormSchema = z.object({ displayName: displayNameSchema });

interface JoinCampaignControls {
  nameControl: Control<z.infer<typeof nameFormSchema>>;
  joiningCampaignId: string | null;
  submitJoin: (campaign: CampaignRead) => Promise<void>;
}

/** Saves the display name, if it changed, and joins. The root navigator then opens the map. */
export function useJoinCampaign(): JoinCampaignControls {
  const dispatch = useAppDispatch();
  const user = useCurrentUser();
  const { showToast } = useToast();
  const [updateMe] = useUpdateMeMutation();
  const [joinCampaign] = useJoinCampaignMutation();
  const [joiningCampaignId, setJoiningCampaignId] = useState<string | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: user.displayName ?? '' },
  });

  async function saveNameAndJoin(displayName: string, campaign: CampaignRead): Promise<void> {
    const arg = { campaignId: campaign.id };
    setJoiningCampaignId(campaign.id);
    try {
      if (displayName !== user.displayName) {
        await updateMe({ userUpdate: { displayName } }).unwrap();
      }
      // With the campaign in the cache, the map opens without a loading screen.
      dispatch(
        generatedApi.util.upsertQueryEntries([
          { endpointName: 'getCampaign', arg, value: campaign },
        ]),
      );
      await joinCampaign(arg).unwrap();
    } catch (error) {
      const message = getErrorMessage(error);
      if (getErrorCode(error) === 'display_name_is_identifier') {
        setError('displayName', { message }, { shouldFocus: true });
      } else {
        showToast({ title: `Couldn't join ${campaign.name}`, message, variant: 'error' });
      }
    } finally {
      setJoiningCampaignId(null);
    }
  }

  return {
    nameControl: control,
    joiningCampaignId,
    submitJoin: (campaign) =>
      handleSubmit(({ displayName }) => saveNameAndJoin(displayName, campaign))(),
  };
}
