import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { useControlColor } from '../../context/LayerContext';
import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { type ForegroundColor, getForegroundColor } from '../../styles/foregroundColor';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

type IconButtonVariant = 'surface' | 'floating' | 'primary' | 'tinted' | 'plain';

const DEFAULT_ICON_COLORS: Record<IconButtonVariant, ForegroundColor> = {
  surface: 'text',
  floating: 'text',
  primary: 'onPrimary',
  tinted: 'contribution',
  plain: 'contribution',
};
const MAX_BADGE_COUNT = 9;

interface IconButtonProps {
  icon: IconComponent;
  'aria-label': string;
  onPress: () => unknown;
  variant?: IconButtonVariant;
  size?: number;
  color?: ForegroundColor;
  loading?: boolean;
  disabled?: boolean;
  /** Visual only: include the count in `aria-label`. */
  badgeCount?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  'aria-label': ariaLabel,
  onPress,
  variant = 'surface',
  size = sizes.touchTarget,
  color = DEFAULT_ICON_COLORS[variant],
  loading = false,
  disabled = false,
  badgeCount = 0,
  style,
}: IconButtonProps): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const controlColor = useControlColor();

  return (
    <AppPressable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' ? { backgroundColor: controlColor } : styles[variant],
        disabled && styles.disabled,
        { width: size, height: size },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />
      ) : (
        <Icon icon={icon} size={Math.round(size * 0.46)} color={color} />
      )}
      {badgeCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onInverse"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </AppText>
        </View>
      )}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones, shadows }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  floating: { backgroundColor: colors.elevated, boxShadow: shadows.floating },
  primary: { backgroundColor: colors.primary },
  tinted: { backgroundColor: tones.contribution.tint },
  plain: { backgroundColor: 'transparent' },
  disabled: { opacity: 0.45 },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: tones.error.solid,
  },
  badgeText: { fontSize: 11, lineHeight: 18 },
}));
