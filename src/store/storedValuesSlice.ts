import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { isSessionEnd, sessionStarted } from './sessionActions';

/** The signed-in account's serialized values by key, mirrored for synchronous reads. */
type StoredValuesState = Record<string, string | null>;

const initialState: StoredValuesState = {};

export const storedValuesSlice = createSlice({
  name: 'storedValues',
  initialState,
  reducers: {
    storedValueChanged(state, action: PayloadAction<{ key: string; text: string | null }>) {
      state[action.payload.key] = action.payload.text;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, action) => action.payload.storedValues)
      .addMatcher(isSessionEnd, () => initialState);
  },
  selectors: {
    selectStoredText: (state, key: string): string | null => state[key] ?? null,
  },
});

export const { storedValueChanged } = storedValuesSlice.actions;
export const { selectStoredText } = storedValuesSlice.selectors;
