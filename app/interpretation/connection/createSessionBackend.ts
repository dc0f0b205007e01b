import type {Services} from '../../services/interfaces';
import {
  type BackendErrorReason,
  getErrorReason,
} from '../../services/interfaces/backend';

type SessionBackend = Pick<Services, 'interpretation' | 'rooms'>;

/** Adds `roomId` to the requests that it authorizes, and reports every failed call to `onError`. */
export function createSessionBackend(
  {interpretation, rooms}: SessionBackend,
  roomId: string | null,
  onError: (reason: BackendErrorReason) => void,
): SessionBackend {
  const scope = roomId === null ? {} : {roomId};

  function reportError(error: unknown): never {
    onError(getErrorReason(error));
    throw error;
  }

  return {
    interpretation: {
      translate: request =>
        interpretation.translate({...request, ...scope}).catch(reportError),
      synthesize: request =>
        interpretation.synthesize({...request, ...scope}).catch(reportError),
      warmUp: name => interpretation.warmUp(name, scope).catch(reportError),
    },
    rooms: {
      ...rooms,
      call: (name, request) => rooms.call(name, request).catch(reportError),
    },
  };
}
