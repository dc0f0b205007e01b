import type {Speaker} from '../types/conversation';
import type {SessionTurn} from '../types/session';
import type {RootState} from './rootReducer';

/** Searches from the end, so that the cost does not grow with the conversation. */
function findLastTurnId(
  {session: {turns}}: RootState,
  isMatch: (turn: SessionTurn) => boolean,
): string | null {
  for (let index = turns.ids.length - 1; index >= 0; index--) {
    if (isMatch(turns.entities[turns.ids[index]])) {
      return turns.ids[index];
    }
  }
  return null;
}

export function selectTurnIds(state: RootState): string[] {
  return state.session.turns.ids;
}

/** Undefined for a turn that a correction has just merged away. */
export function selectTurn(
  state: RootState,
  turnId: string,
): SessionTurn | undefined {
  return state.session.turns.entities[turnId];
}

/** The turn that the panes keep in view: one that was just revised, or else the last. */
export function selectFocusedTurn(state: RootState): SessionTurn | undefined {
  return (
    selectTurn(state, state.revision.revisedTurnId ?? '') ??
    selectTurn(state, selectTurnIds(state).at(-1) ?? '')
  );
}

export function selectLastOwnTurnId(
  state: RootState,
  reader: Speaker,
): string | null {
  return findLastTurnId(state, turn => turn.speaker === reader);
}

/**
 * The incoming turn that `reader` sees at the full subtitle size. A pending turn does not count,
 * so the sentence being read keeps its size until the next one is ready.
 */
export function selectProminentTurnId(
  state: RootState,
  reader: Speaker,
): string | null {
  const isReadable = (turn: SessionTurn) =>
    turn.speaker !== reader && turn.translationStatus !== 'pending';
  const focusedTurn = selectFocusedTurn(state);
  return focusedTurn && isReadable(focusedTurn)
    ? focusedTurn.id
    : findLastTurnId(state, isReadable);
}
