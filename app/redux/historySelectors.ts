import type {HistoryTotals} from '../types/history';
import type {RootState} from './rootReducer';
import {selectOwnerId} from './selectors';

/** Undefined until the current owner's totals have been read. */
export function selectHistoryTotals(
  state: RootState,
): HistoryTotals | undefined {
  return state.history.totals[selectOwnerId(state)];
}
