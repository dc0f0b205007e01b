import type {Auth} from 'firebase-admin/auth';
import type {Firestore} from 'firebase-admin/firestore';
import type {Providers} from '../providers/types';

/** The claims of a verified ID token. */
export interface Caller {
  uid: string;
  isAnonymous: boolean;
  /** Epoch milliseconds. */
  signedInAt: number;
}

export type Handler<Response> = (
  caller: Caller,
  data: unknown,
) => Promise<Response>;

export interface Dependencies {
  auth: Auth;
  firestore: Firestore;
  providers: Providers;
  /** Returns epoch milliseconds. */
  getTime(): number;
}
