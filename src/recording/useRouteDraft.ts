import {
  cleanupValuesSchema,
  createCleanupValues,
  type CleanupValues,
} from '../components/contributions/cleanupValues';
import { useStoredValue } from '../hooks/useStoredValue';
import type { StoredValueDefinition } from '../storage/storedValue';
import { ROUTE_DRAFT_KEY } from './recording';

const ROUTE_DRAFT: StoredValueDefinition<CleanupValues> = {
  key: ROUTE_DRAFT_KEY,
  version: 1,
  schema: cleanupValuesSchema,
};

interface RouteDraft {
  values: CleanupValues;
  updateValues: (changes: Partial<CleanupValues>) => void;
  clearValues: () => void;
}

/** The amounts, photos and note of the unsaved walk, shared by its screens and stored on each change. */
export function useRouteDraft(): RouteDraft {
  const [storedValues, setStoredValues] = useStoredValue(ROUTE_DRAFT);
  const values = storedValues ?? createCleanupValues();
  return {
    values,
    updateValues: (changes) => setStoredValues({ ...values, ...changes }),
    clearValues: () => setStoredValues(null),
  };
}
