import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Conversation} from '../../types/conversation';
import {
  EMPTY_QUERY,
  type HistoryBatch,
  type HistoryCursor,
  type HistoryItem,
  type HistoryQuery,
  type HistoryTotals,
} from '../../types/history';

export interface HistoryList {
  /** The query that `items` match. It lags the search field until the first results arrive. */
  query: HistoryQuery;
  items: HistoryItem[];
  nextCursor: HistoryCursor | null;
  isIncomplete: boolean;
  status: 'loading' | 'loaded' | 'failed';
  /** Only the latest request may change the list. */
  requestId: string | null;
}

interface HistoryState {
  /** The totals of each owner that has been shown since launch. */
  totals: Record<string, HistoryTotals | undefined>;
  /** Empty while History is closed. */
  list: HistoryList;
}

const initialState: HistoryState = {
  totals: {},
  list: {
    query: EMPTY_QUERY,
    items: [],
    nextCursor: null,
    isIncomplete: false,
    status: 'loading',
    requestId: null,
  },
};

const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    totalsLoaded(
      state,
      {payload}: PayloadAction<{ownerId: string; totals: HistoryTotals}>,
    ) {
      state.totals[payload.ownerId] = payload.totals;
    },
    listRequested({list}, action: PayloadAction<string>) {
      list.requestId = action.payload;
      list.status = 'loading';
    },
    listRestarted(state, action: PayloadAction<HistoryQuery>) {
      const {requestId} = state.list;
      state.list = {...initialState.list, requestId, query: action.payload};
    },
    batchLoaded({list}, {payload}: PayloadAction<HistoryBatch>) {
      list.items.push(...payload.items);
      list.nextCursor = payload.nextCursor;
      list.isIncomplete ||= payload.isIncomplete;
    },
    listSettled({list}, action: PayloadAction<'loaded' | 'failed'>) {
      list.status = action.payload;
    },
    listClosed(state) {
      state.list = initialState.list;
    },
    conversationRemoved({list}, action: PayloadAction<string>) {
      list.items = list.items.filter(item => item.id !== action.payload);
    },
    conversationChanged({list}, {payload}: PayloadAction<Conversation>) {
      const summary = list.items.find(item => item.id === payload.id)?.summary;
      if (summary) {
        summary.conversation = payload;
      }
    },
  },
});

export const {
  totalsLoaded,
  listRequested,
  listRestarted,
  batchLoaded,
  listSettled,
  listClosed,
  conversationRemoved,
  conversationChanged,
} = historySlice.actions;
export const historyReducer = historySlice.reducer;
