import { AppState } from 'react-native';

import { baseApi } from '../api/baseApi';
import type { Platform, Unsubscribe } from '../platform/types';
import {
  appActivityChanged,
  connectivityChanged,
  selectIsAppActive,
  selectIsOnline,
} from './deviceSlice';
import type { AppStore } from './types';

/** Mirrors connectivity and the foreground state into the store, which refetches on both. */
export function watchDevice({ dispatch, getState }: AppStore, platform: Platform): Unsubscribe {
  const { onFocus, onFocusLost, onOnline, onOffline } = baseApi.internalActions;

  const stopWatchingConnectivity = platform.connectivity.watchConnectivity((isOnline) => {
    if (isOnline === selectIsOnline(getState())) return;
    dispatch(connectivityChanged(isOnline));
    dispatch(isOnline ? onOnline() : onOffline());
  });

  const appStateSubscription = AppState.addEventListener('change', (status) => {
    // iOS reports `inactive` under a system prompt, while the app is still visible.
    const isAppActive = status !== 'background';
    if (isAppActive === selectIsAppActive(getState())) return;
    dispatch(appActivityChanged(isAppActive));
    dispatch(isAppActive ? onFocus() : onFocusLost());
  });

  return () => {
    stopWatchingConnectivity();
    appStateSubscription.remove();
    // Android can recreate the app, with a new store, in the same JavaScript runtime. Going offline
    // stops this store's queue sender, which would compete with the new one's.
    dispatch(connectivityChanged(false));
  };
}
