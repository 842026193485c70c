import { useCallback, useEffect, useRef, useState } from 'react';

import {
  cleanupValuesSchema,
  createCleanupValues,
  hasUserInput,
  type CleanupValues,
} from '../../components/contributions/cleanupValues';
import { createLocationValue } from '../../components/location/locationValue';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { StoredValueDefinition } from '../../storage/storedValue';
import type { LatLng } from '../../utils/distance';

const CLEANUP_DRAFT: StoredValueDefinition<CleanupValues> = {
  key: 'cleanupDraft',
  version: 1,
  schema: cleanupValuesSchema,
};

interface CleanupDraft {
  values: CleanupValues;
  /** The values come from a form that was neither saved nor discarded. */
  isRestored: boolean;
  updateValues: (changes: Partial<CleanupValues>) => void;
  resetValues: () => void;
  /** Removes the stored draft and stops storing changes. */
  closeDraft: () => void;
}

function restoreValues(draft: CleanupValues, position: LatLng | undefined): CleanupValues {
  // The user may have left since, so a GPS position becomes a pin and no longer follows the device.
  const pinPosition = position ?? (draft.location.mode === 'gps' ? draft.location.position : null);
  return pinPosition ? { ...draft, location: createLocationValue(pinPosition) } : draft;
}

/** Form state that is stored on each change, because the system can kill the app at any time. */
export function useCleanupDraft(position: LatLng | undefined): CleanupDraft {
  const [storedDraft, setStoredDraft] = useStoredValue(CLEANUP_DRAFT);
  const [isRestored, setIsRestored] = useState(storedDraft !== null);
  const [values, setValues] = useState(() =>
    storedDraft ? restoreValues(storedDraft, position) : createCleanupValues({ position }),
  );
  const isClosedRef = useRef(false);

  useEffect(() => {
    if (!isClosedRef.current) setStoredDraft(hasUserInput(values) ? values : null);
  }, [values, setStoredDraft]);

  const updateValues = useCallback(
    (changes: Partial<CleanupValues>) => setValues((current) => ({ ...current, ...changes })),
    [],
  );

  return {
    values,
    isRestored,
    updateValues,
    resetValues() {
      setValues(createCleanupValues({ position }));
      setIsRestored(false);
    },
    closeDraft() {
      isClosedRef.current = true;
      setStoredDraft(null);
    },
  };
}
