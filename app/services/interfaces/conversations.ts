import type {
  AudioUsage,
  Conversation,
  Speaker,
  Turn,
} from '../../types/conversation';
import type {
  ConversationRef,
  HistoryBatch,
  HistoryCursor,
  HistoryQuery,
  HistoryTotals,
  Transcript,
} from '../../types/history';

export interface TurnChanges {
  /** New or changed turns. A turn replaces the stored turn with the same `seq`. */
  turns: Turn[];
  /** The `seq` of each turn that a correction merged into another. */
  removedSeqs: number[];
}

/** Writes run in call order. Each one is safe to interrupt, and to repeat after a failure. */
export interface ConversationRepository {
  /** Atomic. The first call also stores `conversation` as `inProgress`. */
  writeTurns(conversation: Conversation, changes: TurnChanges): Promise<void>;
  /** Creates the conversation's recording directory, and returns the path for one mic press. */
  createRecordingPath(
    conversation: Conversation,
    speaker: Speaker,
  ): Promise<string>;
  /** Deletes the speaker's recordings, and clears the audio fields of the speaker's turns. */
  removeSpeakerAudio(
    conversation: Conversation,
    speaker: Speaker,
  ): Promise<void>;
  getAudioUsage(conversation: Conversation): Promise<AudioUsage>;
  /** Marks the conversation `saved`. Deletes its recordings unless `keepsAudio` is set. */
  saveConversation(
    conversation: Conversation,
    options: {endedAt: number; keepsAudio: boolean},
  ): Promise<void>;
  /** Deletes the conversation with its turns and recordings, also when it was never stored. */
  removeConversation(conversation: ConversationRef): Promise<void>;
  /** Deletes the owner's saved conversations atomically. Unfinished ones remain. */
  removeSavedConversations(ownerId: string): Promise<void>;
  /** A blank `title` clears the title. Returns the changed conversation. */
  renameConversation(
    conversation: ConversationRef,
    title: string,
  ): Promise<Conversation>;

  getHistoryTotals(ownerId: string): Promise<HistoryTotals>;
  /** Returns the saved conversations after `cursor` that match `query`. */
  listSavedConversations(
    ownerId: string,
    query: HistoryQuery,
    cursor: HistoryCursor | null,
  ): Promise<HistoryBatch>;
  /** Returns null unless `ownerId` has saved the conversation. Rejects when its record is unreadable. */
  readSavedTranscript(
    ownerId: string,
    conversationId: string,
  ): Promise<Transcript | null>;
  /** Oldest first. */
  listUnfinishedConversations(ownerId: string): Promise<Conversation[]>;
  readUnfinishedTranscript(conversation: Conversation): Promise<Transcript>;

  /** Finishes interrupted deletions, and deletes the audio that no conversation refers to. */
  cleanUp(isSessionRunning: () => boolean): Promise<void>;
}
