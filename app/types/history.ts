import type {LanguageCode} from '../../contract/languages';
import type {AudioUsage, Conversation, Turn} from './conversation';

/** Identifies a conversation and its position in its owner's History. */
export type ConversationRef = Pick<
  Conversation,
  'id' | 'ownerId' | 'startedAt'
>;

export interface LocalizedText {
  text: string;
  languageTag: string;
}

export interface ConversationSummary {
  conversation: Conversation;
  turnCount: number;
  /** The other party's first sentence, in the owner's language where possible. */
  preview: LocalizedText | null;
}

export interface TurnMatch extends LocalizedText {
  turnId: string;
}

export interface HistoryItem extends ConversationRef {
  /** Null when the conversation's record is unreadable. */
  summary: ConversationSummary | null;
  /** The first turn that contains the query. Null without a query, and for a title-only match. */
  match: TurnMatch | null;
}

export interface HistoryQuery {
  /** Matched against turns and titles. Blank text matches every conversation. */
  text: string;
  /** The languages whose name matches `text`. They are the title of an untitled conversation. */
  languageCodes: LanguageCode[];
}

export const EMPTY_QUERY: HistoryQuery = {text: '', languageCodes: []};

/** Valid until the owner saves another conversation. */
export interface HistoryCursor {
  /** The index pages that remain, so that a batch does not read the page list again. */
  pageIds: string[];
  /** The last conversation examined on the first of those pages. */
  lastEntry: Pick<Conversation, 'id' | 'startedAt'> | null;
}

export interface HistoryBatch {
  /** Newest first. A search batch can be empty before the last one. */
  items: HistoryItem[];
  /** Null after the oldest conversation. */
  nextCursor: HistoryCursor | null;
  /** True when an unreadable record kept conversations out of `items`. */
  isIncomplete: boolean;
}

export interface HistoryTotals {
  conversationCount: number;
  audioSizeBytes: number;
}

export interface Transcript {
  conversation: Conversation;
  /** In display order. `audioPath` is null throughout a conversation that was saved as text. */
  turns: Turn[];
  unreadableTurnCount: number;
  /** The `audioPath` values whose file is missing or empty. */
  missingAudioPaths: string[];
  audioUsage: AudioUsage;
}
