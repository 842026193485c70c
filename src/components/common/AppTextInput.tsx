import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { maxFontScales } from '../../styles/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A themed input without a container. The parent draws the focus indicator. */
export function AppTextInput({ style, ...inputProps }: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={maxFontScales.body}
      style={[styles.input, { color: colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
});
