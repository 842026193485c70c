import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect, useState } from 'react';

import {
  type MilestoneRead,
  useClaimMilestoneCelebrationsMutation,
} from '../../api/generated/endpoints';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMilestoneLadders } from '../../hooks/useMilestoneLadders';
import { CelebrationOverlay } from './CelebrationOverlay';

const CELEBRATION_DURATION_MS = 5000;

/**
 * Overlays any screen for a few seconds when a milestone is reached. The server decides what is
 * due, so a reinstall or a second device repeats nothing.
 */
export function MilestoneCelebration(): ReactElement | null {
  const campaignId = useActiveCampaign().id;
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();
  const { ladders = [] } = useMilestoneLadders();
  const [claimCelebrations] = useClaimMilestoneCelebrationsMutation();
  const [milestones, setMilestones] = useState<MilestoneRead[] | null>(null);
  const dueIdsKey = ladders
    .flatMap((ladder) => ladder.milestones.filter(({ isCelebrationDue }) => isCelebrationDue))
    .map(({ id }) => id)
    .join();

  useEffect(() => {
    if (!dueIdsKey || !isAppActive || !isOnline) return;
    void claimCelebrations({ campaignId }).then(({ data }) => {
      if (data?.items.length) setMilestones(data.items);
    });
  }, [dueIdsKey, isAppActive, isOnline, campaignId, claimCelebrations]);

  useEffect(() => {
    if (!milestones) return;
    void notificationAsync(NotificationFeedbackType.Success);
    const timer = setTimeout(() => setMilestones(null), CELEBRATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [milestones]);

  if (!milestones) return null;
  return (
    <CelebrationOverlay
      key={milestones[0]?.id}
      milestones={milestones}
      onDismiss={() => setMilestones(null)}
    />
  );
}
