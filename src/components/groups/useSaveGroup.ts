import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import {
  useCreateGroupMutation,
  useUpdateGroupMutation,
  type GroupRead,
} from '../../api/generated/endpoints';
import { zGroupUpdate } from '../../api/generated/zod';
import { useActiveCampaign } from '../../hooks/useActiveCampaign';
import { generateId } from '../../utils/generateId';
import { buildGroupUpdate, type GroupFormValues } from './groupFormValues';

/** Returns a function that edits `groupId`, or creates a group. It rejects with the API's error. */
export function useSaveGroup(
  groupId: string | undefined,
): (values: GroupFormValues) => Promise<GroupRead> {
  const campaignId = useActiveCampaign().id;
  const [newGroupId] = useState(generateId);
  const [createGroup] = useCreateGroupMutation();
  const [updateGroup] = useUpdateGroupMutation();

  return async function saveGroup(values) {
    const groupUpdate = buildGroupUpdate(values);
    if (groupId === undefined) {
      const group = await createGroup({
        groupCreate: { ...groupUpdate, id: newGroupId, campaignId },
      }).unwrap();
      // After a lost response, a retry returns the first attempt's group without any later edits.
      if (shallowEqual(zGroupUpdate.parse(group), groupUpdate)) return group;
    }
    return updateGroup({ groupId: groupId ?? newGroupId, groupUpdate }).unwrap();
  };
}
