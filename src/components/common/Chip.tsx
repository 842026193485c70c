import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import type { ForegroundColor } from '../../styles/foregroundColor';
import type { Tone } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** Defaults to `checkbox` when `selected` is defined, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconComponent;
  /** The color when selected. Without it, a selected chip inverts the text and background. */
  tone?: Tone;
  /** Adds the chevron of a chip that opens a picker. */
  dropdown?: boolean;
  /** Adds a shadow, for a chip over a map. */
  floating?: boolean;
  compact?: boolean;
  /** Takes its horizontal padding from the free width of its row. */
  grow?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  tone,
  dropdown,
  floating,
  compact,
  grow,
  disabled,
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const styles = useStyles();
  const selectedFill = tone ? tones[tone].tint : colors.text;
  const color: ForegroundColor = selected ? (tone ?? 'background') : 'text';
  const iconSize = compact ? 14 : 16;

  return (
    <AppPressable
      role={role}
      aria-label={ariaLabel}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.touchTarget, grow && styles.growingTouchTarget, disabled && styles.disabled]}
    >
      <View
        style={[
          styles.chip,
          compact && (floating ? styles.compactFloating : styles.compact),
          grow && styles.growing,
          floating && styles.floating,
          selected && { backgroundColor: selectedFill, borderColor: selectedFill },
        ]}
      >
        {icon && <Icon icon={icon} size={iconSize} color={color} />}
        <AppText
          variant="captionStrong"
          color={color}
          numberOfLines={1}
          style={[styles.label, compact && styles.compactLabel]}
        >
          {label}
        </AppText>
        {dropdown && <Icon icon={ChevronDown} size={iconSize} color={color} />}
      </View>
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  touchTarget: { flexShrink: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  growingTouchTarget: { flexGrow: 1 },
  disabled: { opacity: 0.5 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  compact: { minHeight: 32, paddingHorizontal: 9 },
  compactFloating: { gap: 3, paddingHorizontal: 7 },
  growing: { paddingHorizontal: 6 },
  floating: {
    borderColor: colors.elevated,
    backgroundColor: colors.elevated,
    boxShadow: shadows.raised,
  },
  label: { flexShrink: 1 },
  compactLabel: { fontSize: 13 },
}));
