import type { GroupRankRead, Standing } from '../../api/generated/endpoints';
import { formatCount, formatRank } from '../../utils/formatNumber';

export function describeStanding({ rank, gap }: Standing): string {
  if (rank === null) return 'One cleanup earns a rank';
  if (gap === null) return 'In the lead';
  return `${formatCount(gap.points, 'point')} from ${formatRank(gap.rank)}`;
}

export function formatGroupRank({ standing, boroughName }: GroupRankRead): string {
  if (standing.rank === null) return 'Not ranked yet';
  const scope = boroughName ? `in ${boroughName} this week` : 'of all time';
  return `${formatRank(standing.rank)} ${scope}`;
}
