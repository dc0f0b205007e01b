import {
  collection,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  onSnapshot,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {Room, RoomMessage} from '../../../contract/rooms';
import type {RoomService} from '../interfaces/backend';
import {callFunction} from './callFunction';
import {toBackendError} from './errors';

export function createRoomService(
  firestore: Firestore,
  functions: Functions,
): RoomService {
  return {
    call: (name, request) => callFunction(functions, name, request),
    subscribeToRoom: (roomId, onRoom, onError) =>
      onSnapshot(
        doc(firestore, 'rooms', roomId),
        snapshot => {
          if (snapshot.exists()) {
            onRoom(snapshot.data() as Room);
          }
        },
        error => onError(toBackendError(error)),
      ),
    subscribeToMessages: (roomId, afterSeq, onMessages, onError) =>
      onSnapshot(
        query(
          collection(firestore, 'rooms', roomId, 'messages'),
          where('seq', '>', afterSeq),
          orderBy('seq'),
        ),
        snapshot =>
          onMessages(
            snapshot
              .docChanges()
              .filter(change => change.type === 'added')
              .map(change => change.doc.data() as RoomMessage),
          ),
        error => onError(toBackendError(error)),
      ),
    async resetConnection() {
      await disableNetwork(firestore);
      await enableNetwork(firestore);
    },
  };
}
