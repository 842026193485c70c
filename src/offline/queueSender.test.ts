import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { createTestStore } from '../../test/environment';
import { CAMPAIGN_ID } from '../../test/factories/campaigns';
import { buildContributionItem, CONTRIBUTION_ID } from '../../test/factories/contributions';
import { buildId } from '../../test/factories/ids';
import { buildUser, USER_ID } from '../../test/factories/users';
import { acceptContributions } from '../../test/fakes/acceptContributions';
import { FakeResponse } from '../../test/fakes/createFakeApi';
import type { ContributionCreate } from '../api/generated/endpoints';
import { signedOut } from '../store/sessionActions';
import { eraseLocalAccount, restoreApp, signOut, startSession } from '../store/sessionThunks';
import { retryRequested, selectPendingPins, selectQueueItems } from './queueSlice';
import { enqueueItem } from './queueThunks';

const ROUTE = 'POST /contributions';
const PHOTO = `${buildId(50)}.jpg`;
const OTHER_SESSION = { token: 'other-token', user: buildUser({ id: buildId(60) }) };

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T16:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function setUpQueue() {
  const environment = await createTestStore();
  const { api, platform, store } = environment;
  acceptContributions(api);
  platform.photos.fileNames.add(PHOTO);
  return {
    ...environment,
    getItems: () => selectQueueItems(store.getState()),
    getSentIds: () => api.getRequests(ROUTE).map(({ body }) => (body as ContributionCreate).id),
    async saveItem(overrides = {}) {
      await store.dispatch(enqueueItem(buildContributionItem(overrides)));
      await flushRequests();
    },
  };
}

const flushRequests = () => jest.advanceTimersByTimeAsync(0);
const waitForFirstRetry = () => jest.advanceTimersByTimeAsync(1000);

test('an item is sent with its photo URL and the time of Save', async () => {
  const { api, platform, saveItem } = await setUpQueue();
  platform.connectivity.setOnline(false);
  await saveItem({ photos: [PHOTO], note: 'By the park' });

  jest.setSystemTime(new Date('2027-01-09T20:00:00Z'));
  platform.connectivity.setOnline(true);
  await flushRequests();

  expect(api.getRequests(ROUTE).map(({ body }) => body)).toEqual([
    {
      id: CONTRIBUTION_ID,
      campaignId: CAMPAIGN_ID,
      kind: 'pin',
      lat: 40.6727,
      lng: -73.9833,
      bags: 3,
      pounds: 0,
      note: 'By the park',
      groupId: null,
      photoUrls: ['/media/photo.jpg'],
      loggedAt: '2027-01-09T16:00:00.000Z',
    },
  ]);
});

test('an acknowledged item and its photo are removed from the device', async () => {
  const { api, platform, saveItem } = await setUpQueue();
  await saveItem({ photos: [PHOTO] });

  const { store } = await createTestStore({ api, platform });

  expect(selectQueueItems(store.getState())).toEqual([]);
  expect([...platform.photos.fileNames]).toEqual([]);
});

test('items are sent in the order of saving although the clock went back', async () => {
  const { platform, saveItem, getSentIds } = await setUpQueue();
  platform.connectivity.setOnline(false);
  await saveItem({ id: buildId(2) });
  jest.setSystemTime(new Date('2027-01-01T00:00:00Z'));
  await saveItem({ id: buildId(1) });

  platform.connectivity.setOnline(true);
  await flushRequests();

  expect(getSentIds()).toEqual([buildId(2), buildId(1)]);
});

test('an item saved offline is sent after a restart', async () => {
  const { api, platform, saveItem, getSentIds } = await setUpQueue();
  platform.connectivity.setOnline(false);
  await saveItem();

  await createTestStore({ api });
  await flushRequests();

  expect(getSentIds()).toEqual([CONTRIBUTION_ID]);
});

test('after a lost response the same id is sent again, without a second upload', async () => {
  const { api, saveItem, getSentIds } = await setUpQueue();
  api.onNetworkError(ROUTE);
  await saveItem({ photos: [PHOTO] });

  acceptContributions(api);
  await waitForFirstRetry();

  expect(getSentIds()).toEqual([CONTRIBUTION_ID, CONTRIBUTION_ID]);
  expect(api.getRequests('POST /media')).toHaveLength(1);
});

test.each([408, 429, 500, 503])('status %i is retried', async (status) => {
  const { api, saveItem, getItems } = await setUpQueue();
  api.onError(ROUTE, status, 'internal_error');
  await saveItem();

  acceptContributions(api);
  await waitForFirstRetry();

  expect(getItems()).toEqual([]);
});

test('a timeout is retried', async () => {
  const { api, saveItem, getItems } = await setUpQueue();
  api.on(ROUTE, () => Promise.reject(new AxiosError('timeout exceeded', 'ETIMEDOUT')));
  await saveItem();

  acceptContributions(api);
  await waitForFirstRetry();

  expect(getItems()).toEqual([]);
});

test('an item that is being retried holds back the next', async () => {
  const { api, saveItem, getSentIds } = await setUpQueue();
  api.onNetworkError(ROUTE);

  await saveItem({ id: buildId(1) });
  await saveItem({ id: buildId(2) });

  expect(getSentIds()).toEqual([buildId(1), buildId(1)]);
});

test('the store of an unmounted app stops retrying', async () => {
  const { api, saveItem, getSentIds, stopWatchingDevice } = await setUpQueue();
  api.onNetworkError(ROUTE);
  await saveItem();

  stopWatchingDevice();
  await waitForFirstRetry();

  expect(getSentIds()).toEqual([CONTRIBUTION_ID]);
});

test('a requested retry does not wait for the backoff', async () => {
  const { api, store, saveItem, getSentIds } = await setUpQueue();
  api.onNetworkError(ROUTE);
  await saveItem();

  store.dispatch(retryRequested());
  await flushRequests();

  expect(getSentIds()).toHaveLength(2);
});

test.each([200, 401, 403])(
  "a captive portal's HTML with status %i keeps the item",
  async (status) => {
    const { api, saveItem, getItems } = await setUpQueue();
    api.on(ROUTE, new FakeResponse(status, '<html>Accept the terms</html>'));

    await saveItem();

    expect(getItems()).toMatchObject([{ refusalCode: null }]);
  },
);

test('a failed upload keeps the item and its photo', async () => {
  const { api, platform, saveItem, getItems } = await setUpQueue();
  api.onNetworkError('POST /media');

  await saveItem({ photos: [PHOTO] });

  expect(getItems()).toMatchObject([{ refusalCode: null }]);
  expect([...platform.photos.fileNames]).toEqual([PHOTO]);
});

test('a refused item keeps its reason', async () => {
  const { api, saveItem, getItems } = await setUpQueue();
  api.onError(ROUTE, 422, 'outside_region');

  await saveItem();

  expect(getItems()).toMatchObject([{ id: CONTRIBUTION_ID, refusalCode: 'outside_region' }]);
});

test('the sender skips a refused item', async () => {
  const { api, saveItem, getItems, getSentIds } = await setUpQueue();
  api.onError(ROUTE, 422, 'outside_region');
  await saveItem({ id: buildId(1) });

  acceptContributions(api);
  await saveItem({ id: buildId(2) });
  await waitForFirstRetry();

  expect(getSentIds()).toEqual([buildId(1), buildId(2)]);
  expect(getItems()).toMatchObject([{ id: buildId(1) }]);
});

test('an item whose photo file is gone is refused instead of retried forever', async () => {
  const { saveItem, getItems } = await setUpQueue();

  await saveItem({ photos: ['deleted.jpg'] });

  expect(getItems()).toMatchObject([{ refusalCode: 'photo_missing' }]);
});

test('a corrected item is sent with its original time', async () => {
  const { api, saveItem } = await setUpQueue();
  api.onError(ROUTE, 422, 'outside_region');
  await saveItem();

  jest.setSystemTime(new Date('2027-01-10T16:00:00Z'));
  await saveItem({ bags: 4 });

  expect(api.getRequests(ROUTE)[1]?.body).toMatchObject({
    bags: 4,
    loggedAt: '2027-01-09T16:00:00.000Z',
  });
});

test('an item that is waiting cannot be changed', async () => {
  const { platform, saveItem } = await setUpQueue();
  platform.connectivity.setOnline(false);
  await saveItem();

  await expect(saveItem({ bags: 4 })).rejects.toThrow('cannot be changed');
});

test('a 401 pauses the queue until its account signs in again', async () => {
  const { api, store, saveItem } = await setUpQueue();
  api.onError(ROUTE, 401, 'unauthorized');
  await saveItem();
  await jest.advanceTimersByTimeAsync(120_000);

  acceptContributions(api);
  await store.dispatch(startSession({ token: 'new-token', user: buildUser() }));
  await flushRequests();

  expect(api.getRequests(ROUTE).map(({ headers }) => headers.Authorization)).toEqual([
    'Bearer session-token',
    'Bearer new-token',
  ]);
});

test('an item is not sent under another account', async () => {
  const { platform, store, saveItem, getSentIds } = await setUpQueue();
  platform.connectivity.setOnline(false);
  await saveItem();

  await store.dispatch(signOut());
  await store.dispatch(startSession(OTHER_SESSION));
  platform.connectivity.setOnline(true);
  await waitForFirstRetry();

  expect(getSentIds()).toEqual([]);
});

test('an item is not sent when the account changes during its upload', async () => {
  const { api, store, saveItem, getSentIds } = await setUpQueue();
  let finishUpload!: (media: object) => void;
  api.on('POST /media', () => new Promise((resolve) => (finishUpload = resolve)));
  await saveItem({ photos: [PHOTO] });

  await store.dispatch(signOut());
  await store.dispatch(startSession(OTHER_SESSION));
  finishUpload({ id: buildId(50), url: '/media/a.jpg', thumbnailUrl: '/media/b.jpg' });
  await waitForFirstRetry();

  expect(getSentIds()).toEqual([]);
});

test('erasing the account leaves no value or photo on the device', async () => {
  const { platform, store, saveItem } = await setUpQueue();
  platform.connectivity.setOnline(false);
  await saveItem({ photos: [PHOTO] });
  store.dispatch(signedOut());

  await store.dispatch(eraseLocalAccount(USER_ID));

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect([...platform.photos.fileNames]).toEqual([]);
});

test("startup deletes abandoned photos and keeps those of a signed-out account's queue", async () => {
  const { platform, store, saveItem } = await setUpQueue();
  platform.connectivity.setOnline(false);
  platform.photos.fileNames.add('abandoned.jpg');
  await saveItem({ photos: [PHOTO] });
  await store.dispatch(signOut());

  await store.dispatch(restoreApp());

  expect([...platform.photos.fileNames]).toEqual([PHOTO]);
});

test('pending pins are those of the active campaign', async () => {
  const { platform, store, saveItem } = await setUpQueue();
  platform.connectivity.setOnline(false);

  await saveItem({ id: buildId(1) });
  await saveItem({ id: buildId(2), campaignId: buildId(70) });

  expect(selectPendingPins(store.getState())).toEqual([
    { id: buildId(1), kind: 'contribution', lat: 40.6727, lng: -73.9833, isRefused: false },
  ]);
});
