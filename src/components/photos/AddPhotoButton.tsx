import Camera from 'lucide-react-native/icons/camera';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

interface AddPhotoButtonProps {
  label: string;
  /** Keeps `label` in the accessible name only. */
  hideLabel?: boolean;
  caption?: string;
  loading: boolean;
  disabled: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function AddPhotoButton({
  label,
  hideLabel = false,
  caption,
  loading,
  disabled,
  onPress,
  style,
}: AddPhotoButtonProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();
  const color = disabled ? 'muted' : 'contribution';

  return (
    <AppPressable
      aria-label={`Add ${label.toLowerCase()}`}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, disabled && styles.disabled, style]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={colors.accent} />
      ) : (
        <Icon icon={hideLabel ? ImagePlus : Camera} size={24} color={color} />
      )}
      {!hideLabel && (
        <AppText variant="captionStrong" color={color} align="center">
          {label}
        </AppText>
      )}
      {caption ? (
        <AppText variant="caption" color="muted" align="center">
          {caption}
        </AppText>
      ) : null}
    </AppPressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.sm,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: tones.contribution.text,
    borderRadius: radii.card,
  },
  disabled: { borderColor: colors.border },
}));
