import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement } from 'react';

import { AppProviders } from './AppProviders';
import { ErrorBoundary } from './components/common/ErrorBoundary';
import { RootNavigator } from './navigation/RootNavigator';
import type { Platform } from './platform/types';
import { createStore } from './store/createStore';
import { useAppSelector } from './store/hooks';
import { selectSessionStatus } from './store/sessionSlice';
import { restoreApp } from './store/sessionThunks';
import { watchDevice } from './store/watchDevice';
import { useAppFonts } from './styles/useAppFonts';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the stored session have loaded. */
function AppContent(): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const sessionStatus = useAppSelector(selectSessionStatus);
  const isReady = areFontsLoaded && sessionStatus !== 'restoring';

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  ) : null;
}

export function App({ platform }: { platform: Platform }): ReactElement {
  const [store] = useState(() => createStore(platform));

  useEffect(() => {
    void store.dispatch(restoreApp());
    return watchDevice(store, platform);
  }, [store, platform]);

  return (
    <AppProviders platform={platform} store={store}>
      <AppContent />
    </AppProviders>
  );
}
