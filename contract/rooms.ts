/** Documents under `rooms/`, and the request and response types of the room callables. */

export type RoomState = 'waiting' | 'active' | 'closed' | 'expired';

export interface MemberPresence {
  /** Server time of the last heartbeat, in epoch milliseconds. */
  heartbeatAt: number;
  isSpeaking: boolean;
}

/** `rooms/{id}`. Times are server times in epoch milliseconds. */
export interface Room {
  id: string;
  code: string;
  institutionId: string;
  hostUid: string;
  hostLanguage: string;
  guestUid: string | null;
  guestLanguage: string | null;
  state: RoomState;
  createdAt: number;
  closedAt: number | null;
  /** Null while the room is open, and when `expireRooms` closed it. */
  closedByUid: string | null;
  hostPresence: MemberPresence | null;
  guestPresence: MemberPresence | null;
}

/** `edited`: the speaker changed the text. `corrected`: the recognizer did. */
export type RevisionKind = 'edited' | 'corrected';

export interface TurnContent {
  /** A later message with the same `turnId` replaces the turn's text. */
  turnId: string;
  sourceText: string;
  /** Keyed by the partner's language tag. Empty when the translation failed. */
  translatedTexts: Record<string, string>;
  revisionKind: RevisionKind | null;
  /** The sender's turns that a correction merged into this one. */
  mergedTurnIds: string[];
}

export interface TurnMessage extends TurnContent {
  kind: 'turn';
  roomId: string;
  seq: number;
  idempotencyKey: string;
  senderUid: string;
  senderLang: string;
  final: true;
}

/** The last message of a closed room. */
export interface EndMarker {
  kind: 'end';
  roomId: string;
  seq: number;
}

/** `rooms/{id}/messages/{seq}`, where `seq` starts at 1 and has no gaps. */
export type RoomMessage = TurnMessage | EndMarker;

export interface RoomCallables {
  createRoom: {
    request: {hostLanguage: string};
    response: {roomId: string; code: string; expiresInMs: number};
  };
  getRoomJoinOptions: {
    request: {code: string};
    response: {institutionName: string; languages: string[]};
  };
  joinRoom: {
    request: {code: string; guestLanguage: string};
    response: {roomId: string; hostLanguage: string; audioSaveAllowed: boolean};
  };
  sendRoomMessage: {
    request: TurnContent & {roomId: string; idempotencyKey: string};
    response: {seq: number};
  };
  updateHeartbeat: {
    request: {roomId: string; isSpeaking: boolean};
    response: {state: RoomState; serverTime: number};
  };
  closeRoom: {
    /** `lastReadSeq` is the highest `seq` that the caller has stored, or 0. */
    request: {roomId: string; lastReadSeq: number};
    response: {endSeq: number | null};
  };
}

export type RoomRequest<Name extends keyof RoomCallables> =
  RoomCallables[Name]['request'];
export type RoomResponse<Name extends keyof RoomCallables> =
  RoomCallables[Name]['response'];
