import type { ReactElement, ReactNode } from 'react';

import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ErrorState } from '../../components/common/ErrorState';
import { Screen } from '../../components/common/Screen';
import { SyncBanner } from '../../components/offline/SyncBanner';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useMilestoneLadders } from '../../hooks/useMilestoneLadders';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { formatCount } from '../../utils/formatNumber';
import { LadderSection } from './LadderSection';
import { MilestonesSkeleton } from './MilestonesSkeleton';

export function MilestonesScreen({ navigation }: RootScreenProps<'Milestones'>): ReactElement {
  const campaign = useActiveCampaign();
  const { ladders, isError, refetch } = useMilestoneLadders();

  function renderContent(): ReactNode {
    if (!ladders) {
      if (isError) return <ErrorState title="Couldn't load your milestones" onRetry={refetch} />;
      return <MilestonesSkeleton />;
    }
    const milestones = ladders.flatMap((ladder) => ladder.milestones);
    if (milestones.length === 0) {
      return (
        <EmptyState
          illustration="trophy"
          title="No milestones in this campaign"
          message="Every cleanup still counts toward your rank."
          actionLabel="See the leaderboard"
          onAction={() => navigation.navigate('Leaderboard')}
        />
      );
    }
    const earnedCount = milestones.filter(({ isReached }) => isReached).length;
    return (
      <>
        <Card variant="inverse">
          <AppText variant="title" color="onInverse">
            {earnedCount} of {formatCount(milestones.length, 'badge')}
          </AppText>
          <AppText variant="caption" color="onInverseMuted">
            Earned in {campaign.name}. Spending points never takes a badge away.
          </AppText>
        </Card>
        {ladders.map((ladder) => (
          <LadderSection key={ladder.metric} ladder={ladder} />
        ))}
      </>
    );
  }

  return (
    <Screen title="Milestones" onBack={navigation.goBack} onRefresh={refetch}>
      <SyncBanner />
      {renderContent()}
    </Screen>
  );
}
