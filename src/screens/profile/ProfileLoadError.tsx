import type { ReactElement } from 'react';

import { ErrorState } from '../../components/common/ErrorState';
import { useMilestoneLadders } from '../../hooks/useMilestoneLadders';
import { useMyGroups } from '../../hooks/useMyGroups';
import type { HistoryKind } from '../../navigation/routeTypes';
import type { HistoryList } from './useHistory';

interface ProfileLoadErrorProps {
  historyKind: HistoryKind;
  history: HistoryList;
}

/** One error and one retry for all the sections that failed to load. Renders nothing without any. */
export function ProfileLoadError({
  historyKind,
  history,
}: ProfileLoadErrorProps): ReactElement | null {
  const milestones = useMilestoneLadders();
  const myGroups = useMyGroups();
  const failedSections = [
    {
      name: 'milestones',
      hasFailed: milestones.isError && !milestones.ladders,
      refetch: milestones.refetch,
    },
    { name: historyKind, hasFailed: history.isError && !history.items, refetch: history.onRefresh },
    { name: 'groups', hasFailed: myGroups.isError && !myGroups.groups, refetch: myGroups.refetch },
  ].filter(({ hasFailed }) => hasFailed);
  const [firstSection] = failedSections;
  if (!firstSection) return null;

  return (
    <ErrorState
      card
      title={`Couldn't load your ${failedSections.length === 1 ? firstSection.name : 'profile'}`}
      onRetry={() => Promise.all(failedSections.map(({ refetch }) => refetch()))}
    />
  );
}
