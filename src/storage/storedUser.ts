/** The token is in the keychain. The user is in device storage, so that the app starts offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import type { UserRead } from '../api/generated/endpoints';
import { zUserRead } from '../api/generated/zod';
import { loadValue, saveValue, type StoredValueDefinition } from './storedValue';

const STORED_USER: StoredValueDefinition<{ tokenSuffix: string; user: UserRead }> = {
  key: 'user',
  version: 1,
  schema: z.object({ tokenSuffix: z.string(), user: zUserRead }),
};

/** Ties the stored user to a token, because the two cannot be written atomically. */
function getTokenSuffix(token: string): string {
  return token.slice(-8);
}

export function saveUser(token: string, user: UserRead): Promise<void> {
  return saveValue(STORED_USER, { tokenSuffix: getTokenSuffix(token), user });
}

export async function loadUser(token: string): Promise<UserRead | null> {
  const stored = await loadValue(STORED_USER);
  return stored?.tokenSuffix === getTokenSuffix(token) ? stored.user : null;
}

export function clearUser(): Promise<void> {
  return AsyncStorage.removeItem(STORED_USER.key);
}
