import type { ReactElement } from 'react';

import { radii, sizes } from '../../styles/tokens';
import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { SkeletonGroup } from './SkeletonGroup';
import { Stack } from './Stack';

const CARD_COUNT = 2;

export function SkeletonCards(): ReactElement {
  return (
    <SkeletonGroup>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Stack>
            <Row>
              <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.input} />
              <Skeleton width="50%" />
            </Row>
            <Skeleton height={12} />
            <Skeleton width="60%" height={12} />
          </Stack>
        </Card>
      ))}
    </SkeletonGroup>
  );
}
