import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '../types';

export function createNativeConnectivity(apiUrl: string): ConnectivityAdapter {
  // The library's default probe and Android's own check both ask Google, which a network can block
  // while the API is reachable. `configure` drops existing listeners, so it runs first.
  configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  return {
    watchConnectivity: (listener) =>
      // `null` means not yet known, which must not delay requests.
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
