import { AxiosError } from 'axios';

import { createTestStore } from '../../test/environment';
import { buildUser } from '../../test/factories/users';
import { FakeResponse } from '../../test/fakes/createFakeApi';
import { selectSessionStatus, selectUser } from '../store/sessionSlice';
import { startSession } from '../store/sessionThunks';
import type { AppStore } from '../store/types';
import { getErrorMessage } from './errorMessages';
import { generatedApi } from './generated/endpoints';

const fetchMe = (store: AppStore) => store.dispatch(generatedApi.endpoints.getMe.initiate());

test('a request carries the bearer token', async () => {
  const { api, store } = await createTestStore();

  await fetchMe(store);

  expect(api.getRequests('GET /me')[0]?.headers.Authorization).toBe('Bearer session-token');
});

test("the response of GET /me updates the session's user", async () => {
  const { api, store } = await createTestStore();
  api.on('GET /me', buildUser({ points: 30 }));

  await fetchMe(store);

  expect(selectUser(store.getState())?.points).toBe(30);
});

test('a response that does not match its schema is an error', async () => {
  const { api, store } = await createTestStore();
  api.on('GET /me', { ...buildUser(), points: 'many' });

  expect((await fetchMe(store)).error).toMatchObject({ code: 'invalid_response' });
});

test('a timeout has its own code', async () => {
  const { api, store } = await createTestStore();
  api.on('GET /me', () => Promise.reject(new AxiosError('timeout', AxiosError.ETIMEDOUT)));

  expect((await fetchMe(store)).error).toMatchObject({ code: 'timeout' });
});

test("an unknown error code gets the general wording, not the server's message", async () => {
  const { api, store } = await createTestStore();
  api.onError('GET /me', 409, 'added_in_a_later_release');

  const { error } = await fetchMe(store);

  expect(getErrorMessage(error)).toBe('Something went wrong. Please try again.');
});

test("a late 401 for an earlier session's token does not end the current session", async () => {
  const { api, store } = await createTestStore();
  api.on('GET /me', async () => {
    await store.dispatch(startSession({ token: 'new-token', user: buildUser() }));
    return new FakeResponse(401, { code: 'unauthorized', message: 'Revoked' });
  });

  await fetchMe(store);

  expect(selectSessionStatus(store.getState())).toBe('signedIn');
});
