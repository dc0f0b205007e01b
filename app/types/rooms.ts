import type {ConnectionStatus} from './session';

/** A hosted room, from its creation until its session starts. */
export type HostedRoomState =
  | {status: 'creating'}
  | {status: 'failed'; isOffline: boolean}
  | {
      status: 'waiting';
      code: string;
      hostLanguage: string;
      /** Epoch milliseconds on this phone's clock. */
      expiresAt: number;
      connection: ConnectionStatus;
    }
  | {status: 'expired'}
  | {
      status: 'joined';
      roomId: string;
      code: string;
      hostLanguage: string;
      guestLanguage: string;
    };

/** A room that accepts this phone as its guest. */
export interface JoinableRoom {
  code: string;
  institutionName: string;
  /** The language tags that the guest may choose from. */
  languages: string[];
}

export type RoomCodeProblem =
  | {kind: 'incomplete' | 'tooLong' | 'foreignQrCode'}
  | {kind: 'lookAlike' | 'foreignCharacter'; character: string};

/** Why the backend did not admit the guest. */
export type JoinFailure =
  | 'roomNotFound'
  | 'ownRoom'
  | 'roomFull'
  | 'roomExpired'
  | 'roomClosed'
  | 'rateLimited'
  | 'unreachable'
  | 'unknown';

export type JoinProblem = RoomCodeProblem | {kind: JoinFailure};
