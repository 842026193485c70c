import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword } from 'react-native-keychain';

import { nativeTokenStorage } from './tokenStorage';

jest.mock('react-native-keychain', () => {
  let credentials: { password: string } | false = false;
  return {
    ACCESSIBLE: {},
    getGenericPassword: jest.fn(async () => credentials),
    setGenericPassword: async (_username: string, password: string) => (credentials = { password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

beforeEach(() => nativeTokenStorage.saveToken('token-1'));

test('loads a saved token', async () => {
  expect(await nativeTokenStorage.loadToken()).toBe('token-1');
});

test('loads null after the token is cleared', async () => {
  await nativeTokenStorage.clearToken();

  expect(await nativeTokenStorage.loadToken()).toBeNull();
});

test('erases a token that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await nativeTokenStorage.loadToken()).toBeNull();
  expect(await getGenericPassword()).toBe(false);
});

test('loads null when the entry cannot be decrypted', async () => {
  jest.mocked(getGenericPassword).mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await nativeTokenStorage.loadToken()).toBeNull();
});
