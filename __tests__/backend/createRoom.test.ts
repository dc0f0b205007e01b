import {isRoomCode} from '../../contract/roomCode';
import * as codeGenerator from '../../functions/src/handlers/rooms/generateRoomCode';
import {createWaitingRoom} from './support/testRooms';
import {createTestServer, expectRefusal, MINUTE_MS} from './support/testServer';

const REQUEST = {hostLanguage: 'en'};

test('a new room waits for a guest under a valid code', async () => {
  const {host, code, readRoom} = await createWaitingRoom();

  expect(isRoomCode(code)).toBe(true);
  expect(await readRoom()).toMatchObject({
    code,
    state: 'waiting',
    hostUid: host.uid,
    hostLanguage: 'en',
    institutionId: host.institutionId,
    guestUid: null,
  });
});

test('a new room expires in 10 minutes', async () => {
  const server = createTestServer();

  const {expiresInMs} = await server.createRoom(
    await server.createStaff(),
    REQUEST,
  );

  expect(expiresInMs).toBe(10 * MINUTE_MS);
});

test('concurrent rooms that draw the same code end with different codes', async () => {
  const server = createTestServer();
  const host = await server.createStaff();
  jest
    .spyOn(codeGenerator, 'generateRoomCode')
    .mockReturnValueOnce('K7M4QP')
    .mockReturnValueOnce('K7M4QP');

  const [first, second] = await Promise.all([
    server.createRoom(host, REQUEST),
    server.createRoom(host, REQUEST),
  ]);

  expect(first.code).not.toBe(second.code);
});

test('an unlisted hostLanguage is refused', async () => {
  const server = createTestServer();

  const response = server.createRoom(await server.createStaff(), {
    hostLanguage: 'de',
  });

  await expectRefusal(response, 'invalidArgument', 'hostLanguage "de"');
});

test('a self-registered user cannot host', async () => {
  const server = createTestServer();

  const response = server.createRoom(
    await server.createUnlistedUser(),
    REQUEST,
  );

  await expectRefusal(response, 'accountInactive');
});

test("a guest cannot host with their room's authorization", async () => {
  const {server, guest, roomId, joinRoom} = await createWaitingRoom();
  await joinRoom(guest);

  await expectRefusal(
    server.createRoom(guest, {...REQUEST, roomId}),
    'notRoomMember',
  );
});
