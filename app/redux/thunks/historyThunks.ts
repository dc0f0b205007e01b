import {nanoid} from '@reduxjs/toolkit';
import type {Conversation} from '../../types/conversation';
import type {
  ConversationRef,
  HistoryCursor,
  HistoryQuery,
  Transcript,
} from '../../types/history';
import {selectHistoryTotals} from '../historySelectors';
import {selectOwnerId} from '../selectors';
import {
  batchLoaded,
  conversationChanged,
  conversationRemoved,
  listRequested,
  listRestarted,
  listSettled,
  totalsLoaded,
} from '../slices/historySlice';
import type {AppThunk} from '../thunkTypes';

/** A request ends once it has this many rows, which fill a tablet's screen. */
const MIN_ROWS_PER_REQUEST = 20;

export function cleanUpStorage(): AppThunk<Promise<void>> {
  return (_dispatch, getState, {services}) =>
    services.conversations.cleanUp(
      () => getState().session.conversation !== null,
    );
}

/** Keeps the earlier totals when storage fails. History reports that failure for its list. */
export function refreshHistoryTotals(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const ownerId = selectOwnerId(getState());
    const totals = await services.conversations
      .getHistoryTotals(ownerId)
      .catch(() => null);
    if (totals) {
      dispatch(totalsLoaded({ownerId, totals}));
    }
  };
}

/** Shows each batch as it arrives, and stops when a later request supersedes this one. */
function loadRows(
  query: HistoryQuery,
  startCursor: HistoryCursor | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {conversations}}) => {
    const ownerId = selectOwnerId(getState());
    const requestId = nanoid();
    const isSuperseded = () => getState().history.list.requestId !== requestId;
    dispatch(listRequested(requestId));

    let cursor = startCursor;
    let rowCount = 0;
    do {
      const batch = await conversations
        .listSavedConversations(ownerId, query, cursor)
        .catch(() => null);
      if (isSuperseded()) {
        return;
      }
      if (cursor === null) {
        dispatch(listRestarted(query));
      }
      if (!batch) {
        dispatch(listSettled('failed'));
        return;
      }
      dispatch(batchLoaded(batch));
      cursor = batch.nextCursor;
      rowCount += batch.items.length;
    } while (cursor !== null && rowCount < MIN_ROWS_PER_REQUEST);
    dispatch(listSettled('loaded'));
  };
}

export function loadHistory(query: HistoryQuery): AppThunk<Promise<void>> {
  return loadRows(query, null);
}

export function reloadHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all([
      dispatch(refreshHistoryTotals()),
      dispatch(loadHistory(getState().history.list.query)),
    ]);
  };
}

/** Reloads only when a conversation was saved meanwhile, so that the scroll position otherwise stays. */
export function reloadChangedHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const getCount = () => selectHistoryTotals(getState())?.conversationCount;
    const earlierCount = getCount();
    await dispatch(refreshHistoryTotals());
    const isListOpen = getState().history.list.requestId !== null;
    if (
      isListOpen &&
      earlierCount !== undefined &&
      getCount() !== earlierCount
    ) {
      await dispatch(reloadHistory());
    }
  };
}

/** Continues the list, or repeats the request that failed. */
export function loadMoreHistory(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const {status, query, nextCursor} = getState().history.list;
    if (status === 'failed' || (status === 'loaded' && nextCursor)) {
      await dispatch(loadRows(query, nextCursor));
    }
  };
}

/** Resolves to null unless the current owner has saved the conversation. */
export function readTranscript(
  conversationId: string,
): AppThunk<Promise<Transcript | null>> {
  return (_dispatch, getState, {services}) =>
    services.conversations.readSavedTranscript(
      selectOwnerId(getState()),
      conversationId,
    );
}

export function renameConversation(
  target: ConversationRef,
  title: string,
): AppThunk<Promise<Conversation>> {
  return async (dispatch, _getState, {services: {conversations}}) => {
    const conversation = await conversations.renameConversation(target, title);
    dispatch(conversationChanged(conversation));
    return conversation;
  };
}

export function deleteConversation(
  conversation: ConversationRef,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    await services.conversations.removeConversation(conversation);
    dispatch(conversationRemoved(conversation.id));
    await dispatch(refreshHistoryTotals());
    // An empty list has no end whose approach would load the next rows.
    if (getState().history.list.items.length === 0) {
      await dispatch(loadMoreHistory());
    }
  };
}

export function deleteAllConversations(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const ownerId = selectOwnerId(getState());
    await services.conversations.removeSavedConversations(ownerId);
    await dispatch(reloadHistory());
  };
}
