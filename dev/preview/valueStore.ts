import { useSyncExternalStore } from 'react';

import { createEmitter } from '../../src/platform/createEmitter';
import type { Unsubscribe } from '../../src/platform/types';

interface ValueStore<Value> {
  getValue(): Value;
  setValue(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

export function createValueStore<Value>(initialValue: Value): ValueStore<Value> {
  const changes = createEmitter<Value>();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      changes.emitValue(value);
    },
    subscribe: changes.subscribe,
  };
}

/** Persists in localStorage, which also synchronizes the control panel with the phone frame. */
export function createPersistentStore<Value extends object>(
  storageKey: string,
  defaults: Value,
): ValueStore<Value> {
  const parseValue = (json: string | null): Value => ({ ...defaults, ...JSON.parse(json ?? '{}') });
  const store = createValueStore(parseValue(localStorage.getItem(storageKey)));
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key === storageKey) store.setValue(parseValue(newValue));
  });
  return {
    ...store,
    setValue(value) {
      localStorage.setItem(storageKey, JSON.stringify(value));
      store.setValue(value);
    },
  };
}

export function useStoreValue<Value>(store: ValueStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
