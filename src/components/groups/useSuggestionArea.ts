import * as z from 'zod';

import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { useMyGroups } from '../../hooks/useMyGroups';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { StoredValueDefinition } from '../../storage/storedValue';

const suggestionAreaSchema = z.object({ id: z.string(), name: z.string() });

type SuggestionArea = z.infer<typeof suggestionAreaSchema>;

/** By campaign id. */
const CHOSEN_AREAS: StoredValueDefinition<Record<string, SuggestionArea>> = {
  key: 'groupSuggestionAreas',
  version: 1,
  schema: z.record(z.string(), suggestionAreaSchema),
};

interface SuggestionAreaState {
  area: SuggestionArea | undefined;
  isLoading: boolean;
  chooseArea: (area: SuggestionArea) => void;
}

/** The area that the user chose, or else the home area of their first group. Needs no position. */
export function useSuggestionArea(): SuggestionAreaState {
  const campaignId = useActiveCampaign().id;
  const { groups, isError } = useMyGroups();
  const [chosenAreas, setChosenAreas] = useStoredValue(CHOSEN_AREAS);
  const area = chosenAreas?.[campaignId] ?? groups?.[0]?.homeArea;

  return {
    area,
    isLoading: !area && !groups && !isError,
    chooseArea: ({ id, name }) => setChosenAreas({ ...chosenAreas, [campaignId]: { id, name } }),
  };
}
