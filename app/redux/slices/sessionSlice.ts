import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {SessionStatus} from '../../interpretation/sessionContext';
import type {SessionState, SessionTurn} from '../../types/session';
import {compareTurns} from '../../utils/compareTurns';

const turnsAdapter = createEntityAdapter<SessionTurn>({
  sortComparer: compareTurns,
});

export const INITIAL_SESSION_STATE: SessionState = {
  conversation: null,
  turns: turnsAdapter.getInitialState(),
  mic: null,
  partialText: '',
  inputLevel: 0,
  micProblems: {A: null, B: null},
  microphonePermission: 'undetermined',
  recording: {A: 'unavailable', B: 'unavailable'},
  readAloud: null,
  languagesWithoutVoice: [],
  connection: 'connected',
  hasUnsavedTurns: false,
  room: null,
};

const sessionSlice = createSlice({
  name: 'session',
  initialState: INITIAL_SESSION_STATE,
  reducers: {
    sessionStarted(
      _state,
      action: PayloadAction<
        Pick<SessionState, 'conversation' | 'recording' | 'room'>
      >,
    ) {
      return {...INITIAL_SESSION_STATE, ...action.payload};
    },
    sessionStatusChanged(state, action: PayloadAction<Partial<SessionStatus>>) {
      Object.assign(state, action.payload);
    },
    turnsChanged(
      state,
      action: PayloadAction<{turns: SessionTurn[]; removedIds: string[]}>,
    ) {
      turnsAdapter.removeMany(state.turns, action.payload.removedIds);
      turnsAdapter.setMany(state.turns, action.payload.turns);
    },
    sessionCleared: () => INITIAL_SESSION_STATE,
  },
});

export const {
  sessionStarted,
  sessionStatusChanged,
  turnsChanged,
  sessionCleared,
} = sessionSlice.actions;
export const sessionReducer = sessionSlice.reducer;
