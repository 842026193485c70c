import type { ReactElement } from 'react';

import type { LocationLabel } from '../../hooks/useLocationLabel';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Stack';

export function LocationLabelText({
  title,
  subtitle,
  isOutsideRegion,
}: LocationLabel): ReactElement {
  return (
    <Stack grow gap="none" aria-live="polite">
      <AppText variant="label" numberOfLines={2}>
        {title}
      </AppText>
      <AppText variant="caption" color={isOutsideRegion ? 'error' : 'muted'} numberOfLines={2}>
        {subtitle}
      </AppText>
    </Stack>
  );
}
