import { useCallback, useMemo } from 'react';

import {
  deserializeValue,
  serializeValue,
  type StoredValueDefinition,
} from '../storage/storedValue';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectStoredText, storedValueChanged } from '../store/storedValuesSlice';

/**
 * State that belongs to the signed-in account and survives restarts. Setting null removes it.
 * `definition` must be a module-level constant.
 */
export function useStoredValue<Value>(
  definition: StoredValueDefinition<Value>,
): [Value | null, (value: Value | null) => void] {
  const dispatch = useAppDispatch();
  const storedText = useAppSelector((state) => selectStoredText(state, definition.key));
  const value = useMemo(() => deserializeValue(definition, storedText), [definition, storedText]);

  const setValue = useCallback(
    (nextValue: Value | null) => {
      const text = nextValue === null ? null : serializeValue(definition, nextValue);
      dispatch(storedValueChanged({ key: definition.key, text }));
    },
    [definition, dispatch],
  );

  return [value, setValue];
}
