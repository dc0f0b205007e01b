import {
  type Auth,
  onAuthStateChanged,
  signInAnonymously,
  signInWithEmailAndPassword,
  signOut,
  type User,
} from 'firebase/auth';
import {
  type AuthService,
  type AuthUser,
  BackendError,
} from '../interfaces/backend';
import {throwBackendError} from './errors';

function toAuthUser({uid, email}: User): AuthUser {
  return {uid, email};
}

export function createAuthService(auth: Auth): AuthService {
  return {
    currentUser: {
      subscribe: listener =>
        onAuthStateChanged(auth, user => listener(user && toAuthUser(user))),
    },
    async signInWithPassword(email, password) {
      const {user} = await signInWithEmailAndPassword(
        auth,
        email,
        password,
      ).catch(throwBackendError);
      return toAuthUser(user);
    },
    async signInAnonymously() {
      const {user} = await signInAnonymously(auth).catch(throwBackendError);
      return toAuthUser(user);
    },
    async refreshToken() {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user) {
        throw new BackendError('accountInactive', 'auth.currentUser is null');
      }
      // Only `reload` detects revoked tokens, and only a refresh detects a deleted account.
      await user.reload().catch(throwBackendError);
      await user.getIdToken(true).catch(throwBackendError);
    },
    signOut: () => signOut(auth),
  };
}
