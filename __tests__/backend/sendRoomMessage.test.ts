import {randomUUID} from 'node:crypto';
import type {RoomMessage, TurnMessage} from '../../contract/rooms';
import {updateInstitution} from '../../dev/seed/admin';
import type {Caller} from '../../functions/src/handlers/types';
import {createActiveRoom, createWaitingRoom} from './support/testRooms';
import {expectRefusal, expireAuthorizationCache} from './support/testServer';

const LONG_TEST_TIMEOUT_MS = 240_000;

function createRange(length: number, start = 0): number[] {
  return Array.from({length}, (_, index) => start + index);
}

function getTextsOf({uid}: Caller, messages: RoomMessage[]): string[] {
  return messages
    .filter((message): message is TurnMessage => message.kind === 'turn')
    .filter(({senderUid}) => senderUid === uid)
    .map(({sourceText}) => sourceText);
}

test('a message is stored with its content and its sender', async () => {
  const {guest, roomId, sendMessage, readMessages} = await createActiveRoom();
  const content = {
    idempotencyKey: 'key',
    turnId: 'turn-1',
    sourceText: 'No puedo',
    translatedTexts: {en: "I can't"},
    revisionKind: 'corrected',
    mergedTurnIds: ['turn-2'],
  };

  await sendMessage(guest, content);

  expect(await readMessages()).toEqual([
    {
      ...content,
      kind: 'turn',
      roomId,
      seq: 1,
      senderUid: guest.uid,
      senderLang: 'es',
      final: true,
    },
  ]);
});

test('a sender cannot set the fields that the server owns', async () => {
  const {host, guest, sendMessage, readMessages} = await createActiveRoom();

  await sendMessage(guest, {senderUid: host.uid, seq: 9, kind: 'end'});

  expect(await readMessages()).toMatchObject([
    {senderUid: guest.uid, seq: 1, kind: 'turn'},
  ]);
});

test("a translation is keyed by the room's tag for the partner's language", async () => {
  const {host, sendMessage, readMessages} = await createActiveRoom({
    languages: ['en', 'es-MX'],
  });

  await sendMessage(host, {translatedTexts: {es: 'Hola'}});

  expect(await readMessages()).toMatchObject([
    {translatedTexts: {'es-MX': 'Hola'}},
  ]);
});

test('a translation may be longer than the limit of its source', async () => {
  const {host, sendMessage} = await createActiveRoom();

  const response = sendMessage(host, {translatedTexts: {es: 'a'.repeat(3000)}});

  await expect(response).resolves.toEqual({seq: 1});
});

test.each([
  [{sourceText: ' '}, 'sourceText is empty'],
  [{sourceText: 'a'.repeat(1001)}, 'sourceText length 1001 exceeds 1000'],
  [
    {translatedTexts: {ko: '안녕'}},
    'translatedTexts has key "ko", expected "es"',
  ],
  [{revisionKind: 'undone'}, 'revisionKind is not one of edited, corrected'],
  [{idempotencyKey: null}, 'idempotencyKey has type null, expected string'],
])('invalid input %# is refused by name', async (overrides, message) => {
  const {host, sendMessage} = await createActiveRoom();

  await expectRefusal(sendMessage(host, overrides), 'invalidArgument', message);
});

test('a repeated call returns the first seq and stores nothing', async () => {
  const {host, guest, sendMessage, readMessages} = await createActiveRoom();
  await sendMessage(host, {idempotencyKey: 'key'});
  await sendMessage(guest);

  expect(await sendMessage(host, {idempotencyKey: 'key'})).toEqual({seq: 1});
  expect(await readMessages()).toHaveLength(2);
});

test("one member's idempotencyKey does not suppress the other's message", async () => {
  const {host, guest, sendMessage} = await createActiveRoom();
  await sendMessage(host, {idempotencyKey: 'key'});

  expect(await sendMessage(guest, {idempotencyKey: 'key'})).toEqual({seq: 2});
});

test('a call repeated after the close still returns its seq', async () => {
  const {host, guest, sendMessage, closeRoom} = await createActiveRoom();
  await sendMessage(host, {idempotencyKey: 'key'});
  await closeRoom(guest);

  expect(await sendMessage(host, {idempotencyKey: 'key'})).toEqual({seq: 1});
});

test('a new message is refused after the close', async () => {
  const {host, guest, sendMessage, closeRoom} = await createActiveRoom();
  await closeRoom(guest);

  await expectRefusal(sendMessage(host), 'roomClosed');
});

test('a new message is refused after the messages were deleted', async () => {
  const {host, guest, sendMessage, closeRoom} = await createActiveRoom();
  await closeRoom(guest);
  await closeRoom(host, 1);

  await expectRefusal(sendMessage(guest), 'roomClosed');
});

test('a message is refused before a guest has joined', async () => {
  const {host, sendMessage} = await createWaitingRoom();

  await expectRefusal(sendMessage(host), 'invalidArgument', 'is waiting');
});

test('a message from a non-member is refused', async () => {
  const {server, sendMessage} = await createActiveRoom();

  await expectRefusal(sendMessage(await server.createStaff()), 'notRoomMember');
});

test('a message to an unknown room is refused', async () => {
  const {host, sendMessage} = await createActiveRoom();

  await expectRefusal(
    sendMessage(host, {roomId: randomUUID()}),
    'roomNotFound',
  );
});

test('a message from a host who is no longer staff is refused', async () => {
  const {server, host, sendMessage} = await createActiveRoom();
  await updateInstitution(host.institutionId, {staffUids: []}, server.admin);
  await expireAuthorizationCache();

  await expectRefusal(sendMessage(host), 'accountInactive');
});

test(
  'two members who each send 200 messages with concurrent repeats store each once, in order',
  async () => {
    const {host, guest, sendMessage, readMessages} = await createActiveRoom();
    const texts = createRange(200).map(String);

    async function sendAllTexts(sender: Caller) {
      for (const [index, sourceText] of texts.entries()) {
        const request = {sourceText, idempotencyKey: randomUUID()};
        const callCount = index % 4 === 0 ? 3 : 1;
        await Promise.all(
          createRange(callCount).map(() => sendMessage(sender, request)),
        );
      }
    }
    await Promise.all([sendAllTexts(host), sendAllTexts(guest)]);

    const messages = await readMessages();
    expect(messages.map(({seq}) => seq)).toEqual(createRange(400, 1));
    expect(getTextsOf(host, messages)).toEqual(texts);
    expect(getTextsOf(guest, messages)).toEqual(texts);
  },
  LONG_TEST_TIMEOUT_MS,
);

test('sends that race with a close are stored before the end marker or refused', async () => {
  const {host, guest, sendMessage, closeRoom, readMessages} =
    await createActiveRoom();

  const [results, {endSeq}] = await Promise.all([
    Promise.allSettled(createRange(8).map(() => sendMessage(guest))),
    closeRoom(host),
  ]);

  const sentCount = results.filter(({status}) => status === 'fulfilled').length;
  const kinds = (await readMessages()).map(({kind}) => kind);
  expect(kinds).toEqual([...Array(sentCount).fill('turn'), 'end']);
  expect(endSeq).toBe(sentCount + 1);
});
