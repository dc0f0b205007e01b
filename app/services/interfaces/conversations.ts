import type {
  AudioUsage,
  Conversation,
  Speaker,
  Turn,
} from '../../types/conversation';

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
  removeConversation(conversation: Conversation): Promise<void>;
}
