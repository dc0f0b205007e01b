import type {Query} from 'firebase-admin/firestore';
import type {Room} from '../../../../contract/rooms';
import type {Dependencies} from '../types';
import {retryOnConflict} from './retryOnConflict';
import {deleteMessages, writeRoomClosure} from './roomClosure';
import {
  getRooms,
  getRoomState,
  toRoomDocument,
  type RoomDocument,
} from './roomDocuments';

const BOTH_ABSENT_TIMEOUT_MS = 3 * 60_000;
/** Longer, because a locked phone stops its timers while the conversation goes on. */
const ONE_ABSENT_TIMEOUT_MS = 30 * 60_000;
const ROOM_RETENTION_MS = 24 * 60 * 60_000;

function isAbandoned(room: Room, time: number): boolean {
  const heartbeatAges = [room.hostPresence, room.guestPresence].map(
    presence => time - (presence?.heartbeatAt ?? room.createdAt),
  );
  return (
    Math.min(...heartbeatAges) >= BOTH_ABSENT_TIMEOUT_MS ||
    Math.max(...heartbeatAges) >= ONE_ABSENT_TIMEOUT_MS
  );
}

/** Returns the errors instead of throwing, so that one room cannot delay the deletion of another's text. */
async function processRooms(
  query: Query,
  processRoom: (document: RoomDocument) => Promise<unknown>,
): Promise<unknown[]> {
  const {docs} = await query.get();
  const results = await Promise.allSettled(
    docs.map(toRoomDocument).map(processRoom),
  );
  return results.flatMap(result =>
    result.status === 'rejected' ? [result.reason] : [],
  );
}

async function endIfOverdue(document: RoomDocument, time: number) {
  const {room, reference, precondition} = document;
  if (room.state === 'waiting' && getRoomState(room, time) === 'expired') {
    await reference.update({state: 'expired'}, precondition);
  } else if (room.state === 'active' && isAbandoned(room, time)) {
    await writeRoomClosure(document, null, time);
  }
}

export async function expireRooms({
  firestore,
  getTime,
}: Pick<Dependencies, 'firestore' | 'getTime'>): Promise<void> {
  const rooms = getRooms(firestore);
  const time = getTime();

  const openRoomErrors = await processRooms(
    rooms.where('state', 'in', ['waiting', 'active']),
    ({reference}) =>
      retryOnConflict(async () =>
        endIfOverdue(toRoomDocument(await reference.get()), time),
      ),
  );
  // Runs even where a member already deleted the messages, in case a send was still in flight.
  const messageErrors = await processRooms(
    rooms.where('messagesExpireAt', '<=', time),
    async ({reference}) => {
      await deleteMessages(reference);
      await reference.update({messagesExpireAt: null});
    },
  );
  const oldRoomErrors = await processRooms(
    rooms.where('createdAt', '<=', time - ROOM_RETENTION_MS),
    ({reference}) => firestore.recursiveDelete(reference),
  );

  const errors = [...openRoomErrors, ...messageErrors, ...oldRoomErrors];
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `expireRooms failed for ${errors.length} rooms`,
    );
  }
}
