import type {
  Room,
  RoomCallables,
  RoomMessage,
  RoomRequest,
  RoomResponse,
} from '../../contract/rooms';
import {
  BackendError,
  type RoomService,
} from '../../app/services/interfaces/backend';

export type RoomHandlers = {
  [Name in keyof RoomCallables]: (
    uid: string,
    request: RoomRequest<Name>,
  ) => RoomResponse<Name>;
};

export interface RoomDatabase {
  rooms: Map<string, Room>;
  messages: Map<string, RoomMessage[]>;
  /** Called after every write. */
  listeners: Set<() => void>;
}

/** One phone's connection to the test room server. */
export function createTestRoomClient(
  database: RoomDatabase,
  handlers: RoomHandlers,
  getUid: () => string | undefined,
) {
  let isOnline = true;
  /** Like Firestore's, the listeners stay silent after an outage until `resetConnection`. */
  let isStreamOpen = true;
  let lostResponseCount = 0;

  function subscribe(deliver: () => void) {
    const listener = () =>
      Promise.resolve().then(() => {
        if (isStreamOpen && database.listeners.has(listener)) {
          deliver();
        }
      });
    database.listeners.add(listener);
    listener();
    return () => database.listeners.delete(listener);
  }

  const service: RoomService = {
    async call(name, request) {
      const uid = getUid();
      if (!isOnline) {
        throw new BackendError('unreachable');
      }
      if (!uid) {
        throw new BackendError('unauthenticated');
      }
      const response = handlers[name](uid, request);
      if (name === 'sendRoomMessage' && lostResponseCount > 0) {
        lostResponseCount -= 1;
        throw new BackendError('unreachable');
      }
      return response;
    },
    subscribeToRoom(roomId, onRoom) {
      let lastRoom: Room | undefined;
      return subscribe(() => {
        const room = database.rooms.get(roomId);
        if (room && room !== lastRoom) {
          lastRoom = room;
          onRoom(room);
        }
      });
    },
    subscribeToMessages(roomId, afterSeq, onMessages) {
      let lastSeq = afterSeq;
      return subscribe(() => {
        const messages = (database.messages.get(roomId) ?? []).filter(
          message => message.seq > lastSeq,
        );
        if (messages.length > 0) {
          lastSeq = messages[messages.length - 1].seq;
          onMessages(messages);
        }
      });
    },
    async resetConnection() {
      isStreamOpen = isOnline;
    },
  };

  return {
    ...service,
    setOnline(value: boolean) {
      isOnline = value;
      isStreamOpen &&= value;
    },
    /** The next `sendRoomMessage` is stored, but its call rejects as `unreachable`. */
    loseNextResponse() {
      lostResponseCount += 1;
    },
  };
}
