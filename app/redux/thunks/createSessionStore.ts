import type {SessionStore} from '../../interpretation/sessionContext';
import type {RootState} from '../rootReducer';
import {accountCheckRequested} from '../slices/accountSlice';
import {
  INITIAL_SESSION_STATE,
  sessionStatusChanged,
  turnsChanged,
} from '../slices/sessionSlice';
import type {AppDispatch} from '../thunkTypes';
import {setRecognizerAvailability} from './settingsThunks';

/** Binds the pipeline to Redux. After its conversation has ended, a late response changes nothing. */
export function createSessionStore(
  conversationId: string,
  dispatch: AppDispatch,
  getState: () => RootState,
): SessionStore {
  const isRunning = () =>
    getState().session.conversation?.id === conversationId;

  return {
    getState: () => (isRunning() ? getState().session : INITIAL_SESSION_STATE),
    updateStatus(changes) {
      if (isRunning()) {
        dispatch(sessionStatusChanged(changes));
      }
    },
    updateTurns(turns, removedIds) {
      if (isRunning()) {
        dispatch(turnsChanged({turns, removedIds}));
      }
    },
    isAutoReadEnabled: () => isRunning() && getState().settings.autoRead,
    setRecognizerAvailability: (languageTag, isAvailable) =>
      dispatch(setRecognizerAvailability(languageTag, isAvailable)),
    requestAccountCheck: () => dispatch(accountCheckRequested()),
  };
}
