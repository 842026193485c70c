import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { LayerContext } from '../../context/LayerContext';
import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { Tone } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { AppPressable } from './AppPressable';

interface CardProps {
  variant?: 'surface' | 'floating' | 'inverse';
  /** Replaces the background with the tone's tint. */
  tone?: Tone;
  /** When false, children reach the edges and are clipped to the corners. */
  padded?: boolean;
  onPress?: () => void;
  /** Names a pressable card. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  variant = 'surface',
  tone,
  padded = true,
  onPress,
  'aria-label': ariaLabel,
  style,
  children,
}: CardProps): ReactElement {
  const { tones } = useTheme();
  const styles = useStyles();
  const cardStyle = [
    styles.card,
    styles[variant],
    padded ? styles.padded : styles.clipped,
    tone && { backgroundColor: tones[tone].tint },
    style,
  ];

  return (
    <LayerContext value={variant === 'floating' ? 'elevated' : 'surface'}>
      {onPress ? (
        <AppPressable aria-label={ariaLabel} onPress={() => onPress()} style={cardStyle}>
          {children}
        </AppPressable>
      ) : (
        <View style={cardStyle}>{children}</View>
      )}
    </LayerContext>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: { borderRadius: radii.card },
  padded: { padding: spacing.lg },
  clipped: { overflow: 'hidden' },
  surface: { backgroundColor: colors.surface },
  floating: { backgroundColor: colors.elevated, boxShadow: shadows.floating },
  inverse: { backgroundColor: colors.inverse },
}));
