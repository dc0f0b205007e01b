import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {DeepLink} from '../../types/deepLink';
import {staffAccountLoaded} from './accountSlice';

export interface PendingLink {
  link: DeepLink;
  /** `launch`: it selects the first screens. `received`: it awaits navigation. `deferred`: it awaits sign-in. */
  status: 'launch' | 'received' | 'deferred';
}

const deepLinkSlice = createSlice({
  name: 'deepLink',
  initialState: null as PendingLink | null,
  reducers: {
    pendingLinkChanged: (_state, action: PayloadAction<PendingLink | null>) =>
      action.payload,
  },
  extraReducers(builder) {
    builder.addCase(staffAccountLoaded, state => {
      if (state?.status === 'deferred') {
        state.status = 'received';
      }
    });
  },
});

export const {pendingLinkChanged} = deepLinkSlice.actions;
export const deepLinkReducer = deepLinkSlice.reducer;
