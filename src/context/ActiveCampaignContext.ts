import { createContext } from 'react';

import type { CampaignRead } from '../api/generated/endpoints';

export const ActiveCampaignContext = createContext<CampaignRead | null>(null);
