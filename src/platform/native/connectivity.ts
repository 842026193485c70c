import { addEventListener, configure } from '@react-native-community/netinfo';

import { createEmitter } from '../createEmitter';
import type { ConnectivityAdapter } from '../types';

const HEALTHY_STATUS = 204;

export function createNativeConnectivity(apiUrl: string): ConnectivityAdapter {
  const probeSuccesses = createEmitter<void>();

  // The library's default probe and Android's own check both ask Google, which a network can block
  // while the API is reachable. `configure` drops existing listeners, so it runs first.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
    // Each Android network event still carries the system's verdict. The library corrects that only
    // when the probe's result changes, so every success is reported from here.
    async reachabilityTest({ status }) {
      const isHealthy = status === HEALTHY_STATUS;
      if (isHealthy) probeSuccesses.emitValue();
      return isHealthy;
    },
  });

  return {
    watchConnectivity(listener) {
      const stopWatchingProbes = probeSuccesses.subscribe(() => listener(true));
      // `null` means not yet known, which must not delay requests.
      const stopWatchingNetwork = addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      );
      return () => {
        stopWatchingProbes();
        stopWatchingNetwork();
      };
    },
  };
}
