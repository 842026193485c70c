import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';
import { Row } from './Row';
import { Stack } from './Stack';
import { useFieldStyle } from './useFieldStyle';

type CodeKind = 'numeric' | 'alphanumeric';

const IGNORED_CHARACTERS: Record<CodeKind, RegExp> = { numeric: /\D/g, alphanumeric: /[^A-Z0-9]/g };
const KEYBOARD_PROPS: Record<CodeKind, AppTextInputProps> = {
  numeric: { inputMode: 'numeric', autoComplete: 'one-time-code' },
  alphanumeric: { autoCapitalize: 'characters', autoComplete: 'off' },
};

interface CodeBoxProps {
  character: string;
  isFocused: boolean;
  isInvalid: boolean;
  /** Adds the space that separates the two halves of a displayed code. */
  hasLeadingSpace: boolean;
}

function CodeBox({ character, isFocused, isInvalid, hasLeadingSpace }: CodeBoxProps): ReactElement {
  const { colors } = useTheme();
  const fieldStyle = useFieldStyle({ isFocused, isInvalid });
  // An empty box has no placeholder, so its border identifies it as a field.
  const idleStyle = !isFocused && !isInvalid && { borderColor: colors.border };
  return (
    <View style={[fieldStyle, idleStyle, styles.box, hasLeadingSpace && styles.spacedBox]}>
      <AppText variant="heading" maxFontSizeMultiplier={1.3} style={styles.character}>
        {character}
      </AppText>
    </View>
  );
}

interface CodeInputProps {
  label: string;
  length?: number;
  value: string;
  /** Receives the code in upper case, without separators. */
  onChange: (code: string) => void;
  onComplete?: (code: string) => unknown;
  kind?: CodeKind;
  error?: string | null;
  autoFocus?: boolean;
  disabled?: boolean;
}

/** One transparent input covers the boxes, so paste, autofill and deletion work natively. */
export function CodeInput({
  label,
  length = 6,
  value,
  onChange,
  onComplete,
  kind = 'numeric',
  error,
  autoFocus,
  disabled = false,
}: CodeInputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const isLong = length > 6;
  const cursorIndex = Math.min(value.length, length - 1);

  // The input has no `maxLength`, which would truncate a pasted code that contains separators.
  // It stays editable while `disabled`, so that the keyboard remains open for a retry.
  function handleChangeText(text: string): void {
    const code = text.toUpperCase().replace(IGNORED_CHARACTERS[kind], '').slice(0, length);
    if (disabled || code === value) return;
    onChange(code);
    if (code.length === length) onComplete?.(code);
  }

  return (
    <Stack gap="sm">
      <View style={disabled && styles.disabled}>
        <Row aria-hidden gap={isLong ? 'xs' : 'sm'}>
          {Array.from({ length }, (_, index) => (
            <CodeBox
              key={index}
              character={value.charAt(index)}
              isFocused={isFocused && index === cursorIndex}
              isInvalid={Boolean(error)}
              hasLeadingSpace={isLong && index === length / 2}
            />
          ))}
        </Row>
        <AppTextInput
          aria-label={label}
          aria-disabled={disabled}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus={autoFocus}
          autoCorrect={false}
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
          {...KEYBOARD_PROPS[kind]}
        />
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center', minHeight: 60, paddingHorizontal: 0, borderRadius: 11 },
  spacedBox: { marginLeft: spacing.sm },
  character: { fontSize: 25, lineHeight: 34 },
  // iOS excludes views with an opacity of 0.01 or less from hit testing.
  input: { opacity: 0.02, color: 'transparent' },
  disabled: { opacity: 0.6 },
});
