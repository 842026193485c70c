import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { type addTagTypes, generatedApi } from '../api/generated/endpoints';
import { selectIsOnline } from '../store/deviceSlice';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/types';

type Tags = readonly (typeof addTagTypes)[number][];

function refetchTags(tags: Tags): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Invalidation also evicts the responses of closed screens, which cannot be replaced offline.
    if (!selectIsOnline(getState())) return;
    dispatch(generatedApi.util.invalidateTags([...tags]));
    await Promise.all(dispatch(generatedApi.util.getRunningQueriesThunk()));
  };
}

/**
 * Refetches the queries that provide `tags` whenever the screen regains focus. Returns the same
 * action for pull to refresh. `tags` must be a module-level constant.
 */
export function useTagRefresh(tags: Tags): () => Promise<void> {
  const dispatch = useAppDispatch();
  const wasFocusedRef = useRef(false);

  const refreshQueries = useCallback(() => dispatch(refetchTags(tags)), [dispatch, tags]);

  useFocusEffect(
    useCallback(() => {
      if (wasFocusedRef.current) void refreshQueries();
      wasFocusedRef.current = true;
    }, [refreshQueries]),
  );

  return refreshQueries;
}
