import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppText } from './AppText';
import { Card } from './Card';

interface FigureRowProps {
  figures: readonly { value: string; label: string }[];
  /** Omits the card. */
  plain?: boolean;
}

export function FigureRow({ figures, plain }: FigureRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const row = (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={[styles.figure, isLargeText && styles.wideFigure]}
        >
          <AppText variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </AppText>
          <AppText variant="caption" color="muted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
  return plain ? row : <Card>{row}</Card>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  figure: { flexGrow: 1, flexBasis: 0 },
  wideFigure: { flexBasis: '50%' },
});
