import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { type addTagTypes, generatedApi } from '../api/generated/endpoints';
import { useAppDispatch } from '../store/hooks';

/**
 * Refetches the queries that provide `tags` whenever the screen regains focus. Returns the same
 * action for pull to refresh. `tags` must be a module-level constant.
 */
export function useTagRefresh(tags: readonly (typeof addTagTypes)[number][]): () => Promise<void> {
  const dispatch = useAppDispatch();
  const wasFocusedRef = useRef(false);

  const refreshQueries = useCallback(async () => {
    dispatch(generatedApi.util.invalidateTags([...tags]));
    await Promise.all(dispatch(generatedApi.util.getRunningQueriesThunk()));
  }, [dispatch, tags]);

  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) void refreshQueries();
      wasFocusedRef.current = true;
    }, [refreshQueries]),
  );

  return refreshQueries;
}
