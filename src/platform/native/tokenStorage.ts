import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { TokenStorageAdapter } from '../types';

const KEYCHAIN_SERVICE = 'org.stoopsweep.app.session';
/** The iOS keychain survives a reinstall and AsyncStorage does not, so this key detects one. */
const INSTALLATION_MARKER_KEY = 'keychainInitialized';

async function clearToken(): Promise<void> {
  await resetGenericPassword({ service: KEYCHAIN_SERVICE });
}

export const nativeTokenStorage: TokenStorageAdapter = {
  async loadToken() {
    if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
      await clearToken();
      return null;
    }
    // Decryption fails once Android has invalidated the Keystore key. Signing in replaces the entry.
    const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE }).catch(() => null);
    return credentials ? credentials.password : null;
  },

  async saveToken(token) {
    await setGenericPassword('session', token, {
      service: KEYCHAIN_SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  clearToken,
};
