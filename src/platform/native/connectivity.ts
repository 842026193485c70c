import { addEventListener, configure } from '@react-native-community/netinfo';

import type { ConnectivityAdapter } from '../types';

export function createNativeConnectivity(apiUrl: string): ConnectivityAdapter {
  // The default probe is a Google URL. `configure` drops existing listeners, so it runs first.
  configure({ reachabilityUrl: `${apiUrl}/health` });

  return {
    watchConnectivity: (listener) =>
      // `null` means not yet known, which must not delay requests.
      addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
