import { useCallback } from 'react';

import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { ItemKind } from './mapPins';

export interface ItemReference {
  kind: ItemKind;
  id: string;
}

export function useOpenItemDetail(): (item: ItemReference) => void {
  const navigation = useAppNavigation();
  return useCallback(
    ({ kind, id }) => {
      if (kind === 'cleanup') navigation.navigate('CleanupDetail', { contributionId: id });
      else if (kind === 'report') navigation.navigate('ReportDetail', { reportId: id });
      else navigation.navigate('EventDetail', { eventId: id });
    },
    [navigation],
  );
}
