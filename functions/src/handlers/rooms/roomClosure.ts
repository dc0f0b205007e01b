import type {DocumentReference} from 'firebase-admin/firestore';
import {
  getMessages,
  readLastMessage,
  type RoomDocument,
  type StoredRoom,
} from './roomDocuments';

/** How long a closed room keeps its messages for a member who is offline. */
const MESSAGE_RETENTION_MS = 2 * 60_000;

/**
 * Closes an open room and, if it was active, appends the end marker in the same commit. Returns the
 * marker's `seq`. Rejects with a conflict if the room or its messages changed meanwhile.
 */
export async function writeRoomClosure(
  {room, reference, precondition}: RoomDocument,
  closedByUid: string | null,
  closedAt: number,
): Promise<number | null> {
  const batch = reference.firestore.batch();
  let endSeq: number | null = null;
  if (room.state === 'active') {
    endSeq = ((await readLastMessage(reference))?.seq ?? 0) + 1;
    batch.create(getMessages(reference).doc(String(endSeq)), {
      kind: 'end',
      roomId: room.id,
      seq: endSeq,
    });
  }
  const changes = {
    state: 'closed',
    closedAt,
    closedByUid,
    endSeq,
    messagesExpireAt: closedAt + MESSAGE_RETENTION_MS,
  } satisfies Partial<StoredRoom>;
  await batch.update(reference, changes, precondition).commit();
  return endSeq;
}

/** Deletes in one commit, so that a late reader gets all of the messages or none. */
export async function deleteMessages(
  roomReference: DocumentReference,
): Promise<void> {
  const {docs} = await getMessages(roomReference).select().get();
  const batch = roomReference.firestore.batch();
  docs.forEach(({ref}) => batch.delete(ref));
  await batch.commit();
}
