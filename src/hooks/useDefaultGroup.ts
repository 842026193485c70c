import * as z from 'zod';

import type { GroupSummary } from '../api/generated/endpoints';
import type { StoredValueDefinition } from '../storage/storedValue';
import { useActiveCampaign } from './useActiveCampaign';
import { useMyGroups } from './useMyGroups';
import { useStoredValue } from './useStoredValue';

/** By campaign id. Null records that the user chose no group. */
const LAST_GROUP_IDS: StoredValueDefinition<Record<string, string | null>> = {
  key: 'lastGroupIds',
  version: 1,
  schema: z.record(z.string(), z.string().nullable()),
};

interface DefaultGroup {
  defaultGroupId: string | null;
  saveDefaultGroup: (groupId: string | null) => void;
}

function chooseDefaultGroupId(
  lastGroupId: string | null | undefined,
  groups: GroupSummary[] | undefined,
): string | null {
  // The server drops an id that is no longer valid, so it is safe to send without the list.
  if (!groups || lastGroupId === null) return lastGroupId ?? null;
  return (groups.find(({ id }) => id === lastGroupId) ?? groups[0])?.id ?? null;
}

/** The group that a new cleanup counts for: the last used, or else the user's first group. */
export function useDefaultGroup(): DefaultGroup {
  const campaignId = useActiveCampaign().id;
  const { groups } = useMyGroups();
  const [lastGroupIds, setLastGroupIds] = useStoredValue(LAST_GROUP_IDS);

  function saveDefaultGroup(groupId: string | null): void {
    const hadChoice = groupId !== null || Boolean(groups?.length);
    if (hadChoice) setLastGroupIds({ ...lastGroupIds, [campaignId]: groupId });
  }

  return {
    defaultGroupId: chooseDefaultGroupId(lastGroupIds?.[campaignId], groups),
    saveDefaultGroup,
  };
}
