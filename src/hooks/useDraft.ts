import { useCallback, useEffect, useRef, useState } from 'react';

import type { StoredValueDefinition } from '../storage/storedValue';
import { useStoredValue } from './useStoredValue';

interface DraftOptions<Values> {
  /** Must keep its identity. */
  definition: StoredValueDefinition<Values>;
  createValues: () => Values;
  restoreValues?: (storedValues: Values) => Values;
  /** Values without input are not stored. Must keep its identity. */
  hasInput: (values: Values) => boolean;
}

export interface Draft<Values> {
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
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const [values, setValues] = useState(() =>
    storedDraft ? restoreValues(storedDraft) : createValues(),
  );
  const isClosedRef = useRef(false);

  useEffect(() => {
    if (!isClosedRef.current) setStoredDraft(hasInput(values) ? values : null);
  }, [values, hasInput, setStoredDraft]);

  const updateValues = useCallback(
    (changes: Partial<Values>) => setValues((current) => ({ ...current, ...changes })),
    [],
  );

  return {
    values,
    isRestored,
    updateValues,
    resetValues() {
      setValues(createValues());
      setIsRestored(false);
    },
    closeDraft() {
      isClosedRef.current = true;
      setStoredDraft(null);
    },
  };
}
