import {configureStore, createListenerMiddleware} from '@reduxjs/toolkit';
import {SessionHolder} from '../interpretation/SessionHolder';
import type {Services} from '../services/interfaces';
import {rootReducer, type RootState} from './rootReducer';
import {accountCheckRequested} from './slices/accountSlice';
import {verifyAccount} from './thunks/accountThunks';
import type {AppDispatch, ThunkExtra} from './thunkTypes';

export function createAppStore(
  services: Services,
  sessionHolder = new SessionHolder(),
) {
  const extraArgument: ThunkExtra = {services, sessionHolder};

  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    actionCreator: accountCheckRequested,
    effect: (_action, {dispatch}) => dispatch(verifyAccount()),
  });

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk every turn on every partial result.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
