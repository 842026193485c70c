import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { PlatformProvider } from './context/PlatformContext';
import { ThemeProvider } from './context/ThemeContext';
import { ToastProvider } from './context/ToastContext';
import type { Platform } from './platform/types';
import { useAppSelector } from './store/hooks';
import { selectAppearance } from './store/settingsSlice';
import type { AppStore } from './store/types';

interface AppProvidersProps {
  platform: Platform;
  store: AppStore;
  children: ReactNode;
}

function SettingsThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const appearance = useAppSelector(selectAppearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

export function AppProviders({ platform, store, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <PlatformProvider platform={platform}>
              <SettingsThemeProvider>
                <ToastProvider>{children}</ToastProvider>
              </SettingsThemeProvider>
            </PlatformProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
