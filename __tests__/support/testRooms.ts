import {randomUUID} from 'node:crypto';
import {isSameLanguage} from '../../contract/languages';
import {
  MAX_TEXT_LENGTH,
  MAX_WRONG_ROOM_CODES_PER_MINUTE,
  ROOM_WAITING_TIMEOUT_MS,
} from '../../contract/limits';
import {normalizeRoomCode, ROOM_CODE_ALPHABET} from '../../contract/roomCode';
import type {Room, RoomMessage} from '../../contract/rooms';
import {BackendError} from '../../app/services/interfaces/backend';
import {TEST_PROFILE} from './testBackend';
import {
  createTestRoomClient,
  type RoomDatabase,
  type RoomHandlers,
} from './testRoomClient';

/** An in-memory version of the room callables. `clockOffsetMs` is the server's time minus the phones'. */
export function createTestRoomServer({
  profile = TEST_PROFILE,
  clockOffsetMs = 0,
} = {}) {
  const database: RoomDatabase = {
    rooms: new Map(),
    messages: new Map(),
    listeners: new Set(),
  };
  const endSeqs = new Map<string, number>();
  const wrongCodeCounts = new Map<string, number>();

  const getTime = () => Date.now() + clockOffsetMs;
  const getMessages = (roomId: string) => database.messages.get(roomId) ?? [];
  const notifyListeners = () =>
    database.listeners.forEach(listener => listener());

  function writeRoom(room: Room): void {
    database.rooms.set(room.id, room);
    notifyListeners();
  }

  function writeMessages(roomId: string, messages: RoomMessage[]): void {
    database.messages.set(roomId, messages);
    notifyListeners();
  }

  function getMemberRoom(roomId: string, uid: string): Room {
    const room = database.rooms.get(roomId);
    if (!room) {
      throw new BackendError('roomNotFound');
    }
    if (uid !== room.hostUid && uid !== room.guestUid) {
      throw new BackendError('notRoomMember');
    }
    return room;
  }

  function getJoinableRoom(code: string, uid: string): Room {
    const wrongCodeCount = wrongCodeCounts.get(uid) ?? 0;
    if (wrongCodeCount >= MAX_WRONG_ROOM_CODES_PER_MINUTE) {
      throw new BackendError('rateLimited');
    }
    const room = [...database.rooms.values()].find(
      other => other.code === normalizeRoomCode(code),
    );
    if (!room) {
      wrongCodeCounts.set(uid, wrongCodeCount + 1);
      throw new BackendError('roomNotFound');
    }
    const isOverdue = getTime() - room.createdAt >= ROOM_WAITING_TIMEOUT_MS;
    if (room.state === 'waiting' && isOverdue) {
      throw new BackendError('roomExpired');
    }
    if (room.state === 'closed') {
      throw new BackendError('roomClosed');
    }
    if (room.hostUid === uid) {
      throw new BackendError('ownRoom');
    }
    if (room.state === 'active' && room.guestUid !== uid) {
      throw new BackendError('roomFull');
    }
    return room;
  }

  function getGuestLanguages(room: Room): string[] {
    return room.guestLanguage
      ? [room.guestLanguage]
      : profile.languages.filter(
          tag => !isSameLanguage(tag, room.hostLanguage),
        );
  }

  const handlers: RoomHandlers = {
    createRoom(uid, {hostLanguage}) {
      const id = randomUUID();
      const code = `K7M4Q${ROOM_CODE_ALPHABET[database.rooms.size]}`;
      writeRoom({
        id,
        code,
        institutionId: profile.id,
        hostUid: uid,
        hostLanguage,
        guestUid: null,
        guestLanguage: null,
        state: 'waiting',
        createdAt: getTime(),
        closedAt: null,
        closedByUid: null,
        hostPresence: null,
        guestPresence: null,
      });
      return {roomId: id, code, expiresInMs: ROOM_WAITING_TIMEOUT_MS};
    },
    getRoomJoinOptions: (uid, {code}) => ({
      institutionName: profile.name,
      languages: getGuestLanguages(getJoinableRoom(code, uid)),
    }),
    joinRoom(uid, {code, guestLanguage}) {
      const room = getJoinableRoom(code, uid);
      if (!getGuestLanguages(room).includes(guestLanguage)) {
        throw new BackendError('invalidArgument');
      }
      if (room.state === 'waiting') {
        const presence = {heartbeatAt: getTime(), isSpeaking: false};
        writeRoom({
          ...room,
          state: 'active',
          guestUid: uid,
          guestLanguage,
          hostPresence: presence,
          guestPresence: presence,
        });
      }
      const {audioSaveAllowed} = profile;
      return {
        roomId: room.id,
        hostLanguage: room.hostLanguage,
        audioSaveAllowed,
      };
    },
    sendRoomMessage(uid, request) {
      const room = getMemberRoom(request.roomId, uid);
      const messages = getMessages(room.id);
      const sentMessage = messages.find(
        message =>
          message.kind === 'turn' &&
          message.idempotencyKey === request.idempotencyKey,
      );
      if (sentMessage) {
        return {seq: sentMessage.seq};
      }
      if (room.state === 'closed') {
        throw new BackendError('roomClosed');
      }
      if (!room.guestLanguage || request.sourceText.length > MAX_TEXT_LENGTH) {
        throw new BackendError('invalidArgument');
      }
      const seq = messages.length + 1;
      const senderLang =
        uid === room.hostUid ? room.hostLanguage : room.guestLanguage;
      writeMessages(room.id, [
        ...messages,
        {
          ...request,
          kind: 'turn',
          seq,
          senderUid: uid,
          senderLang,
          final: true,
        },
      ]);
      return {seq};
    },
    updateHeartbeat(uid, {roomId, isSpeaking}) {
      const room = getMemberRoom(roomId, uid);
      const serverTime = getTime();
      if (room.state === 'active') {
        const field = uid === room.hostUid ? 'hostPresence' : 'guestPresence';
        writeRoom({...room, [field]: {heartbeatAt: serverTime, isSpeaking}});
      }
      return {state: room.state, serverTime};
    },
    closeRoom(uid, {roomId, lastReadSeq}) {
      const room = getMemberRoom(roomId, uid);
      if (room.state === 'active') {
        const messages = getMessages(roomId);
        const seq = messages.length + 1;
        endSeqs.set(roomId, seq);
        writeMessages(roomId, [...messages, {kind: 'end', roomId, seq}]);
      }
      const endSeq = endSeqs.get(roomId) ?? null;
      if (room.state !== 'closed') {
        const closedAt = getTime();
        writeRoom({...room, state: 'closed', closedAt, closedByUid: uid});
      } else if (room.closedByUid !== uid && lastReadSeq === endSeq) {
        writeMessages(roomId, []);
      }
      return {endSeq};
    },
  };

  return {
    /** `getUid` returns the phone's signed-in uid. */
    createClient: (getUid: () => string | undefined) =>
      createTestRoomClient(database, handlers, getUid),
    listRooms: () => [...database.rooms.values()],
    getMessages,
    /** What `expireRooms` does two minutes after a room has closed. */
    deleteMessages: (roomId: string) => writeMessages(roomId, []),
  };
}

export type TestRoomServer = ReturnType<typeof createTestRoomServer>;
