import {createSlice} from '@reduxjs/toolkit';
import {sessionCleared, turnsChanged} from './sessionSlice';

interface RevisionState {
  /** The turn that was edited or corrected last, until a new turn follows. Panes bring it into view. */
  revisedTurnId: string | null;
  revisionCounts: Record<string, number>;
}

const initialState: RevisionState = {revisedTurnId: null, revisionCounts: {}};

const revisionSlice = createSlice({
  name: 'revision',
  initialState,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(turnsChanged, (state, action) => {
        for (const {id, revisions} of action.payload.turns) {
          if (state.revisionCounts[id] !== revisions.length) {
            state.revisionCounts[id] = revisions.length;
            state.revisedTurnId = revisions.length > 0 ? id : null;
          }
        }
      })
      .addCase(sessionCleared, () => initialState),
});

export const revisionReducer = revisionSlice.reducer;
