import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';

import { useGetGroupRankQuery } from '../../api/generated/endpoints';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListRow } from '../common/ListRow';
import { describeStanding, formatGroupRank } from './rankLabels';

/** Opens the leaderboard that the displayed rank refers to. */
export function GroupRankRow({ groupId }: { groupId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { currentData: groupRank } = useGetGroupRankQuery({ groupId });

  return (
    <ListRow
      icon={Trophy}
      tone="points"
      title={groupRank ? formatGroupRank(groupRank) : 'Leaderboard'}
      subtitle={groupRank ? describeStanding(groupRank.standing) : 'See how the groups rank'}
      onPress={() =>
        navigation.navigate('Leaderboard', {
          subject: 'groups',
          period: groupRank?.period,
          boroughId: groupRank?.boroughId ?? undefined,
        })
      }
    />
  );
}
