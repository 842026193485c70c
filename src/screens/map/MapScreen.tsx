import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';

export function MapScreen(): ReactElement {
  return (
    <Screen title="Map" largeTitle>
      {null}
    </Screen>
  );
}
