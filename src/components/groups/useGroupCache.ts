import { generatedApi, type GroupRead } from '../../api/generated/endpoints';
import { useAppDispatch } from '../../store/hooks';

/** Returns a function that shows a mutation's result on the group page before its refetch ends. */
export function useGroupCache(): (group: GroupRead) => void {
  const dispatch = useAppDispatch();

  return function cacheGroup(group) {
    dispatch(generatedApi.util.updateQueryData('getGroup', { groupId: group.id }, () => group));
  };
}
