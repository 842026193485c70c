import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { generatedApi, type UserRead } from '../api/generated/endpoints';
import { sessionStarted, signedOut, tokenRejected } from './sessionActions';

/**
 * - `restoring`: device storage is being read.
 * - `loadingUser`: a token is stored, but its user must come from the API.
 * - `accountDeleted`: signed out by a 401 with the code `account_deleted`.
 * - `expired`: signed out by any other 401.
 */
type SessionStatus =
  'restoring' | 'loadingUser' | 'signedIn' | 'signedOut' | 'accountDeleted' | 'expired';

interface SessionState {
  status: SessionStatus;
  token: string | null;
  user: UserRead | null;
}

const initialState: SessionState = { status: 'restoring', token: null, user: null };

const { getMe, updateMe, updateAvatar, deleteAvatar, joinCampaign } = generatedApi.endpoints;

const isUserResponse = isAnyOf(
  getMe.matchFulfilled,
  updateMe.matchFulfilled,
  updateAvatar.matchFulfilled,
  deleteAvatar.matchFulfilled,
  joinCampaign.matchFulfilled,
);

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    tokenRestored(_state, { payload: token }: PayloadAction<string | null>): SessionState {
      return { status: token ? 'loadingUser' : 'signedOut', token, user: null };
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload: { token, user } }) => ({
        status: 'signedIn',
        token,
        user,
      }))
      .addCase(signedOut, () => ({ ...initialState, status: 'signedOut' }))
      .addCase(tokenRejected, (_state, { payload: { code } }) => ({
        ...initialState,
        status: code === 'account_deleted' ? 'accountDeleted' : 'expired',
      }))
      .addMatcher(isUserResponse, (state, { payload: user }) => {
        // Assigning field by field keeps the reference when nothing has changed.
        if (state.user?.id === user.id) Object.assign(state.user, user);
      });
  },
  selectors: {
    selectSessionStatus: (state): SessionStatus => state.status,
    selectToken: (state): string | null => state.token,
    selectUser: (state): UserRead | null => state.user,
  },
});

export const { tokenRestored } = sessionSlice.actions;
export const { selectSessionStatus, selectToken, selectUser } = sessionSlice.selectors;
