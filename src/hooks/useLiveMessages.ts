import { liveMessages, type LiveMessage } from '../live/liveMessages';
import { useSubscription } from './useSubscription';

/** A message of kind `ready` follows each connection: messages before it may have been missed. */
export function useLiveMessages(listener: (message: LiveMessage) => void): void {
  useSubscription(liveMessages.subscribe, listener);
}
