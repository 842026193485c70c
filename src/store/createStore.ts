import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { applyCacheTags } from '../api/cacheTags';
import { generatedApi } from '../api/generated/endpoints';
import { startQueueSender } from '../offline/queueSender';
import type { Platform } from '../platform/types';
import { persistRecording } from '../recording/persistRecording';
import { persistOpenRedemptions } from '../storage/openRedemptions';
import { persistResponses } from '../storage/responseCache';
import { watchAccountDeletion } from './accountDeletion';
import { persistState } from './persistState';
import { rootReducer } from './rootReducer';
import type { AppDispatch, AppStore, RootState, ThunkExtra } from './types';

export function createStore(platform: Platform): AppStore {
  const extra: ThunkExtra = { platform };
  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra });
  applyCacheTags();
  persistState(listeners.startListening);
  persistResponses(listeners.startListening);
  persistRecording(listeners.startListening);
  persistOpenRedemptions(listeners.startListening);
  startQueueSender(listeners.startListening);
  watchAccountDeletion(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both checks traverse the whole state on each action, including routes of 20,000 points.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(generatedApi.middleware),
    // The default waits for an animation frame, and none comes while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
