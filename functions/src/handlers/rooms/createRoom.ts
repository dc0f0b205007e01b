import {randomUUID} from 'node:crypto';
import {z} from 'zod/v3';
import {ROOM_WAITING_TIMEOUT_MS} from '../../../../contract/limits';
import type {RoomResponse} from '../../../../contract/rooms';
import type {Authorizer} from '../authorizer';
import {
  languageTagSchema,
  parseRequest,
  requireListedLanguage,
} from '../parseRequest';
import type {Dependencies, Handler} from '../types';
import {generateRoomCode} from './generateRoomCode';
import {getRooms, type StoredRoom} from './roomDocuments';

const requestSchema = z.object({hostLanguage: languageTagSchema});

export function createCreateRoomHandler(
  {firestore, getTime}: Dependencies,
  authorizer: Authorizer,
): Handler<RoomResponse<'createRoom'>> {
  const rooms = getRooms(firestore);

  /** Writes before it checks, so that of two concurrent rooms with one code at least one sees the other. */
  async function storeWithUniqueCode(
    room: Omit<StoredRoom, 'code'>,
  ): Promise<string> {
    const code = generateRoomCode();
    await rooms.doc(room.id).set({...room, code});
    const {size} = await rooms.where('code', '==', code).get();
    return size === 1 ? code : storeWithUniqueCode(room);
  }

  return async (caller, data) => {
    const institution = await authorizer.requireStaff(caller);
    const {hostLanguage} = parseRequest(requestSchema, data);
    const {tag} = requireListedLanguage(
      institution,
      'hostLanguage',
      hostLanguage,
    );
    const roomId = randomUUID();
    const code = await storeWithUniqueCode({
      id: roomId,
      institutionId: institution.id,
      hostUid: caller.uid,
      hostLanguage: tag,
      guestUid: null,
      guestLanguage: null,
      state: 'waiting',
      createdAt: getTime(),
      closedAt: null,
      closedByUid: null,
      hostPresence: null,
      guestPresence: null,
      endSeq: null,
      messagesExpireAt: null,
    });
    return {roomId, code, expiresInMs: ROOM_WAITING_TIMEOUT_MS};
  };
}
