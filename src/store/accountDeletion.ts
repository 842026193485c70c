import { generatedApi } from '../api/generated/endpoints';
import { tokenRejected } from './sessionActions';
import { selectUser } from './sessionSlice';
import { eraseLocalAccount } from './sessionThunks';
import { selectStoredText, storedValueChanged } from './storedValuesSlice';
import type { AppThunk, RootState, StartAppListening } from './types';

/** The key of a stored value that exists while a deletion request may have reached the server. */
const MARKER_KEY = 'deletionRequested';
const REQUEST_CACHE_KEY = 'deleteAccount';

/** `unconfirmed`: a 401 ended the session before the server confirmed the deletion. */
export type DeletionOutcome = 'deleted' | 'unconfirmed';

const { deleteMe, getMe } = generatedApi.endpoints;

function hasDeletionMarker(state: RootState): boolean {
  return selectStoredText(state, MARKER_KEY) !== null;
}

/** Deletes the account on the server and on the device. Rejects while the session continues. */
export function deleteAccount(): AppThunk<Promise<DeletionOutcome>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user) throw new Error('deleteAccount requires a signed-in session');

    dispatch(storedValueChanged({ key: MARKER_KEY, text: 'true' }));
    try {
      await dispatch(deleteMe.initiate(undefined, { fixedCacheKey: REQUEST_CACHE_KEY })).unwrap();
    } catch (error) {
      if (selectUser(getState())) throw error;
      return 'unconfirmed';
    }
    await dispatch(eraseLocalAccount(user.id));
    return 'deleted';
  };
}

/**
 * Settles a deletion whose response was lost. A 401 normally keeps the account's queue on the
 * device; after a deletion request it erases it, unless `GET /me` has since found the account.
 */
export function watchUnconfirmedDeletion(startListening: StartAppListening): void {
  startListening({
    actionCreator: tokenRejected,
    async effect(_action, { dispatch, getOriginalState }) {
      const state = getOriginalState();
      const user = selectUser(state);
      if (user && hasDeletionMarker(state)) await dispatch(eraseLocalAccount(user.id));
    },
  });

  startListening({
    matcher: getMe.matchFulfilled,
    effect(_action, { dispatch, getState }) {
      const state = getState();
      if (hasDeletionMarker(state) && !deleteMe.select(REQUEST_CACHE_KEY)(state).isLoading) {
        dispatch(storedValueChanged({ key: MARKER_KEY, text: null }));
      }
    },
  });
}
