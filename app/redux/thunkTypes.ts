import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {SessionHolder} from '../interpretation/SessionHolder';
import type {Services} from '../services/interfaces';
import type {RootState} from './rootReducer';

export interface ThunkExtra {
  services: Services;
  sessionHolder: SessionHolder;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;
