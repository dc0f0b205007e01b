import {HttpsError, type FunctionsErrorCode} from 'firebase-functions/https';
import type {RefusalReason} from '../../../contract/errors';

const ERROR_CODES: Record<RefusalReason, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  accountInactive: 'permission-denied',
  invalidArgument: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  providerFailed: 'unavailable',
  voiceUnavailable: 'failed-precondition',
  roomNotFound: 'not-found',
  roomFull: 'failed-precondition',
  roomExpired: 'failed-precondition',
  roomClosed: 'failed-precondition',
  ownRoom: 'failed-precondition',
  notRoomMember: 'permission-denied',
};

/** `message` names the parameter and its value, and never contains what somebody said. */
export function createRefusal(
  reason: RefusalReason,
  message: string,
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, {reason});
}
