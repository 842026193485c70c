import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useLiveMessages } from '../../hooks/useLiveMessages';
import type { LiveMessage } from '../../live/liveMessages';

const POLLING_INTERVAL_MS = 4000;
const MIN_REFETCH_INTERVAL_MS = 600;

/** `ready` follows a reconnection, before which any message may have been missed. */
const ACTIVITY_MESSAGE_KINDS: LiveMessage['kind'][] = ['ready', 'contribution', 'report', 'event'];

export function isActivityMessage(message: LiveMessage): boolean {
  return ACTIVITY_MESSAGE_KINDS.includes(message.kind);
}

function useIsVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}

/** Returns 0, which pauses polling, while another screen or app is in front. */
export function usePollingInterval(intervalMs: number = POLLING_INTERVAL_MS): number {
  return useIsVisible() ? intervalMs : 0;
}

interface LiveQuery {
  refetch: () => unknown;
  isFetching: boolean;
  isUninitialized?: boolean;
}

/** Refetches `query`, throttled, after a relevant socket message and when the screen reappears. */
export function useLiveRefetch(
  query: LiveQuery,
  isRelevant: (message: LiveMessage) => boolean,
): void {
  const isVisible = useIsVisible();
  const [isStale, setIsStale] = useState(false);
  const lastRefetchTimeRef = useRef(0);
  if (!isVisible && !isStale) setIsStale(true);

  useLiveMessages((message) => {
    if (isRelevant(message)) setIsStale(true);
  });

  const refetchQuery = useEffectEvent(() => {
    lastRefetchTimeRef.current = Date.now();
    setIsStale(false);
    void query.refetch();
  });

  // A request in flight may predate the change, and RTK Query drops a refetch during one.
  const canRefetch = isVisible && !query.isFetching && !query.isUninitialized;
  useEffect(() => {
    if (!isStale || !canRefetch) return;
    const delayMs = lastRefetchTimeRef.current + MIN_REFETCH_INTERVAL_MS - Date.now();
    const timer = setTimeout(() => refetchQuery(), Math.max(0, delayMs));
    return () => clearTimeout(timer);
  }, [isStale, canRefetch]);
}
