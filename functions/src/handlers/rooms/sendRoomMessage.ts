import type {DocumentReference} from 'firebase-admin/firestore';
import {z} from 'zod/v3';
import {findLanguage, getLanguage} from '../../../../contract/languages';
import {MAX_TEXT_LENGTH} from '../../../../contract/limits';
import type {Room, RoomResponse} from '../../../../contract/rooms';
import type {Authorizer} from '../authorizer';
import {
  createTextSchema,
  idSchema,
  languageTagSchema,
  parseRequest,
  roomIdSchema,
  textSchema,
} from '../parseRequest';
import {createRefusal} from '../refusal';
import type {Dependencies, Handler} from '../types';
import {retryOnConflict} from './retryOnConflict';
import {
  getMessages,
  readLastMessage,
  readMemberRoom,
  requireActiveRoom,
} from './roomDocuments';

/** A translation can be several times as long as its source, as from Chinese into Russian. */
const MAX_TRANSLATION_LENGTH = 10 * MAX_TEXT_LENGTH;

const requestSchema = z.object({
  roomId: roomIdSchema,
  idempotencyKey: idSchema,
  turnId: idSchema,
  sourceText: textSchema,
  translatedTexts: z.record(
    languageTagSchema,
    createTextSchema(MAX_TRANSLATION_LENGTH),
  ),
  revisionKind: z.enum(['edited', 'corrected']).nullable(),
  mergedTurnIds: z.array(idSchema).max(100),
});

function getMemberLanguages(room: Room, senderUid: string) {
  // The room is active, so it has a guest language.
  const guestLanguage = room.guestLanguage!;
  return room.hostUid === senderUid
    ? {senderLang: room.hostLanguage, partnerLang: guestLanguage}
    : {senderLang: guestLanguage, partnerLang: room.hostLanguage};
}

/** Keys the translation by the room's own spelling of the partner's tag, which the partner looks up. */
function normalizeTranslatedTexts(
  translatedTexts: Record<string, string>,
  partnerLang: string,
): Record<string, string> {
  const entries = Object.entries(translatedTexts).map(([tag, text]) => {
    if (findLanguage(tag)?.code !== getLanguage(partnerLang).code) {
      throw createRefusal(
        'invalidArgument',
        `translatedTexts has key "${tag}", expected "${partnerLang}"`,
      );
    }
    return [partnerLang, text];
  });
  return Object.fromEntries(entries);
}

async function findSentSeq(
  roomReference: DocumentReference,
  senderUid: string,
  idempotencyKey: string,
): Promise<number | undefined> {
  const {docs} = await getMessages(roomReference)
    .where('idempotencyKey', '==', idempotencyKey)
    .get();
  return docs
    .map(snapshot => snapshot.data())
    .find(message => message.kind === 'turn' && message.senderUid === senderUid)
    ?.seq;
}

export function createSendRoomMessageHandler(
  {firestore}: Dependencies,
  authorizer: Authorizer,
): Handler<RoomResponse<'sendRoomMessage'>> {
  return async (caller, data) => {
    const request = parseRequest(requestSchema, data);
    const {roomId, idempotencyKey} = request;
    const {room, reference} = await readMemberRoom(
      firestore,
      roomId,
      caller.uid,
    );
    await authorizer.requireMemberAccount(caller, room);

    return retryOnConflict(async () => {
      // The order matters: a duplicate stored after the second read takes the next seq, so create() fails.
      const lastMessage = await readLastMessage(reference);
      const sentSeq = await findSentSeq(reference, caller.uid, idempotencyKey);
      if (sentSeq !== undefined) {
        return {seq: sentSeq};
      }
      const state = lastMessage?.kind === 'end' ? 'closed' : room.state;
      requireActiveRoom({id: roomId, state});

      const seq = (lastMessage?.seq ?? 0) + 1;
      const {senderLang, partnerLang} = getMemberLanguages(room, caller.uid);
      await getMessages(reference)
        .doc(String(seq))
        .create({
          ...request,
          kind: 'turn',
          seq,
          senderUid: caller.uid,
          senderLang,
          translatedTexts: normalizeTranslatedTexts(
            request.translatedTexts,
            partnerLang,
          ),
          final: true,
        });
      return {seq};
    });
  };
}
