import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  isOnline: boolean;
  isAppActive: boolean;
}

const initialState: DeviceState = { isOnline: true, isAppActive: true };

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    appActivityChanged(state, action: PayloadAction<boolean>) {
      state.isAppActive = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state): boolean => state.isOnline,
    selectIsAppActive: (state): boolean => state.isAppActive,
  },
});

export const { connectivityChanged, appActivityChanged } = deviceSlice.actions;
export const { selectIsOnline, selectIsAppActive } = deviceSlice.selectors;
