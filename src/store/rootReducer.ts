import { combineSlices } from '@reduxjs/toolkit';

import { generatedApi } from '../api/generated/endpoints';
import { queueSlice } from '../offline/queueSlice';
import { recordingSlice } from '../recording/recordingSlice';
import { deviceSlice } from './deviceSlice';
import { photoImportSlice } from './photoImportSlice';
import { sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';
import { storedValuesSlice } from './storedValuesSlice';

export const rootReducer = combineSlices(
  generatedApi,
  deviceSlice,
  photoImportSlice,
  queueSlice,
  recordingSlice,
  sessionSlice,
  settingsSlice,
  storedValuesSlice,
);
