import {createContext, useContext} from 'react';
import type {Speaker} from '../types/conversation';

export interface SessionView {
  langA: string;
  langB: string;
  /** The speaker who holds this phone, and who ends the conversation. */
  ownerSpeaker: Speaker;
  isRoom: boolean;
  interfaceLanguages: Record<Speaker, string>;
  requestEnd(): void;
}

export const SessionContext = createContext<SessionView | null>(null);

export function useSessionView(): SessionView {
  const view = useContext(SessionContext);
  if (!view) {
    throw new Error('useSessionView was called outside SessionContext');
  }
  return view;
}
