import type {Services} from '../../services/interfaces';
import {getErrorReason} from '../../services/interfaces/backend';
import type {SessionContext} from '../sessionContext';
import type {ConnectionMonitor} from './ConnectionMonitor';

/** Adds `roomId` to the requests that it authorizes, and reacts to outages and refused accounts. */
export function createSessionBackend(
  {conversation: {roomId}, services, store}: SessionContext,
  connection: ConnectionMonitor,
): Pick<Services, 'interpretation' | 'rooms'> {
  const {interpretation, rooms} = services;
  const scope = roomId === null ? {} : {roomId};

  function monitorCall<Response>(call: Promise<Response>): Promise<Response> {
    const reportOutage = connection.createOutageReporter();
    return call.catch(error => {
      const reason = getErrorReason(error);
      if (reason === 'unreachable') {
        reportOutage();
      } else if (reason === 'unauthenticated' || reason === 'accountInactive') {
        store.requestAccountCheck();
        // A refused member is cut off from the room, and no account check signs a guest out.
        if (roomId !== null) {
          reportOutage();
        }
      }
      throw error;
    });
  }

  return {
    interpretation: {
      translate: request =>
        monitorCall(interpretation.translate({...request, ...scope})),
      synthesize: request =>
        monitorCall(interpretation.synthesize({...request, ...scope})),
      warmUp: name => monitorCall(interpretation.warmUp(name, scope)),
    },
    rooms: {
      ...rooms,
      call: (name, request) => monitorCall(rooms.call(name, request)),
    },
  };
}
