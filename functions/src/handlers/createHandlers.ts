import {createAuthorizer} from './authorizer';
import {createInterpretationHandlers} from './interpretation';
import {createCloseRoomHandler} from './rooms/closeRoom';
import {createCreateRoomHandler} from './rooms/createRoom';
import {expireRooms} from './rooms/expireRooms';
import {createJoinHandlers} from './rooms/joinRoom';
import {createSendRoomMessageHandler} from './rooms/sendRoomMessage';
import {createUpdateHeartbeatHandler} from './rooms/updateHeartbeat';
import type {Dependencies} from './types';

export function createHandlers(dependencies: Dependencies) {
  const authorizer = createAuthorizer(dependencies);
  return {
    ...createInterpretationHandlers(dependencies.providers, authorizer),
    ...createJoinHandlers(dependencies, authorizer),
    createRoom: createCreateRoomHandler(dependencies, authorizer),
    sendRoomMessage: createSendRoomMessageHandler(dependencies, authorizer),
    updateHeartbeat: createUpdateHeartbeatHandler(dependencies, authorizer),
    closeRoom: createCloseRoomHandler(dependencies),
    expireRooms: () => expireRooms(dependencies),
  };
}

export type Handlers = ReturnType<typeof createHandlers>;
