import { type EventSummary, useGetCurrentCheckInQuery } from '../../api/generated/endpoints';
import { getEventPhase, isCheckInOpen } from '../../utils/eventTime';
import { useActiveCampaign } from '../useActiveCampaign';
import { useNow } from '../useNow';

/** Returns the event that a cleanup saved now counts for. The last response is kept for offline use. */
export function useCurrentCheckIn(): EventSummary | null {
  const campaign = useActiveCampaign();
  const now = useNow();
  const event = useGetCurrentCheckInQuery({ campaignId: campaign.id }).currentData?.event;
  return event && isCheckInOpen(getEventPhase(event, now)) ? event : null;
}
