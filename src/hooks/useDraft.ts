import { useCallback, useEffect, useRef, useState } from 'react';

import { parseDraftItemId } from '../offline/queuedDrafts';
import { createEmitter } from '../platform/createEmitter';
import type { StoredValueDefinition } from '../storage/storedValue';
import { useAppSelector } from '../store/hooks';
import { selectStoredText } from '../store/storedValuesSlice';
import { generateId } from '../utils/generateId';
import { useStoredValue } from './useStoredValue';
import { useSubscription } from './useSubscription';

/** Emits the key of each draft that is saved or discarded. */
const draftClosures = createEmitter<string>();

interface DraftOptions<Values> {
  /** Must keep its identity. */
  definition: StoredValueDefinition<Values>;
  createValues: () => Values;
  restoreValues?: (storedValues: Values) => Values;
  /** Values without input are not stored. Must keep its identity. */
  hasInput: (values: Values) => boolean;
}

export interface Draft<Values> {
  /** The id to save the item under. It is stored with the values, so they create one item at most. */
  itemId: string;
  values: Values;
  /** The values come from a form that was neither saved nor discarded. */
  isRestored: boolean;
  updateValues: (changes: Partial<Values>) => void;
  resetValues: () => void;
  /** Removes the stored draft and stops storing changes. */
  closeDraft: () => void;
}

/** Form state that is stored on each change, because the system can kill the app at any time. */
export function useDraft<Values extends object>({
  definition,
  createValues,
  restoreValues = (storedValues) => storedValues,
  hasInput,
}: DraftOptions<Values>): Draft<Values> {
  const [storedDraft, setStoredDraft] = useStoredValue(definition);
  const storedText = useAppSelector((state) => selectStoredText(state, definition.key));
  const [itemId, setItemId] = useState(() => parseDraftItemId(storedText) ?? generateId());
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const [values, setValues] = useState(() =>
    storedDraft ? restoreValues(storedDraft) : createValues(),
  );
  const isClosedRef = useRef(false);

  useEffect(() => {
    if (isClosedRef.current) return;
    setStoredDraft(hasInput(values) ? { ...values, draftItemId: itemId } : null);
  }, [itemId, values, hasInput, setStoredDraft]);

  const updateValues = useCallback(
    (changes: Partial<Values>) => setValues((current) => ({ ...current, ...changes })),
    [],
  );

  function resetValues(): void {
    setItemId(generateId());
    setValues(createValues());
    setIsRestored(false);
  }

  function closeDraft(): void {
    isClosedRef.current = true;
    setStoredDraft(null);
    draftClosures.emitValue(definition.key);
  }

  // The same form can be on the stack twice, and the lower one must not save the draft again.
  useSubscription(draftClosures.subscribe, (key) => {
    if (key === definition.key && !isClosedRef.current) resetValues();
  });

  return { itemId, values, isRestored, updateValues, resetValues, closeDraft };
}
