import type { ConnectivityAdapter } from '../../../src/platform/types';
import { apiUrl } from '../config';
import { controlsStore } from '../controls';
import { createValueStore } from '../valueStore';

function computeIsOnline(): boolean {
  return navigator.onLine && controlsStore.getValue().isOnline;
}

const onlineStore = createValueStore(computeIsOnline());

function refreshOnlineState(): void {
  if (computeIsOnline() !== onlineStore.getValue()) onlineStore.setValue(computeIsOnline());
}

class SimulatedRequest extends XMLHttpRequest {
  override send(body?: Document | XMLHttpRequestBodyInit | null): void {
    if (onlineStore.getValue()) super.send(body);
    else setTimeout(() => this.dispatchEvent(new ProgressEvent('error')));
  }
}

class SimulatedSocket extends WebSocket {
  constructor(url: string | URL, protocols?: string | string[]) {
    super(url, protocols);
    // Metro's hot reload socket stays connected.
    if (new URL(this.url).host !== new URL(apiUrl).host) return;
    const unsubscribe = browserConnectivity.watchConnectivity((isOnline) => {
      if (!isOnline) this.close();
    });
    this.addEventListener('close', unsubscribe);
  }
}

/** Makes API requests and sockets fail while the browser or the simulated device is offline. */
export function startNetworkSimulation(): void {
  controlsStore.subscribe(refreshOnlineState);
  window.addEventListener('online', refreshOnlineState);
  window.addEventListener('offline', refreshOnlineState);
  refreshOnlineState();
  Object.assign(window, { XMLHttpRequest: SimulatedRequest, WebSocket: SimulatedSocket });
}

export const browserConnectivity: ConnectivityAdapter = {
  watchConnectivity(listener) {
    listener(onlineStore.getValue());
    return onlineStore.subscribe(listener);
  },
};
