import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useFieldStyle } from './useFieldStyle';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconComponent;
  /** A unit displayed after the value. */
  suffix?: string;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ isFocused, isInvalid: Boolean(error) });
  const { multiline, maxLength, value } = inputProps;
  const counter = multiline && maxLength && value ? `${value.length} / ${maxLength}` : null;

  return (
    <Stack gap="xs">
      {!hideLabel && (
        <AppText variant="captionStrong" color="muted">
          {label}
        </AppText>
      )}
      <View style={fieldStyle}>
        {icon && <Icon icon={icon} color="muted" />}
        <AppTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, multiline && styles.multiline, style]}
          {...inputProps}
        />
        {suffix ? <AppText color="muted">{suffix}</AppText> : null}
        {trailing}
      </View>
      {error || hint || counter ? (
        <Row align="flex-start">
          <Stack grow>
            {error ? (
              <FieldError message={error} />
            ) : (
              <AppText variant="caption" color="muted">
                {hint}
              </AppText>
            )}
          </Stack>
          {counter ? (
            <AppText variant="caption" color="muted">
              {counter}
            </AppText>
          ) : null}
        </Row>
      ) : null}
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minHeight: 48 },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
