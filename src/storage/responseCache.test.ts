import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStore } from '../../test/environment';
import { buildCampaign } from '../../test/factories/campaigns';
import { buildId } from '../../test/factories/ids';
import { buildUser, USER_ID } from '../../test/factories/users';
import { generatedApi } from '../api/generated/endpoints';
import { signOut, startSession } from '../store/sessionThunks';
import type { AppStore } from '../store/types';
import { readAccountSection } from './accountStorage';
import { restoreResponses } from './responseCache';

const { listCampaigns } = generatedApi.endpoints;

const flushWrites = () => new Promise((resolve) => setImmediate(resolve));

async function loadCampaigns(campaign = buildCampaign()) {
  const { store } = await createTestStore({ campaign });
  await store.dispatch(listCampaigns.initiate()).unwrap();
  await flushWrites();
  return store;
}

function getCachedCampaigns(store: AppStore) {
  return listCampaigns.select()(store.getState()).data?.items;
}

test('a response is in the cache after a restart', async () => {
  await loadCampaigns();

  const { store } = await createTestStore();

  expect(getCachedCampaigns(store)).toMatchObject([{ name: 'Clean NYC' }]);
});

test("the next account does not see the previous one's responses", async () => {
  const store = await loadCampaigns();

  await store.dispatch(signOut());
  await store.dispatch(
    startSession({ token: 'other-token', user: buildUser({ id: buildId(60) }) }),
  );

  expect(getCachedCampaigns(store)).toBeUndefined();
});

test('a response that Android could not read back is not stored', async () => {
  await loadCampaigns(buildCampaign({ description: 'a'.repeat(2_100_000) }));

  expect(Object.keys(await readAccountSection(USER_ID, 'responses'))).toEqual([]);
});

test('a failed read of the responses does not prevent the session', async () => {
  const { store } = await createTestStore();
  jest.mocked(AsyncStorage.multiGet).mockRejectedValueOnce(new Error('Row too big'));

  await expect(store.dispatch(restoreResponses(USER_ID))).resolves.toBeUndefined();
});
