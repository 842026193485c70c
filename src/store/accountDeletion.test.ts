import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { createTestStore } from '../../test/environment';
import { buildContributionItem } from '../../test/factories/contributions';
import { buildId } from '../../test/factories/ids';
import { USER_ID } from '../../test/factories/users';
import { generatedApi } from '../api/generated/endpoints';
import { readQueueItems, writeQueueItem } from '../offline/queueStorage';
import { deleteAccount } from './accountDeletion';
import { selectSessionStatus } from './sessionSlice';

function writeRefusedItem(userId: string, photo: string) {
  return writeQueueItem(
    userId,
    buildContributionItem({ photos: [photo], refusalCode: 'outside_region' }),
  );
}

/** Signs in on a device that holds a queue item, its photo and a cached response. */
async function createDevice() {
  await writeRefusedItem(USER_ID, 'own.jpg');
  const { api, platform, store } = await createTestStore();
  platform.photos.fileNames.add('own.jpg');
  await store.dispatch(generatedApi.endpoints.listCampaigns.initiate());

  async function rejectToken(code: 'account_deleted' | 'unauthorized') {
    api.onError('GET /me', 401, code);
    await store.dispatch(generatedApi.endpoints.getMe.initiate());
  }

  return { api, platform, store, rejectToken };
}

test('deletion leaves no key, photo or token on the device', async () => {
  const { api, platform, store } = await createDevice();
  api.on('DELETE /me');

  await store.dispatch(deleteAccount());

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...platform.photos.fileNames]).toEqual([]);
  expect(await platform.tokenStorage.loadToken()).toBeNull();
});

test('deletion removes the files that were shared', async () => {
  const { api, platform, store } = await createDevice();
  api.on('DELETE /me');

  await store.dispatch(deleteAccount());

  expect(platform.sharing.deleteSharedFiles).toHaveBeenCalled();
});

test("deletion keeps another account's queue and photo", async () => {
  const { api, platform, store } = await createDevice();
  api.on('DELETE /me');
  await writeRefusedItem(buildId(1), 'other.jpg');
  platform.photos.fileNames.add('other.jpg');

  await store.dispatch(deleteAccount());

  expect(await readQueueItems(buildId(1))).toHaveLength(1);
  expect([...platform.photos.fileNames]).toEqual(['other.jpg']);
});

test('a deletion on another device leaves no key, photo or token on this one', async () => {
  const { platform, rejectToken } = await createDevice();

  await rejectToken('account_deleted');

  await waitFor(() => expect([...platform.photos.fileNames]).toEqual([]));
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await platform.tokenStorage.loadToken()).toBeNull();
});

test('repeating a deletion whose response was lost confirms it', async () => {
  const { api, store } = await createDevice();
  api.onError('DELETE /me', 401, 'account_deleted');

  expect(await store.dispatch(deleteAccount())).toBe('deleted');
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('an expired session keeps the queue, also after a failed deletion request', async () => {
  const { api, store, rejectToken } = await createDevice();
  api.onNetworkError('DELETE /me');
  await expect(store.dispatch(deleteAccount())).rejects.toMatchObject({ code: 'network_error' });

  await rejectToken('unauthorized');

  expect(selectSessionStatus(store.getState())).toBe('expired');
  expect(await readQueueItems(USER_ID)).toHaveLength(1);
});
