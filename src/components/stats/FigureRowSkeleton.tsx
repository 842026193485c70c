import type { ReactElement } from 'react';

import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { Stack } from '../common/Stack';

export function FigureRowSkeleton({ figureCount }: { figureCount: number }): ReactElement {
  return (
    <Row>
      {Array.from({ length: figureCount }, (_, index) => (
        <Stack key={index} grow gap="sm" align="center">
          <Skeleton width={40} height={26} />
          <Skeleton width={56} height={12} />
        </Stack>
      ))}
    </Row>
  );
}
