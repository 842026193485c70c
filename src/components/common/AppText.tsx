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

/** The line break strategies avoid a single word on the last line. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const isBalanced = textProps.role === 'heading' || align === 'center' || align === 'right';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      lineBreakStrategyIOS="standard"
      textBreakStrategy={isBalanced ? 'balanced' : 'highQuality'}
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
