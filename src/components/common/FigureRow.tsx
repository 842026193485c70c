import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { formatCompactNumber, pluralizeNoun } from '../../utils/formatNumber';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Figure {
  value: string;
  label: string;
}

export function buildFigure(count: number, singular: string, plural?: string): Figure {
  return { value: formatCompactNumber(count), label: pluralizeNoun(count, singular, plural) };
}

interface FigureRowProps {
  figures: readonly Figure[];
  /** Omits the card. */
  plain?: boolean;
}

export function FigureRow({ figures, plain }: FigureRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const row = (
    <View style={isLargeText ? styles.column : styles.row}>
      {figures.map(({ value, label }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={isLargeText ? styles.inlineFigure : styles.figure}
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
  return plain ? row : <Card style={!isLargeText && styles.card}>{row}</Card>;
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  row: { flexDirection: 'row' },
  column: { gap: spacing.xs },
  figure: { flexGrow: 1, flexBasis: 0 },
  inlineFigure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
});
