import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber } from '../../utils/formatNumber';
import { AppText } from '../common/AppText';

/** The rank column of a list row. */
export function RankNumber({ rank }: { rank: number | null }): ReactElement {
  return (
    <AppText
      variant="captionStrong"
      color="muted"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={styles.rank}
    >
      {rank === null ? '–' : formatNumber(rank)}
    </AppText>
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 24, fontVariant: ['tabular-nums'] } });
