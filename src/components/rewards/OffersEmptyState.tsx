import type { ReactElement } from 'react';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState } from '../common/EmptyState';

export function OffersEmptyState(): ReactElement {
  const navigation = useAppNavigation();
  const { name, status, rewardsEnabled } = useActiveCampaign();
  const hasEnded = status === 'ended';

  if (rewardsEnabled && !hasEnded) {
    return (
      <EmptyState
        illustration="rewards"
        title="No offers right now"
        message="Your points don't expire, so keep earning for the next one."
        actionLabel="Log a cleanup"
        onAction={() => navigation.navigate('LogCleanup')}
      />
    );
  }
  return (
    <EmptyState
      illustration="rewards"
      title={hasEnded ? 'This campaign has ended' : 'Rewards are not yet available here'}
      message={`${name} has no partner offers. You keep your points, and can spend them in any campaign with local rewards.`}
      actionLabel="See other campaigns"
      onAction={() => navigation.navigate('CampaignPicker')}
    />
  );
}
