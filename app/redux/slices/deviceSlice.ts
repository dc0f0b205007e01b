import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DisplayLanguage} from '../../types/settings';

interface DeviceState {
  isScreenReaderEnabled: boolean;
  systemDisplayLanguage: DisplayLanguage;
}

const initialState: DeviceState = {
  isScreenReaderEnabled: false,
  systemDisplayLanguage: 'en',
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    deviceStateChanged(state, action: PayloadAction<Partial<DeviceState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const {deviceStateChanged} = deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
