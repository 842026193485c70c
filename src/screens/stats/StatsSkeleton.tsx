import type { ReactElement } from 'react';

import { Skeleton } from '../../components/common/Skeleton';
import { Stack } from '../../components/common/Stack';
import { radii } from '../../styles/tokens';

export function StatsSkeleton({ hasMap = false }: { hasMap?: boolean }): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      {hasMap && <Skeleton height={240} radius={radii.card} />}
      <Skeleton height={48} radius={radii.card} />
      <Skeleton height={220} radius={radii.card} />
    </Stack>
  );
}
