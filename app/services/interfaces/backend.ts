import type {RefusalReason} from '../../../contract/errors';
import type {InstitutionProfile} from '../../../contract/institution';
import type {
  CallerScope,
  SynthesizeRequest,
  SynthesizeResponse,
  TranslateRequest,
} from '../../../contract/interpretation';
import type {
  Room,
  RoomCallables,
  RoomMessage,
  RoomRequest,
  RoomResponse,
} from '../../../contract/rooms';
import type {ObservableValue, Unsubscribe} from './device';

export type BackendErrorReason =
  | RefusalReason
  | 'invalidCredentials'
  | 'multipleInstitutions'
  /** No response arrived: the phone is offline, or the call timed out. */
  | 'unreachable'
  | 'unknown';

export class BackendError extends Error {
  constructor(
    readonly reason: BackendErrorReason,
    message: string = reason,
  ) {
    super(message);
  }
}

export function getErrorReason(error: unknown): BackendErrorReason {
  return error instanceof BackendError ? error.reason : 'unknown';
}

export interface AuthUser {
  uid: string;
  /** Null for an anonymous guest. */
  email: string | null;
}

export interface AuthService {
  currentUser: ObservableValue<AuthUser | null>;
  signInWithPassword(email: string, password: string): Promise<AuthUser>;
  signInAnonymously(): Promise<AuthUser>;
  /** Forces a token refresh. Rejects with `accountInactive` for a disabled, expired or deleted account. */
  refreshToken(): Promise<void>;
  signOut(): Promise<void>;
}

export interface InstitutionService {
  /** Rejects with a `BackendError`, or with an `InstitutionRecordError` for a malformed record. */
  fetchProfile(staffUid: string): Promise<InstitutionProfile>;
}

/** Every method rejects with a `BackendError`. */
export interface InterpretationService {
  translate(request: TranslateRequest): Promise<string>;
  synthesize(request: SynthesizeRequest): Promise<SynthesizeResponse>;
  /** Starts an instance of the callable. It is not billed, so it also serves as a connection probe. */
  warmUp(name: 'translate' | 'synthesize', scope: CallerScope): Promise<void>;
}

export interface RoomService {
  /** Rejects with a `BackendError`. */
  call<Name extends keyof RoomCallables>(
    name: Name,
    request: RoomRequest<Name>,
  ): Promise<RoomResponse<Name>>;
  subscribeToRoom(
    roomId: string,
    onRoom: (room: Room) => void,
    onError: (error: BackendError) => void,
  ): Unsubscribe;
  /** Delivers the messages with a `seq` above `afterSeq`, in order. */
  subscribeToMessages(
    roomId: string,
    afterSeq: number,
    onMessages: (messages: RoomMessage[]) => void,
    onError: (error: BackendError) => void,
  ): Unsubscribe;
  /** Reopens the listeners' connection, which Firestore is slow to do after an outage. */
  resetConnection(): Promise<void>;
}
