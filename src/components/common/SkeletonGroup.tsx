import type { ComponentProps, ReactElement } from 'react';

import { Stack } from './Stack';

/** A `Stack` of skeletons that screen readers announce as one loading indicator. */
export function SkeletonGroup(props: ComponentProps<typeof Stack>): ReactElement {
  return <Stack accessible role="progressbar" aria-label="Loading" {...props} />;
}
