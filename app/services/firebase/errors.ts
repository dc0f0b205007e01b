import {FirebaseError} from 'firebase/app';
import {z} from 'zod/v3';
import {REFUSAL_REASONS} from '../../../contract/errors';
import {BackendError, type BackendErrorReason} from '../interfaces/backend';

const REASONS_BY_CODE: Record<string, BackendErrorReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-refresh-token': 'accountInactive',
  'auth/invalid-user-token': 'accountInactive',
  'auth/user-disabled': 'accountInactive',
  'auth/user-token-expired': 'accountInactive',
  'auth/too-many-requests': 'rateLimited',
  'auth/network-request-failed': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a request that got no HTTP response as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  // Firestore codes have no prefix.
  unavailable: 'unreachable',
};

const refusalSchema = z.object({
  details: z.object({reason: z.enum(REFUSAL_REASONS)}),
});

export function toBackendError(error: unknown): BackendError {
  if (!(error instanceof FirebaseError)) {
    return new BackendError('unknown', String(error));
  }
  const refusalReason = refusalSchema.safeParse(error).data?.details.reason;
  return new BackendError(
    refusalReason ?? REASONS_BY_CODE[error.code] ?? 'unknown',
    `${error.code}: ${error.message}`,
  );
}

export function throwBackendError(error: unknown): never {
  throw toBackendError(error);
}
