import type { ReactElement } from 'react';

import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { Stack } from '../common/Stack';

/** The placeholder of a `MilestoneProgressBar`. */
export function MilestoneProgressSkeleton(): ReactElement {
  return (
    <Stack grow gap="sm">
      <Row justify="space-between">
        <Skeleton width="45%" />
        <Skeleton width="22%" height={12} />
      </Row>
      <Skeleton height={8} />
    </Stack>
  );
}
