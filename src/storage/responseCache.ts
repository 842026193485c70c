/** Keeps the latest responses of selected queries on the device, for a start without a connection. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as z from 'zod';

import { generatedApi } from '../api/generated/endpoints';
import { getQueryEndpoint, type QueryName } from '../api/queryEndpoints';
import { getResponseSchema } from '../api/responseSchemas';
import { selectUser } from '../store/sessionSlice';
import type { AppThunk, RootState, StartAppListening } from '../store/types';
import { getAccountKey, readAccountSection } from './accountStorage';
import { deserializeValue, serializeValue } from './storedValue';

const PERSISTED_ENDPOINTS: QueryName[] = [
  // Accounts and campaigns
  'getServerConfig',
  'getCampaign',
  'listCampaigns',
  // Map
  'listFeed',
  // Events
  'listEvents',
  'getEvent',
  'listMyEvents',
  'getCurrentCheckIn',
  // Stats and leaderboards
  'getStats',
  'listRankedAreas',
  'getLeaderboard',
  'getMyRank',
  'listMilestoneLadders',

  // Groups and notifications
  'listMyGroups',
  'getGroup',
  'listNotifications',
  'getNotificationPreferences',
  // Contributions
  'getContribution',
  'listMyContributions',
  'getDailyPoints',
  // Reports
  'getReport',
  'listMyClaims',
  'listMyReports',
  // Rewards
  'listOffers',
  'getRewardsAccount',
  'listPointsEntries',
];

const MAX_ENTRIES_PER_ENDPOINT = 4;
/** Android writes a value of more than 2 MB, but then fails every read that includes it. */
const MAX_TEXT_LENGTH = 1_500_000;

/** A restored response must stay in memory until its screen is first opened. */
const UNUSED_LIFETIME_SECONDS = 12 * 60 * 60;

const ENTRIES_FORMAT = {
  version: 1,
  schema: z.array(z.object({ args: z.unknown().optional(), data: z.unknown() })),
};

type UpsertEntries = Parameters<typeof generatedApi.util.upsertQueryEntries>[0];

function isFirstPage(args: unknown): boolean {
  return !z.object({ cursor: z.string() }).safeParse(args).success;
}

function serializeLatestEntries(state: RootState, endpointName: QueryName): string {
  const entries = generatedApi.util
    .selectCachedArgsForQuery(state, endpointName)
    .filter(isFirstPage)
    .map((args) => getQueryEndpoint(endpointName).select(args)(state))
    .filter(({ data }) => data !== undefined)
    .sort((first, second) => (second.fulfilledTimeStamp ?? 0) - (first.fulfilledTimeStamp ?? 0))
    .slice(0, MAX_ENTRIES_PER_ENDPOINT)
    .map(({ originalArgs, data }) => ({ args: originalArgs, data }));
  return serializeValue(ENTRIES_FORMAT, entries);
}

export function persistResponses(startListening: StartAppListening): void {
  for (const endpointName of PERSISTED_ENDPOINTS) {
    generatedApi.enhanceEndpoints({
      endpoints: { [endpointName]: { keepUnusedDataFor: UNUSED_LIFETIME_SECONDS } },
    });
    startListening({
      matcher: getQueryEndpoint(endpointName).matchFulfilled,
      async effect(_action, { getState }) {
        const userId = selectUser(getState())?.id;
        if (!userId) return;
        const key = getAccountKey(userId, 'responses', endpointName);
        const storedText = await AsyncStorage.getItem(key);
        if (selectUser(getState())?.id !== userId) return;
        // Polling mostly returns the same data, which needs no write.
        const text = serializeLatestEntries(getState(), endpointName);
        if (text.length > MAX_TEXT_LENGTH) await AsyncStorage.removeItem(key);
        else if (text !== storedText) await AsyncStorage.setItem(key, text);
      },
    });
  }
}

/** Skips a response that cannot be read, or that no longer matches its endpoint's schema. */
export function restoreResponses(userId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const texts = await readAccountSection(userId, 'responses').catch(
      (): Record<string, string> => ({}),
    );
    const entries = PERSISTED_ENDPOINTS.flatMap((endpointName) =>
      (deserializeValue(ENTRIES_FORMAT, texts[endpointName]) ?? []).flatMap(({ args, data }) => {
        const result = getResponseSchema(endpointName)?.safeParse(data);
        return result?.success ? [{ endpointName, arg: args, value: result.data }] : [];
      }),
    );
    dispatch(generatedApi.util.upsertQueryEntries(entries as UpsertEntries));
  };
}
