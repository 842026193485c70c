import type { StyleProp, ViewStyle } from 'react-native';

import { useControlColor } from '../../context/LayerContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';

interface FieldState {
  isFocused: boolean;
  isInvalid: boolean;
}

/** Returns the container style shared by all form fields. */
export function useFieldStyle({ isFocused, isInvalid }: FieldState): StyleProp<ViewStyle> {
  const styles = useStyles();
  const backgroundColor = useControlColor();
  return [
    styles.field,
    { backgroundColor },
    isFocused && styles.focused,
    isInvalid && styles.invalid,
  ];
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.error.text },
}));
