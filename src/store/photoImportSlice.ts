import { createSlice } from '@reduxjs/toolkit';

/** Counts the imports whose photos are being resized, and so are not in their form yet. */
export const photoImportSlice = createSlice({
  name: 'photoImport',
  initialState: { activeCount: 0 },
  reducers: {
    photoImportStarted(state) {
      state.activeCount += 1;
    },
    photoImportEnded(state) {
      state.activeCount -= 1;
    },
  },
  selectors: {
    selectIsImportingPhoto: (state): boolean => state.activeCount > 0,
  },
});

export const { photoImportStarted, photoImportEnded } = photoImportSlice.actions;
export const { selectIsImportingPhoto } = photoImportSlice.selectors;
