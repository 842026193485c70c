import { createAction, isAnyOf } from '@reduxjs/toolkit';

import type { UserRead } from '../api/generated/endpoints';
import type { QueueItem } from '../offline/queueItem';
import type { Recording } from '../recording/recording';

export const sessionStarted = createAction<{
  token: string;
  user: UserRead;
  queueItems: QueueItem[];
  recording: Recording | null;
  storedValues: Record<string, string>;
}>('session/started');

export const signedOut = createAction('session/signedOut');

/** The API answered 401 to the session's token, with the error code `code`. */
export const tokenRejected = createAction<{ code: string }>('session/tokenRejected');

export const isSessionEnd = isAnyOf(signedOut, tokenRejected);
