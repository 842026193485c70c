import { skipToken } from '@reduxjs/toolkit/query';

import { useGetGroupRankQuery } from '../../api/generated/endpoints';
import { formatGroupRank } from './rankLabels';

export function useGroupRankLabel(groupId: string | null): string | undefined {
  const { currentData: groupRank } = useGetGroupRankQuery(groupId ? { groupId } : skipToken);
  return groupRank && formatGroupRank(groupRank);
}
