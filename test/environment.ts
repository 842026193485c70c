import { act } from '@testing-library/react-native';
import axios from 'axios';

import type { CampaignRead, UserRead } from '../src/api/generated/endpoints';
import { liveMessages, type LiveMessage } from '../src/live/liveMessages';
import { createStore } from '../src/store/createStore';
import { startSession } from '../src/store/sessionThunks';
import { watchDevice } from '../src/store/watchDevice';
import { buildCampaign } from './factories/campaigns';
import { buildPage } from './factories/pages';
import { buildUser } from './factories/users';
import { createFakeApi, type FakeApi } from './fakes/createFakeApi';
import { createFakePlatform, type FakePlatform } from './fakes/createFakePlatform';

export const SESSION_TOKEN = 'session-token';

export interface EnvironmentOptions {
  api?: FakeApi;
  platform?: FakePlatform;
  /** Null starts signed out. */
  user?: UserRead | null;
  campaign?: CampaignRead;
}

/** Connects axios to the fake API, which answers the account and campaign routes by default. */
export function createEnvironment({
  api = createFakeApi(),
  platform = createFakePlatform(),
  campaign = buildCampaign(),
  user = buildUser({ activeCampaignId: campaign.id }),
}: EnvironmentOptions = {}) {
  axios.defaults.adapter = api.adapter;
  api.onDefault('GET /config', () => ({
    smsEnabled: true,
    contactEmail: 'hello@stoopsweep.test',
    publicUrl: platform.apiUrl,
  }));
  api.onDefault('GET /me', () => user ?? buildUser());
  api.onDefault('GET /campaigns', () => buildPage([campaign]));
  api.onDefault('GET /campaigns/:id', () => campaign);
  api.onDefault('GET /me/groups', () => buildPage([]));
  api.onDefault('GET /notifications/unread', () => ({ count: 0, latest: [] }));
  api.onDefault('POST /auth/sign-out', () => null);

  function emitLiveMessage(message: Pick<LiveMessage, 'kind'> & Partial<LiveMessage>): void {
    act(() => liveMessages.emitValue({ id: null, lat: null, lng: null, ...message }));
  }

  return { api, platform, campaign, user, emitLiveMessage };
}

/** Creates a signed-in store. A second call in the same test acts as a restart of the app. */
export async function createTestStore(options?: EnvironmentOptions) {
  const environment = createEnvironment(options);
  const { platform, user } = environment;
  const store = createStore(platform);
  const stopWatchingDevice = watchDevice(store, platform);
  if (user) await store.dispatch(startSession({ token: SESSION_TOKEN, user }));
  return { ...environment, store, stopWatchingDevice };
}
