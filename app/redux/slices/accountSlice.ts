import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AccountProblem, StaffAccount} from '../../types/account';

interface AccountState {
  /** False until the stored account has been read at launch. */
  isRestored: boolean;
  /** Null when signed out, and for an anonymous guest. */
  staff: StaffAccount | null;
  /** Why sign-in failed, why the account was signed out, or what is wrong with its institution record. */
  problem: AccountProblem | null;
}

const initialState: AccountState = {
  isRestored: false,
  staff: null,
  problem: null,
};

const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    staffAccountLoaded(_state, action: PayloadAction<StaffAccount>) {
      return {isRestored: true, staff: action.payload, problem: null};
    },
    signedOut(_state, action: PayloadAction<AccountProblem | null>) {
      return {isRestored: true, staff: null, problem: action.payload};
    },
    accountProblemChanged(state, action: PayloadAction<AccountProblem | null>) {
      state.problem = action.payload;
    },
  },
});

/** Dispatched when the backend refuses the caller. The store responds with `verifyAccount`. */
export const accountCheckRequested = createAction('account/checkRequested');

export const {staffAccountLoaded, signedOut, accountProblemChanged} =
  accountSlice.actions;
export const accountReducer = accountSlice.reducer;
