import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from '../styles/theme';

export type Appearance = 'system' | 'light' | 'dark';

const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
