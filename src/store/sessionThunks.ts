import { generatedApi, type SignInResult } from '../api/generated/endpoints';
import { removeQueuedDrafts } from '../offline/queuedDrafts';
import { readQueueItems } from '../offline/queueStorage';
import { readRecording } from '../recording/recordingStorage';
import { clearAccountStorage, readAccountSection } from '../storage/accountStorage';
import { restoreResponses } from '../storage/responseCache';
import { loadUser } from '../storage/storedUser';
import { loadValue } from '../storage/storedValue';
import { deleteUnreferencedPhotos } from '../storage/unreferencedPhotos';
import { sessionStarted, signedOut } from './sessionActions';
import { tokenRestored } from './sessionSlice';
import { settingsRestored, STORED_SETTINGS } from './settingsSlice';
import type { AppThunk } from './types';

/** Loads the account's data from the device, then shows the signed-in app. */
export function startSession({ token, user }: SignInResult): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const [queueItems, recording, storedValues] = await Promise.all([
      readQueueItems(user.id),
      readRecording(user.id),
      readAccountSection(user.id, 'values'),
      dispatch(restoreResponses(user.id)),
    ]);
    dispatch(sessionStarted({ token, user, queueItems, recording, storedValues }));
    dispatch(removeQueuedDrafts());
  };
}

/** Restores the settings and the session at startup, without the network. */
export function restoreApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { platform }) => {
    await deleteUnreferencedPhotos(platform.photos).catch((error: unknown) =>
      console.warn('Deleting unreferenced photos failed', error),
    );
    try {
      const settings = await loadValue(STORED_SETTINGS);
      if (settings) dispatch(settingsRestored(settings));

      const token = await platform.tokenStorage.loadToken();
      const user = token ? await loadUser(token) : null;
      if (token && user) {
        await dispatch(startSession({ token, user }));
      } else {
        dispatch(tokenRestored(token));
      }
    } catch (error) {
      console.warn('Restoring the session failed', error);
      dispatch(tokenRestored(null));
    }
  };
}

/** Signs out even when the API is unreachable. The account's queue and drafts stay on the device. */
export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(generatedApi.endpoints.signOut.initiate());
    dispatch(signedOut());
  };
}

/** Removes everything that the device holds for an account whose session has ended. */
export function eraseLocalAccount(userId: string): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { platform }) => {
    await clearAccountStorage(userId);
    await deleteUnreferencedPhotos(platform.photos);
  };
}
