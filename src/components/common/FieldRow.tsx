import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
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
  const displayValue = value || placeholder;

  return (
    <Stack gap="xs">
      <AppPressable
        aria-label={`${label}: ${displayValue}`}
        disabled={disabled}
        onPress={() => onPress()}
        style={[fieldStyle, styles.field]}
      >
        {icon && <Icon icon={icon} color="muted" />}
        <AppText style={styles.label}>{label}</AppText>
        <AppText
          variant={value ? 'label' : 'body'}
          color={value && !disabled ? 'text' : 'muted'}
          align="right"
          numberOfLines={2}
          style={styles.value}
        >
          {displayValue}
        </AppText>
        {!disabled && <Icon icon={ChevronRight} color="muted" />}
      </AppPressable>
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm },
  label: { maxWidth: '45%' },
  value: { flex: 1 },
});
