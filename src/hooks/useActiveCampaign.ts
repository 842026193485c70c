import { useContext } from 'react';

import type { CampaignRead } from '../api/generated/endpoints';
import { ActiveCampaignContext } from '../context/ActiveCampaignContext';

export function useActiveCampaign(): CampaignRead {
  const campaign = useContext(ActiveCampaignContext);
  if (!campaign) throw new Error('useActiveCampaign requires an ActiveCampaignContext ancestor');
  return campaign;
}
