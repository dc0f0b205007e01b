import {randomUUID} from 'node:crypto';
import type {Room, RoomMessage, RoomRequest} from '../../../contract/rooms';
import type {InstitutionRecord} from '../../../dev/seed/accounts';
import type {Caller} from '../../../functions/src/handlers/types';
import {createTestServer} from './testServer';

export function createMessageRequest(
  roomId: string,
  overrides: object = {},
): RoomRequest<'sendRoomMessage'> {
  return {
    roomId,
    idempotencyKey: randomUUID(),
    turnId: randomUUID(),
    sourceText: 'Hello',
    translatedTexts: {},
    revisionKind: null,
    mergedTurnIds: [],
    ...overrides,
  };
}

/** The host speaks English. `guest` has not joined. */
export async function createWaitingRoom(
  institution: Partial<InstitutionRecord> = {},
  server = createTestServer(),
) {
  const host = await server.createStaff(institution);
  const guest = await server.createAnonymousUser();
  const {roomId, code} = await server.createRoom(host, {hostLanguage: 'en'});
  const reference = server.admin.firestore.doc(`rooms/${roomId}`);
  return {
    server,
    host,
    guest,
    roomId,
    code,
    joinRoom: (caller: Caller, guestLanguage = 'es') =>
      server.joinRoom(caller, {code, guestLanguage}),
    sendMessage: (caller: Caller, overrides: object = {}) =>
      server.sendRoomMessage(caller, createMessageRequest(roomId, overrides)),
    sendHeartbeat: (caller: Caller, isSpeaking = false) =>
      server.updateHeartbeat(caller, {roomId, isSpeaking}),
    closeRoom: (caller: Caller, lastReadSeq = 0) =>
      server.closeRoom(caller, {roomId, lastReadSeq}),
    readRoom: async () => (await reference.get()).data() as Room | undefined,
    async readMessages() {
      const {docs} = await reference
        .collection('messages')
        .orderBy('seq')
        .get();
      return docs.map(snapshot => snapshot.data() as RoomMessage);
    },
  };
}

/** The host speaks English, and the guest Spanish. */
export async function createActiveRoom(
  institution: Partial<InstitutionRecord> = {},
  server = createTestServer(),
) {
  const room = await createWaitingRoom(institution, server);
  await room.joinRoom(room.guest);
  return room;
}
