import type {RevisionKind} from '../../contract/rooms';

/** `A` is the staff member or room host. `B` is the visitor or room guest. */
export type Speaker = 'A' | 'B';

/** The `ownerId` of conversations that were held without a staff account. */
export const GUEST_OWNER_ID = 'guest';

/** Times are epoch milliseconds. */
export interface Conversation {
  id: string;
  /** The staff uid, or `GUEST_OWNER_ID`. */
  ownerId: string;
  startedAt: number;
  endedAt: number | null;
  mode: 'single' | 'room';
  langA: string;
  langB: string;
  status: 'inProgress' | 'saved';
  hasAudio: boolean;
  title: string | null;
  /** Null in a one-phone conversation. */
  roomId: string | null;
  /** The speaker that the owner was: `B` only for a room's guest. */
  ownerSpeaker: Speaker;
}

export interface TurnRevision {
  kind: RevisionKind;
  /** The source text before the revision. */
  sourceText: string;
  /** The translation that had been shown for `sourceText`. */
  translatedText: string | null;
}

export interface Turn {
  id: string;
  conversationId: string;
  /** Creation order on this phone, from 1. A merged turn leaves a gap. */
  seq: number;
  /** The `seq` of the turn's first room message. Null while unsent, and outside rooms. */
  roomSeq: number | null;
  speaker: Speaker;
  sourceText: string;
  /** Null while the translation is pending, and after it has failed. */
  translatedText: string | null;
  /** Earlier versions of the text, oldest first. */
  revisions: TurnRevision[];
  /** The recording of the mic press, relative to the audio directory. */
  audioPath: string | null;
  /** The turn's offsets within the recording. Both are 0 without `audioPath`. */
  audioStartMs: number;
  audioEndMs: number;
  createdAt: number;
}

/** What the user chooses when a conversation ends or is recovered. */
export type EndChoice = 'saveText' | 'saveAudio' | 'discard';

export interface AudioUsage {
  /** The number of turns whose recording exists. */
  turnCount: number;
  sizeBytes: number;
}
