import type { ReactElement } from 'react';

import type { RankedArea } from '../../api/generated/endpoints';
import { ListRow } from '../../components/common/ListRow';
import { RankNumber } from '../../components/leaderboard/RankNumber';
import { formatAmounts } from '../../utils/formatAmount';

interface RankedAreaRowProps {
  area: RankedArea;
  onPress: () => void;
}

export function RankedAreaRow({ area, onPress }: RankedAreaRowProps): ReactElement {
  return (
    <ListRow
      leading={<RankNumber rank={area.rank} />}
      title={area.name}
      subtitle={formatAmounts(area) || 'Nothing collected yet'}
      onPress={onPress}
    />
  );
}
