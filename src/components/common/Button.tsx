import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useControlColor } from '../../context/LayerContext';
import { useTheme } from '../../context/ThemeContext';
import { type ForegroundColor, getForegroundColor } from '../../styles/foregroundColor';
import type { Tone } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

type ButtonVariant = 'primary' | 'tinted' | 'neutral' | 'danger' | 'text';

interface ButtonProps {
  label: string;
  /** Can be omitted only for a button that is always disabled. */
  onPress?: () => unknown;
  variant?: ButtonVariant;
  /** Colors the `tinted` and `text` variants. */
  tone?: Tone;
  size?: 'regular' | 'small';
  icon?: IconComponent;
  loading?: boolean;
  disabled?: boolean;
  /** Fills the remaining width of a `Row`. */
  grow?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

interface ButtonColors {
  backgroundColor: string;
  color: ForegroundColor;
}

function useButtonColors(variant: ButtonVariant, tone: Tone, disabled: boolean): ButtonColors {
  const { colors, tones } = useTheme();
  const controlColor = useControlColor();
  if (disabled) {
    return {
      backgroundColor: variant === 'text' ? 'transparent' : tones.neutral.tint,
      color: 'muted',
    };
  }
  const colorsByVariant: Record<ButtonVariant, ButtonColors> = {
    primary: { backgroundColor: colors.primary, color: 'onPrimary' },
    tinted: { backgroundColor: tones[tone].tint, color: tone },
    neutral: { backgroundColor: controlColor, color: 'text' },
    danger: { backgroundColor: tones.error.solid, color: 'onInverse' },
    text: { backgroundColor: 'transparent', color: tone },
  };
  return colorsByVariant[variant];
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  tone = 'contribution',
  size = 'regular',
  icon,
  loading = false,
  disabled = false,
  grow,
  'aria-label': ariaLabel,
  style,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const { backgroundColor, color } = useButtonColors(variant, tone, disabled && !loading);
  const isSmall = size === 'small';

  return (
    <AppPressable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'text' && styles.text,
        grow && styles.grow,
        { backgroundColor },
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />
      ) : (
        icon && <Icon icon={icon} size={isSmall ? 18 : 20} color={color} />
      )}
      <AppText
        variant="subheading"
        color={color}
        align="center"
        maxFontSizeMultiplier={1.6}
        style={[styles.label, isSmall && styles.smallLabel]}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: sizes.button / 2,
  },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  smallLabel: { fontSize: 14.5 },
});
