import { useEffect } from 'react';

import { useReportPresenceMutation } from '../api/generated/endpoints';
import { usePlatform } from '../context/PlatformContext';
import { useActiveCampaign } from './useActiveCampaign';
import { useCurrentUser } from './useCurrentUser';
import { usePermission } from './usePermission';

const REPORT_INTERVAL_MS = 10 * 60 * 1000;
const FIX_TIMEOUT_MS = 20_000;

/**
 * While `isCleaning`, shows the user in the live feed as out cleaning. Sends nothing unless the
 * sharing level is "Show me on nearby activity", and never prompts for the permission.
 */
export function usePresenceReporting(isCleaning: boolean): void {
  const { location } = usePlatform();
  const { locationShare } = useCurrentUser();
  const { id: campaignId } = useActiveCampaign();
  const { status } = usePermission('location');
  const [reportPresence] = useReportPresenceMutation();
  const isEnabled = isCleaning && locationShare === 'nearby' && status === 'granted';

  useEffect(() => {
    if (!isEnabled) return;
    let isCancelled = false;

    async function reportCurrentPosition(): Promise<void> {
      // Presence is best effort: a missing fix or a failed request waits for the next interval.
      const fix = await location.getCurrentFix(FIX_TIMEOUT_MS).catch(() => null);
      if (fix && !isCancelled) {
        await reportPresence({ presenceReport: { campaignId, lat: fix.lat, lng: fix.lng } });
      }
    }

    void reportCurrentPosition();
    const timer = setInterval(() => void reportCurrentPosition(), REPORT_INTERVAL_MS);
    return () => {
      isCancelled = true;
      clearInterval(timer);
    };
  }, [isEnabled, campaignId, location, reportPresence]);
}
