import type { ReactElement } from 'react';

import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { Skeleton } from '../../components/common/Skeleton';
import { SkeletonGroup } from '../../components/common/SkeletonGroup';
import { Stack } from '../../components/common/Stack';
import { MilestoneProgressSkeleton } from '../../components/milestones/MilestoneProgressSkeleton';
import { radii } from '../../styles/tokens';

function BadgeRowSkeleton(): ReactElement {
  return (
    <Row>
      {Array.from({ length: 3 }, (_, index) => (
        <Stack key={index} grow gap="sm" align="center">
          <Skeleton width={64} height={64} radius={radii.full} />
          <Skeleton width="80%" height={12} />
          <Skeleton width="50%" height={12} />
        </Stack>
      ))}
    </Row>
  );
}

export function MilestonesSkeleton(): ReactElement {
  return (
    <SkeletonGroup gap="xl">
      <Card>
        <Stack>
          <Skeleton width="55%" height={28} />
          <Skeleton width="90%" height={12} />
          <Skeleton width="30%" height={12} />
        </Stack>
      </Card>
      <Skeleton width="35%" height={16} />
      <Card>
        <Stack gap="xl">
          <Row>
            <MilestoneProgressSkeleton />
          </Row>
          <BadgeRowSkeleton />
          <BadgeRowSkeleton />
        </Stack>
      </Card>
    </SkeletonGroup>
  );
}
