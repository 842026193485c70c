import { generatedApi } from '../api/generated/endpoints';
import { signedOut, tokenRejected } from './sessionActions';
import { selectSessionStatus, selectUser } from './sessionSlice';
import { eraseLocalAccount } from './sessionThunks';
import type { AppThunk, StartAppListening } from './types';

/** `unconfirmed`: a 401 ended the session before the server confirmed the deletion. */
export type DeletionOutcome = 'deleted' | 'unconfirmed';

/** Deletes the account on the server and on the device. Rejects while the session continues. */
export function deleteAccount(): AppThunk<Promise<DeletionOutcome>> {
  return async (dispatch, getState) => {
    const user = selectUser(getState());
    if (!user) throw new Error('deleteAccount requires a signed-in session');

    try {
      await dispatch(generatedApi.endpoints.deleteMe.initiate()).unwrap();
    } catch (error) {
      if (selectUser(getState())) throw error;
      // The end of the session aborts the request, so `error` lacks the API's code.
      return selectSessionStatus(getState()) === 'accountDeleted' ? 'deleted' : 'unconfirmed';
    }
    dispatch(signedOut());
    await dispatch(eraseLocalAccount(user.id));
    return 'deleted';
  };
}

/**
 * Erases an account that was deleted elsewhere, or by a request whose response was lost. A 401 with
 * any code but `account_deleted` keeps the account's queue on the device.
 */
export function watchAccountDeletion(startListening: StartAppListening): void {
  startListening({
    actionCreator: tokenRejected,
    async effect(_action, { dispatch, getState, getOriginalState }) {
      const user = selectUser(getOriginalState());
      if (user && selectSessionStatus(getState()) === 'accountDeleted') {
        await dispatch(eraseLocalAccount(user.id));
      }
    },
  });
}
