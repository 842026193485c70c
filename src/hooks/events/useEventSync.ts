import { generatedApi, useGetCurrentCheckInQuery } from '../../api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';
import { useActiveCampaign } from '../useActiveCampaign';
import { useLiveMessages } from '../useLiveMessages';
import { useEventReminders } from './useEventReminders';

/** Keeps event data and the device's reminders current for the whole session. */
export function useEventSync(): void {
  const dispatch = useAppDispatch();
  const campaign = useActiveCampaign();

  // The Log screen needs the check-in even if the connection is lost before it opens.
  useGetCurrentCheckInQuery({ campaignId: campaign.id });
  useEventReminders();
  useLiveMessages(({ kind }) => {
    // A promotion from the waitlist arrives only as a notification.
    if (kind === 'event' || kind === 'notification') {
      dispatch(generatedApi.util.invalidateTags(['events']));
    }
  });
}
