import type { ReactElement } from 'react';

import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { Stack } from '../common/Stack';
import { FigureRowSkeleton } from '../stats/FigureRowSkeleton';

/** The placeholder of a cleanup's title, byline and figures. */
export function CleanupSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Stack gap="sm">
        <Skeleton width="60%" height={26} />
        <Skeleton width="75%" height={13} />
      </Stack>
      <Card>
        <FigureRowSkeleton figureCount={3} />
      </Card>
    </SkeletonGroup>
  );
}
