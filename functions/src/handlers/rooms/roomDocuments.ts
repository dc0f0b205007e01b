import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Precondition,
} from 'firebase-admin/firestore';
import {ROOM_WAITING_TIMEOUT_MS} from '../../../../contract/limits';
import type {Room, RoomMessage, RoomState} from '../../../../contract/rooms';
import {createRefusal} from '../refusal';

/** A room, with the fields that only the server reads. */
export interface StoredRoom extends Room {
  /** The end marker's `seq`, which outlives the messages. */
  endSeq: number | null;
  /** When `expireRooms` is due to delete the messages. Null while open, and once it has. */
  messagesExpireAt: number | null;
}

export interface RoomDocument {
  room: StoredRoom;
  reference: DocumentReference;
  /** Fails a write if the room changed after it was read. */
  precondition: Precondition;
}

export function getRooms(firestore: Firestore) {
  return firestore.collection('rooms');
}

export function getMessages(roomReference: DocumentReference) {
  return roomReference.collection(
    'messages',
  ) as CollectionReference<RoomMessage>;
}

export function toRoomDocument(snapshot: DocumentSnapshot): RoomDocument {
  return {
    room: snapshot.data() as StoredRoom,
    reference: snapshot.ref,
    precondition: {lastUpdateTime: snapshot.updateTime},
  };
}

export async function readMemberRoom(
  firestore: Firestore,
  roomId: string,
  uid: string,
): Promise<RoomDocument> {
  const snapshot = await getRooms(firestore).doc(roomId).get();
  if (!snapshot.exists) {
    throw createRefusal('roomNotFound', `roomId ${roomId} does not exist`);
  }
  const document = toRoomDocument(snapshot);
  if (uid !== document.room.hostUid && uid !== document.room.guestUid) {
    throw createRefusal(
      'notRoomMember',
      `uid ${uid} is not a member of roomId ${roomId}`,
    );
  }
  return document;
}

/** A waiting room expires at its deadline, even before `expireRooms` has recorded that. */
export function getRoomState(room: Room, time: number): RoomState {
  const isOverdue = time - room.createdAt >= ROOM_WAITING_TIMEOUT_MS;
  return room.state === 'waiting' && isOverdue ? 'expired' : room.state;
}

export function requireActiveRoom({id, state}: Pick<Room, 'id' | 'state'>) {
  if (state !== 'active') {
    const reasons = {
      waiting: 'invalidArgument',
      expired: 'roomExpired',
      closed: 'roomClosed',
    } as const;
    throw createRefusal(reasons[state], `roomId ${id} is ${state}`);
  }
}

export async function readLastMessage(
  roomReference: DocumentReference,
): Promise<RoomMessage | undefined> {
  const {docs} = await getMessages(roomReference)
    .orderBy('seq', 'desc')
    .limit(1)
    .get();
  return docs.at(0)?.data();
}
