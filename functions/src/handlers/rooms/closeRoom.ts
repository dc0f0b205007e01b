import {z} from 'zod/v3';
import type {RoomResponse} from '../../../../contract/rooms';
import {parseRequest, roomIdSchema} from '../parseRequest';
import type {Dependencies, Handler} from '../types';
import {retryOnConflict} from './retryOnConflict';
import {deleteMessages, writeRoomClosure} from './roomClosure';
import {readMemberRoom, type StoredRoom} from './roomDocuments';

const requestSchema = z.object({
  roomId: roomIdSchema,
  lastReadSeq: z.number().int().nonnegative(),
});

/** When `expireRooms` closed the room, one member's progress says nothing about the other's. */
function isLastReader(room: StoredRoom, uid: string, lastReadSeq: number) {
  const wasClosedByPartner =
    room.closedByUid !== null && room.closedByUid !== uid;
  return (
    wasClosedByPartner && room.endSeq !== null && lastReadSeq >= room.endSeq
  );
}

/** Checks membership but not the account, so that a member who was just disabled can still close. */
export function createCloseRoomHandler({
  firestore,
  getTime,
}: Dependencies): Handler<RoomResponse<'closeRoom'>> {
  return async ({uid}, data) => {
    const {roomId, lastReadSeq} = parseRequest(requestSchema, data);
    return retryOnConflict(async () => {
      const document = await readMemberRoom(firestore, roomId, uid);
      const {room, reference} = document;
      if (room.state === 'waiting' || room.state === 'active') {
        return {endSeq: await writeRoomClosure(document, uid, getTime())};
      }
      if (isLastReader(room, uid, lastReadSeq)) {
        await deleteMessages(reference);
      }
      return {endSeq: room.endSeq};
    });
  };
}
