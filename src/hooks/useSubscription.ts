import { useEffect, useRef } from 'react';

import type { Unsubscribe } from '../platform/types';

/** Calls the latest `listener` for each value of a stable `subscribe` function while mounted. */
export function useSubscription<Value>(
  subscribe: (listener: (value: Value) => void) => Unsubscribe,
  listener: (value: Value) => void,
): void {
  const listenerRef = useRef(listener);
  useEffect(() => {
    listenerRef.current = listener;
  });
  useEffect(() => subscribe((value) => listenerRef.current(value)), [subscribe]);
}
