import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { type ForegroundColor, getForegroundColor } from '../../styles/foregroundColor';
import { maxFontScales, type TextVariant, typography } from '../../styles/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        styles[variant],
        { color: getForegroundColor(theme, color), textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
