import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RankedArea } from '../../api/generated/endpoints';
import { ListRow } from '../../components/common/ListRow';
import { ProgressBar } from '../../components/common/ProgressBar';
import { RankNumber } from '../../components/leaderboard/RankNumber';
import { spacing } from '../../styles/tokens';
import { formatAmounts } from '../../utils/formatAmount';

interface RankedAreaRowProps {
  area: RankedArea;
  /** The bag count of the first-ranked area, which fills the bar. */
  maxBagCount: number;
  onPress: () => void;
}

export function RankedAreaRow({ area, maxBagCount, onPress }: RankedAreaRowProps): ReactElement {
  return (
    <ListRow
      leading={<RankNumber rank={area.rank} />}
      title={area.name}
      subtitle={formatAmounts(area) || 'Nothing collected yet'}
      onPress={onPress}
    >
      {area.bags > 0 && (
        <View aria-hidden style={styles.bar}>
          <ProgressBar aria-label="Bags" value={area.bags} max={maxBagCount} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: spacing.xs } });
