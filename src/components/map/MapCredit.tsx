import type { ReactElement } from 'react';
import { Text, type ViewStyle } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';

export type MapCreditPosition = Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>;

/** The attribution that the licenses of the map data require. */
export function MapCredit({ position }: { position: MapCreditPosition }): ReactElement {
  const styles = useStyles();
  return (
    <Text style={[styles.credit, position]} maxFontSizeMultiplier={1.2}>
      © OpenStreetMap · NYC Open Data
    </Text>
  );
}

const useStyles = createThemedStyles((theme) => ({
  credit: {
    position: 'absolute',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    overflow: 'hidden',
    backgroundColor: theme.map.land,
    color: theme.colors.muted,
    fontSize: 9.5,
    lineHeight: 14,
    pointerEvents: 'none',
  },
}));
