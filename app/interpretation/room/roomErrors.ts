import {getErrorReason} from '../../services/interfaces/backend';

/** True when the room will never accept another call from this phone. */
export function isRoomClosedError(error: unknown): boolean {
  return [
    'roomClosed',
    'roomExpired',
    'roomNotFound',
    'notRoomMember',
  ].includes(getErrorReason(error));
}
