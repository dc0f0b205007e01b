import {combineReducers} from '@reduxjs/toolkit';
import {accountReducer} from './slices/accountSlice';
import {deepLinkReducer} from './slices/deepLinkSlice';
import {deviceReducer} from './slices/deviceSlice';
import {historyReducer} from './slices/historySlice';
import {hostedRoomReducer} from './slices/hostedRoomSlice';
import {revisionReducer} from './slices/revisionSlice';
import {sessionReducer} from './slices/sessionSlice';
import {settingsReducer} from './slices/settingsSlice';

export const rootReducer = combineReducers({
  account: accountReducer,
  deepLink: deepLinkReducer,
  device: deviceReducer,
  history: historyReducer,
  hostedRoom: hostedRoomReducer,
  revision: revisionReducer,
  session: sessionReducer,
  settings: settingsReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
