import {
  createDefaultHandlers,
  defineFunctions,
} from '../../functions/src/defineFunctions';
import {exposeCaller, fakeProviders} from './fakeProviders';

const handlers = createDefaultHandlers(fakeProviders);

export const {
  translate,
  synthesize,
  createRoom,
  getRoomJoinOptions,
  joinRoom,
  sendRoomMessage,
  updateHeartbeat,
  closeRoom,
  expireRooms,
} = defineFunctions({
  ...handlers,
  translate: exposeCaller(handlers.translate),
  synthesize: exposeCaller(handlers.synthesize),
});
