import {
  cleanupValuesSchema,
  createCleanupValues,
  hasUserInput,
  type CleanupValues,
} from '../../components/contributions/cleanupValues';
import { restoreLocationValue } from '../../components/location/locationValue';
import { useDraft, type Draft } from '../../hooks/useDraft';
import type { LatLng } from '../../platform/mapTypes';
import type { StoredValueDefinition } from '../../storage/storedValue';

const CLEANUP_DRAFT: StoredValueDefinition<CleanupValues> = {
  key: 'cleanupDraft',
  version: 1,
  schema: cleanupValuesSchema,
};

export function useCleanupDraft(position: LatLng | undefined): Draft<CleanupValues> {
  return useDraft({
    definition: CLEANUP_DRAFT,
    createValues: () => createCleanupValues({ position }),
    restoreValues: (draft) => ({
      ...draft,
      location: restoreLocationValue(draft.location, position),
    }),
    hasInput: hasUserInput,
  });
}
