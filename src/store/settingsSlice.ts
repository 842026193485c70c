import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as z from 'zod';

import type { StoredValueDefinition } from '../storage/storedValue';

const settingsSchema = z.object({
  appearance: z.enum(['system', 'light', 'dark']),
});

/** Settings of the device. They apply to every account and survive sign-out. */
type Settings = z.infer<typeof settingsSchema>;

export const STORED_SETTINGS: StoredValueDefinition<Settings> = {
  key: 'settings',
  version: 1,
  schema: settingsSchema,
};

const initialState: Settings = { appearance: 'system' };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsRestored: (_state, action: PayloadAction<Settings>) => action.payload,
    setAppearance(state, action: PayloadAction<Settings['appearance']>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectAppearance: (state): Settings['appearance'] => state.appearance,
  },
});

export const { settingsRestored, setAppearance } = settingsSlice.actions;
export const { selectAppearance } = settingsSlice.selectors;
