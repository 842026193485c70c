import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';

export function useNavigationTheme(): NavigationTheme {
  const theme = useTheme();
  return useMemo(
    () => ({
      dark: theme.scheme === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: theme.tones.contribution.text,
        background: theme.colors.background,
        card: theme.colors.background,
        text: theme.colors.text,
        border: theme.colors.border,
        notification: theme.tones.error.solid,
      },
    }),
    [theme],
  );
}
