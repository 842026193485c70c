import type { ReactElement } from 'react';

import { Card } from '../../components/common/Card';
import { IconTile } from '../../components/common/IconTile';
import { Row } from '../../components/common/Row';
import { SectionHeader } from '../../components/common/SectionHeader';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { Stack } from '../../components/common/Stack';
import { MILESTONE_METRICS } from '../../components/milestones/milestoneMetrics';
import { listCurrentProgress } from '../../components/milestones/milestoneProgress';
import { MilestoneProgressBar } from '../../components/milestones/MilestoneProgressBar';
import { MilestoneProgressSkeleton } from '../../components/milestones/MilestoneProgressSkeleton';
import { useMilestoneLadders } from '../../hooks/useMilestoneLadders';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';

const ICON_SIZE = 40;

function ProgressRowsSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      {Object.keys(MILESTONE_METRICS).map((metric) => (
        <Row key={metric}>
          <Skeleton width={ICON_SIZE} height={ICON_SIZE} radius={radii.full} />
          <MilestoneProgressSkeleton />
        </Row>
      ))}
    </SkeletonGroup>
  );
}

/** Renders nothing after a failed load, or in a campaign without milestones. */
export function MilestonesSection(): ReactElement | null {
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const { ladders, isError } = useMilestoneLadders();
  if (ladders ? ladders.length === 0 : isError) return null;

  return (
    <>
      <SectionHeader
        title="Next milestones"
        actionLabel="See all"
        onAction={() => navigation.navigate('Milestones')}
      />
      <Card>
        {ladders ? (
          <Stack>
            {listCurrentProgress(ladders).map((progress) => {
              const { icon, tone } = MILESTONE_METRICS[progress.milestone.metric];
              return (
                <Row key={progress.milestone.id}>
                  {!isLargeText && <IconTile icon={icon} tone={tone} size={ICON_SIZE} round />}
                  <MilestoneProgressBar progress={progress} />
                </Row>
              );
            })}
          </Stack>
        ) : (
          <ProgressRowsSkeleton />
        )}
      </Card>
    </>
  );
}
