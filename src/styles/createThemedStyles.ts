import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { darkTheme, lightTheme, type Theme } from './theme';

/** Builds a style sheet once per color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create<Styles>(buildStyles(lightTheme)),
    dark: StyleSheet.create<Styles>(buildStyles(darkTheme)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
