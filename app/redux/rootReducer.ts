import {combineReducers} from '@reduxjs/toolkit';
import {accountReducer} from './slices/accountSlice';
import {deviceReducer} from './slices/deviceSlice';
import {historyReducer} from './slices/historySlice';
import {sessionReducer} from './slices/sessionSlice';
import {settingsReducer} from './slices/settingsSlice';

export const rootReducer = combineReducers({
  account: accountReducer,
  device: deviceReducer,
  history: historyReducer,
  session: sessionReducer,
  settings: settingsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
