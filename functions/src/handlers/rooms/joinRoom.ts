import {z} from 'zod/v3';
import type {InstitutionProfile} from '../../../../contract/institution';
import {isSameLanguage} from '../../../../contract/languages';
import {MAX_WRONG_ROOM_CODES_PER_MINUTE} from '../../../../contract/limits';
import {normalizeRoomCode} from '../../../../contract/roomCode';
import type {Room, RoomResponse} from '../../../../contract/rooms';
import type {Authorizer} from '../authorizer';
import {readInstitution} from '../institutions';
import {
  createTextSchema,
  languageTagSchema,
  parseRequest,
  requireListedLanguage,
} from '../parseRequest';
import {createRateLimit} from '../rateLimit';
import {createRefusal} from '../refusal';
import type {Dependencies, Handler} from '../types';
import {retryOnConflict} from './retryOnConflict';
import {getRooms, getRoomState, toRoomDocument} from './roomDocuments';

const optionsSchema = z.object({
  code: createTextSchema(32).transform(normalizeRoomCode),
});

const joinSchema = optionsSchema.extend({guestLanguage: languageTagSchema});

function requireJoinableRoom(room: Room, uid: string, time: number): void {
  const state = getRoomState(room, time);
  const subject = `room with code ${room.code}`;
  if (state === 'expired') {
    throw createRefusal('roomExpired', `${subject} is expired`);
  }
  if (state === 'closed') {
    throw createRefusal('roomClosed', `${subject} is closed`);
  }
  if (room.hostUid === uid) {
    throw createRefusal('ownRoom', `${subject} is hosted by uid ${uid}`);
  }
  if (state === 'active' && room.guestUid !== uid) {
    throw createRefusal('roomFull', `${subject} already has a guest`);
  }
}

/** A returning guest keeps their language, because the host already translates into it. */
function getGuestLanguages(room: Room, institution: InstitutionProfile) {
  return room.guestLanguage
    ? [room.guestLanguage]
    : institution.languages.filter(
        tag => !isSameLanguage(tag, room.hostLanguage),
      );
}

function requireGuestLanguage(
  room: Room,
  institution: InstitutionProfile,
  requestedTag: string,
): string {
  const {tag} = requireListedLanguage(
    institution,
    'guestLanguage',
    requestedTag,
  );
  const guestLanguages = getGuestLanguages(room, institution);
  if (!guestLanguages.includes(tag)) {
    throw createRefusal(
      'invalidArgument',
      `guestLanguage "${tag}" is not in the room's guest languages (${guestLanguages.join(', ')})`,
    );
  }
  return tag;
}

export function createJoinHandlers(
  {firestore, getTime}: Dependencies,
  authorizer: Authorizer,
) {
  const wrongCodeLimit = createRateLimit(
    MAX_WRONG_ROOM_CODES_PER_MINUTE,
    'wrong room codes',
  );

  /** Counts the attempt before the lookup, so that concurrent guesses cannot exceed the limit. */
  async function findJoinableRoom(code: string, uid: string) {
    await wrongCodeLimit.consume(uid);
    const {docs} = await getRooms(firestore).where('code', '==', code).get();
    // `createRoom` briefly stores a duplicate code before it picks another. The older room owns it.
    const [document] = docs
      .map(toRoomDocument)
      .sort((first, second) => first.room.createdAt - second.room.createdAt);
    if (!document) {
      throw createRefusal('roomNotFound', `code "${code}" matches no room`);
    }
    await wrongCodeLimit.refund(uid);
    requireJoinableRoom(document.room, uid, getTime());
    const {institutionId} = document.room;
    const institution = await readInstitution(firestore, institutionId);
    return {...document, institution};
  }

  const getRoomJoinOptions: Handler<
    RoomResponse<'getRoomJoinOptions'>
  > = async (caller, data) => {
    await authorizer.requireEnabledAccount(caller);
    const {code} = parseRequest(optionsSchema, data);
    const {room, institution} = await findJoinableRoom(code, caller.uid);
    return {
      institutionName: institution.name,
      languages: getGuestLanguages(room, institution),
    };
  };

  const joinRoom: Handler<RoomResponse<'joinRoom'>> = async (caller, data) => {
    await authorizer.requireEnabledAccount(caller);
    const {code, guestLanguage} = parseRequest(joinSchema, data);
    return retryOnConflict(async () => {
      const {room, reference, precondition, institution} =
        await findJoinableRoom(code, caller.uid);
      const tag = requireGuestLanguage(room, institution, guestLanguage);
      if (room.state === 'waiting') {
        const presence = {heartbeatAt: getTime(), isSpeaking: false};
        const changes = {
          state: 'active',
          guestUid: caller.uid,
          guestLanguage: tag,
          hostPresence: presence,
          guestPresence: presence,
        } satisfies Partial<Room>;
        await reference.update(changes, precondition);
      }
      return {
        roomId: room.id,
        hostLanguage: room.hostLanguage,
        audioSaveAllowed: institution.audioSaveAllowed,
      };
    });
  };

  return {getRoomJoinOptions, joinRoom};
}
