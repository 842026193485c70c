import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { Stack } from './Stack';
import { useFieldStyle } from './useFieldStyle';

interface FieldRowProps {
  label: string;
  value?: string | null;
  placeholder?: string;
  icon?: IconComponent;
  onPress: () => void;
  error?: string | null;
  disabled?: boolean;
}

/** A form field whose value is selected in a picker. */
export function FieldRow({
  label,
  value,
  placeholder = 'Choose',
  icon,
  onPress,
  error,
  disabled,
}: FieldRowProps): ReactElement {
  const fieldStyle = useFieldStyle({ isFocused: false, isInvalid: Boolean(error) });
  const isLargeText = useIsLargeText();
  const displayValue = value || placeholder;

  return (
    <Stack gap="xs">
      <AppPressable
        aria-label={`${label}: ${displayValue}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[fieldStyle, styles.field]}
      >
        {icon && !isLargeText && <Icon icon={icon} color="muted" />}
        <View style={[styles.text, !isLargeText && styles.inlineText]}>
          <AppText style={!isLargeText && styles.inlineLabel}>{label}</AppText>
          <AppText
            variant={value ? 'label' : 'body'}
            color={value && !disabled ? 'text' : 'muted'}
            align={isLargeText ? 'left' : 'right'}
            numberOfLines={isLargeText ? 3 : 2}
            style={!isLargeText && styles.inlineValue}
          >
            {displayValue}
          </AppText>
        </View>
        {!disabled && <Icon icon={ChevronRight} color="muted" />}
      </AppPressable>
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  inlineText: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  inlineLabel: { maxWidth: '45%' },
  inlineValue: { flex: 1 },
});
