import {getLanguage} from '../../contract/languages';
import type {Services} from '../services/interfaces';
import type {Conversation, Speaker} from '../types/conversation';
import type {SessionState, SessionTurn} from '../types/session';

/** The fields of `SessionState` that change without a turn changing. */
export type SessionStatus = Omit<SessionState, 'conversation' | 'turns'>;

/** The pipeline's view of the app's state. Updates apply synchronously. */
export interface SessionStore {
  getState(): SessionState;
  updateStatus(changes: Partial<SessionStatus>): void;
  updateTurns(turns: SessionTurn[], removedIds: string[]): void;
  isAutoReadEnabled(): boolean;
  setRecognizerAvailability(languageTag: string, isAvailable: boolean): void;
  requestAccountCheck(): void;
}

/** What the parts of one running session share. */
export interface SessionContext {
  conversation: Conversation;
  services: Services;
  store: SessionStore;
}

/** In a one-phone session both speakers are local. */
export function isLocalSpeaker(
  conversation: Conversation,
  speaker: Speaker,
): boolean {
  return (
    conversation.mode === 'single' || conversation.ownerSpeaker === speaker
  );
}

export function isInputEnabled({connection, room}: SessionState): boolean {
  return connection === 'connected' && room?.partner !== 'left';
}

export function hasVoice(state: SessionState, languageTag: string): boolean {
  return (
    getLanguage(languageTag).voiceCode !== null &&
    !state.languagesWithoutVoice.includes(languageTag)
  );
}
