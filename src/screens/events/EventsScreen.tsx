import type { ReactElement } from 'react';

import { Screen } from '../../components/common/Screen';

export function EventsScreen(): ReactElement {
  return (
    <Screen title="Events" largeTitle>
      {null}
    </Screen>
  );
}
