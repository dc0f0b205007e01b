import type {RoomService} from '../../services/interfaces/backend';
import type {EndChoice} from '../../types/conversation';
import type {Transcript} from '../../types/history';
import {ignoreError} from '../../utils/promises';
import type {RootState} from '../rootReducer';
import {selectProfile} from '../selectors';
import type {AppThunk} from '../thunkTypes';
import {refreshHistoryTotals} from './historyThunks';

/** A guest has no profile. Their phone recorded only if the room's institution allowed it. */
export function selectCanSaveRecoveredAudio(state: RootState): boolean {
  return selectProfile(state)?.audioSaveAllowed ?? true;
}

/** The time of the last turn, because the time of the crash is unknown. */
export function getRecoveredEndTime({conversation, turns}: Transcript): number {
  return turns.reduce(
    (latest, turn) => Math.max(latest, turn.createdAt),
    conversation.startedAt,
  );
}

/** Best effort: the server closes a room without heartbeats by itself. */
function closeRecoveredRoom(
  rooms: RoomService,
  {conversation: {roomId}, turns}: Transcript,
): void {
  if (roomId) {
    const lastReadSeq = Math.max(0, ...turns.map(turn => turn.roomSeq ?? 0));
    rooms.call('closeRoom', {roomId, lastReadSeq}).catch(ignoreError);
  }
}

/** Returns the owner's unfinished conversations other than the running one, and closes their rooms. */
export function recoverConversations(
  ownerId: string,
): AppThunk<Promise<Transcript[]>> {
  return async (_dispatch, getState, {services: {conversations, rooms}}) => {
    const runningBefore = getState().session.conversation;
    const unfinished = await conversations.listUnfinishedConversations(ownerId);
    const runningIds = [runningBefore?.id, getState().session.conversation?.id];
    const transcripts = await Promise.all(
      unfinished
        .filter(({id}) => !runningIds.includes(id))
        .map(conversations.readUnfinishedTranscript),
    );
    transcripts.forEach(transcript => closeRecoveredRoom(rooms, transcript));
    return transcripts;
  };
}

/** Rejects, and leaves the conversation unfinished, when storage fails. */
export function finishRecoveredConversation(
  transcript: Transcript,
  choice: EndChoice,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services: {conversations}}) => {
    if (choice === 'discard') {
      await conversations.removeConversation(transcript.conversation);
      return;
    }
    await conversations.saveConversation(transcript.conversation, {
      endedAt: getRecoveredEndTime(transcript),
      keepsAudio:
        choice === 'saveAudio' && selectCanSaveRecoveredAudio(getState()),
    });
    await dispatch(refreshHistoryTotals());
  };
}
