/** Each item has its own key, because Android limits a value to about 2 MB. */
import AsyncStorage from '@react-native-async-storage/async-storage';

import { getAccountKey, readAccountSection } from '../storage/accountStorage';
import { deserializeValue, serializeValue } from '../storage/storedValue';
import { QUEUE_ITEM_FORMAT, type QueueItem } from './queueItem';

/** An item that this release cannot parse is skipped, and stays in storage. */
export async function readQueueItems(userId: string): Promise<QueueItem[]> {
  const texts = Object.values(await readAccountSection(userId, 'queue'));
  return texts.flatMap((text) => deserializeValue(QUEUE_ITEM_FORMAT, text) ?? []);
}

export function writeQueueItem(userId: string, item: QueueItem): Promise<void> {
  const key = getAccountKey(userId, 'queue', item.id);
  return AsyncStorage.setItem(key, serializeValue(QUEUE_ITEM_FORMAT, item));
}

export function deleteQueueItem(userId: string, itemId: string): Promise<void> {
  return AsyncStorage.removeItem(getAccountKey(userId, 'queue', itemId));
}
