import type * as z from 'zod';

import { zLiveMessage, type zLiveSubscription } from '../api/generated/zod';
import type { Unsubscribe } from '../platform/types';
import { getBackoffDelayMs } from '../utils/backoff';
import type { LiveMessage } from './liveMessages';

const POLICY_VIOLATION_CLOSE_CODE = 1008;

interface LiveSocketOptions {
  apiUrl: string;
  subscription: z.infer<typeof zLiveSubscription>;
  onMessage: (message: LiveMessage) => void;
  /** The server did not accept `subscription`. */
  onRefusal: () => void;
}

/** Returns null for a frame that this release cannot read, such as a new kind of message. */
function parseMessage(data: unknown): LiveMessage | null {
  try {
    return zLiveMessage.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** Keeps a socket to the API open, reconnecting with backoff, until the result is called. */
export function openLiveSocket({
  apiUrl,
  subscription,
  onMessage,
  onRefusal,
}: LiveSocketOptions): Unsubscribe {
  let socket: WebSocket;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function connectSocket(): void {
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = () => socket.send(JSON.stringify(subscription));
    socket.onmessage = (event) => {
      failureCount = 0;
      const message = parseMessage(event.data);
      if (message) onMessage(message);
    };
    socket.onclose = (event) => {
      failureCount += 1;
      reconnectTimer = setTimeout(connectSocket, getBackoffDelayMs(failureCount));
      if (event.code === POLICY_VIOLATION_CLOSE_CODE) onRefusal();
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
