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

/** Keeps a single word from ending up alone on the last line. */
const BALANCED_LINE_BREAKS: TextProps = {
  textBreakStrategy: 'balanced',
  lineBreakStrategyIOS: 'push-out',
};

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const theme = useTheme();
  const isBalanced = textProps.role === 'heading' || align === 'center';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        styles[variant],
        { color: getForegroundColor(theme, color), textAlign: align },
        style,
      ]}
      {...(isBalanced && BALANCED_LINE_BREAKS)}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create(typography);
