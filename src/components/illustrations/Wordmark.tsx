import type { ReactElement } from 'react';

import { AppText } from '../common/AppText';

export function Wordmark({ size = 36 }: { size?: number }): ReactElement {
  const style = { fontSize: size, lineHeight: size * 1.3, letterSpacing: -1 };
  return (
    <AppText role="heading" aria-label="Stoopsweep" variant="display" style={style}>
      stoop
      <AppText variant="display" color="contribution" style={style}>
        sweep
      </AppText>
    </AppText>
  );
}
