import type {Conversation, Speaker, Turn} from './conversation';
import type {PermissionStatus} from './permission';
import type {MicMode} from './settings';

export type ConnectionStatus = 'connected' | 'reconnecting' | 'lost';

export interface SessionTurn extends Turn {
  translationStatus: 'pending' | 'done' | 'failed';
  /** True while the turn, or its latest revision, waits in a room's send queue. */
  isUnsent: boolean;
}

export interface OpenMic {
  speaker: Speaker;
  mode: MicMode;
  status: 'opening' | 'open' | 'closing';
  /** Epoch milliseconds at which the utterance limit closes the mic. */
  closesAt: number;
}

/** A problem with one speaker's last mic press. The next press clears it. */
export type MicProblem =
  | 'nothingHeard'
  | 'microphoneBusy'
  | 'recognizerUnavailable'
  | 'recognitionFailed';

export type RecordingStatus =
  'unavailable' | 'recording' | 'declined' | 'storageFull';

export interface ReadAloudState {
  /** A turn id, or any other key that the caller of `readAloud` chose. */
  key: string;
  status: 'loading' | 'playing' | 'failed';
}

export interface RoomStatus {
  /** `absent`: the partner's heartbeat is late. `left`: the room is closed. */
  partner: 'present' | 'absent' | 'left';
  isPartnerSpeaking: boolean;
  /** True when the room closed and this phone never received the end marker. */
  mayBeMissingTurns: boolean;
}

export interface SessionState {
  /** Null when no session is running. */
  conversation: Conversation | null;
  /** Turns in display order. An unchanged turn keeps its object identity. */
  turns: {ids: string[]; entities: Record<string, SessionTurn>};
  mic: OpenMic | null;
  /** Recognized text of the open mic that is not yet a turn. */
  partialText: string;
  /** Input level of the open mic, from 0 to 1. */
  inputLevel: number;
  micProblems: Record<Speaker, MicProblem | null>;
  microphonePermission: PermissionStatus;
  recording: Record<Speaker, RecordingStatus>;
  readAloud: ReadAloudState | null;
  /** Language tags for which `synthesize` has reported no voice. */
  languagesWithoutVoice: string[];
  connection: ConnectionStatus;
  /** True while a turn that is on screen has not been written to storage. */
  hasUnsavedTurns: boolean;
  /** Null in a one-phone session. */
  room: RoomStatus | null;
}

export interface SessionOptions {
  langA: string;
  langB: string;
  audioSaveAllowed: boolean;
  /** Null for a one-phone session. */
  room: {id: string; localSpeaker: Speaker} | null;
}
