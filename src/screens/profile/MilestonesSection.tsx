import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Notice } from '../../components/common/Notice';
import { Row } from '../../components/common/Row';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { Stack } from '../../components/common/Stack';
import { MILESTONE_METRICS } from '../../components/milestones/milestoneMetrics';
import { listCurrentProgress } from '../../components/milestones/milestoneProgress';
import { MilestoneProgressBar } from '../../components/milestones/MilestoneProgressBar';
import { useMilestoneLadders } from '../../hooks/useMilestoneLadders';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii } from '../../styles/tokens';

/** Renders nothing in a campaign without milestones. */
export function MilestonesSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const { ladders, isError, refetch } = useMilestoneLadders();
  if (ladders?.length === 0) return null;

  function renderContent(): ReactNode {
    if (!ladders) {
      if (!isError) return <Skeleton height={176} radius={radii.card} />;
      return (
        <Notice
          message="Couldn't load your milestones."
          actionLabel="Try again"
          onAction={refetch}
        />
      );
    }
    return (
      <Card>
        <Stack>
          {listCurrentProgress(ladders).map((progress) => {
            const { icon, tone } = MILESTONE_METRICS[progress.milestone.metric];
            return (
              <Row key={progress.milestone.id}>
                <IconTile icon={icon} tone={tone} size={40} round />
                <MilestoneProgressBar progress={progress} />
              </Row>
            );
          })}
        </Stack>
      </Card>
    );
  }

  return (
    <>
      <SectionHeader
        title="Next milestones"
        actionLabel="See all"
        onAction={() => navigation.navigate('Milestones')}
      />
      {renderContent()}
    </>
  );
}
