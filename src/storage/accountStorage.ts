/** Device storage partitioned by account. Keys are `account/<userId>/<section>/<name>`. */
import AsyncStorage from '@react-native-async-storage/async-storage';

const ROOT_PREFIX = 'account/';

type AccountSection = 'queue' | 'recording' | 'responses' | 'values';

export function getAccountKey(userId: string, section: AccountSection, name: string): string {
  return `${ROOT_PREFIX}${userId}/${section}/${name}`;
}

async function listKeys(prefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(prefix));
}

async function readEntries(prefix: string): Promise<Record<string, string>> {
  const entries = await AsyncStorage.multiGet(await listKeys(prefix));
  return Object.fromEntries(entries.map(([key, text]) => [key.slice(prefix.length), text ?? '']));
}

/** Returns the serialized values of a section by name. */
export function readAccountSection(
  userId: string,
  section: AccountSection,
): Promise<Record<string, string>> {
  return readEntries(getAccountKey(userId, section, ''));
}

export async function readAllAccountValues(): Promise<string[]> {
  return Object.values(await readEntries(ROOT_PREFIX));
}

export async function clearAccountSection(userId: string, section: AccountSection): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(getAccountKey(userId, section, '')));
}

export async function clearAccountStorage(userId: string): Promise<void> {
  await AsyncStorage.multiRemove(await listKeys(`${ROOT_PREFIX}${userId}/`));
}
