import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {HostedRoomState} from '../../types/rooms';

const hostedRoomSlice = createSlice({
  name: 'hostedRoom',
  initialState: null as HostedRoomState | null,
  reducers: {
    hostedRoomChanged: (
      _state,
      action: PayloadAction<HostedRoomState | null>,
    ) => action.payload,
  },
});

export const {hostedRoomChanged} = hostedRoomSlice.actions;
export const hostedRoomReducer = hostedRoomSlice.reducer;
