import AsyncStorage from '@react-native-async-storage/async-storage';

import { baseApi } from '../api/baseApi';
import { clearAccountSection, getAccountKey } from '../storage/accountStorage';
import { clearUser, saveUser } from '../storage/storedUser';
import { saveValue } from '../storage/storedValue';
import { isSessionEnd, sessionStarted } from './sessionActions';
import { selectUser } from './sessionSlice';
import { STORED_SETTINGS } from './settingsSlice';
import { storedValueChanged } from './storedValuesSlice';
import type { StartAppListening } from './types';

/** Writes the settings, the session and the account's stored values to the device as they change. */
export function persistState(startListening: StartAppListening): void {
  startListening({
    predicate: (_action, state, previousState) => state.settings !== previousState.settings,
    effect: (_action, { getState }) => saveValue(STORED_SETTINGS, getState().settings),
  });

  startListening({
    actionCreator: sessionStarted,
    effect: ({ payload }, { extra }) => extra.platform.tokenStorage.saveToken(payload.token),
  });

  startListening({
    predicate: (_action, state, previousState) => selectUser(state) !== selectUser(previousState),
    async effect(_action, { getState }) {
      const { token, user } = getState().session;
      if (token && user) await saveUser(token, user);
    },
  });

  startListening({
    actionCreator: storedValueChanged,
    async effect({ payload: { key, text } }, { getState }) {
      const user = selectUser(getState());
      if (!user) return;
      const storageKey = getAccountKey(user.id, 'values', key);
      await (text === null
        ? AsyncStorage.removeItem(storageKey)
        : AsyncStorage.setItem(storageKey, text));
    },
  });

  startListening({
    matcher: isSessionEnd,
    async effect(_action, { dispatch, extra, getOriginalState }) {
      const user = selectUser(getOriginalState());
      dispatch(baseApi.util.resetApiState());
      await Promise.all([
        extra.platform.tokenStorage.clearToken(),
        extra.platform.sharing.deleteSharedFiles(),
        clearUser(),
        user && clearAccountSection(user.id, 'responses'),
      ]);
    },
  });
}
