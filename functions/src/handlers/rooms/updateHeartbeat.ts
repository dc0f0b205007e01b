import {z} from 'zod/v3';
import type {MemberPresence, RoomResponse} from '../../../../contract/rooms';
import type {Authorizer} from '../authorizer';
import {parseRequest, roomIdSchema} from '../parseRequest';
import type {Dependencies, Handler} from '../types';
import {getRoomState, readMemberRoom} from './roomDocuments';

const requestSchema = z.object({roomId: roomIdSchema, isSpeaking: z.boolean()});

export function createUpdateHeartbeatHandler(
  {firestore, getTime}: Dependencies,
  authorizer: Authorizer,
): Handler<RoomResponse<'updateHeartbeat'>> {
  return async (caller, data) => {
    const {roomId, isSpeaking} = parseRequest(requestSchema, data);
    const {room, reference} = await readMemberRoom(
      firestore,
      roomId,
      caller.uid,
    );
    await authorizer.requireMemberAccount(caller, room);

    const serverTime = getTime();
    if (room.state === 'active') {
      const fieldName =
        room.hostUid === caller.uid ? 'hostPresence' : 'guestPresence';
      const presence: MemberPresence = {heartbeatAt: serverTime, isSpeaking};
      await reference.update(fieldName, presence);
    }
    return {state: getRoomState(room, serverTime), serverTime};
  };
}
