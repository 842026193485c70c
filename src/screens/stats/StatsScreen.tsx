import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';

export function StatsScreen(): ReactElement {
  return (
    <Screen title="Stats" largeTitle>
      {null}
    </Screen>
  );
}
