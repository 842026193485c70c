import type { ReactElement, ReactNode } from 'react';

import { useIsLargeText } from '../../styles/useIsLargeText';
import { Row } from './Row';
import { Stack } from './Stack';

interface ButtonRowProps {
  secondary: ReactNode;
  /** Fills the width that `secondary` leaves. */
  primary: ReactNode;
}

/** Two buttons side by side, or stacked when the text size is large. */
export function ButtonRow({ secondary, primary }: ButtonRowProps): ReactElement {
  return useIsLargeText() ? (
    <Stack gap="sm">
      {primary}
      {secondary}
    </Stack>
  ) : (
    <Row>
      {secondary}
      <Stack grow>{primary}</Stack>
    </Row>
  );
}
