import {disableAccount} from '../../dev/seed/admin';
import {createActiveRoom, createWaitingRoom} from './support/testRooms';
import {
  expectRefusal,
  expireAuthorizationCache,
  MINUTE_MS,
} from './support/testServer';

test.each([
  ['host', 'guest'],
  ['guest', 'host'],
] as const)(
  "the %s's heartbeat leaves the %s's presence unchanged",
  async (role, partnerRole) => {
    const {
      server,
      sendHeartbeat,
      readRoom,
      [role]: member,
    } = await createActiveRoom();
    const joinTime = server.getTime();
    server.advanceTime(15_000);

    await sendHeartbeat(member, true);

    expect(await readRoom()).toMatchObject({
      [`${role}Presence`]: {heartbeatAt: joinTime + 15_000, isSpeaking: true},
      [`${partnerRole}Presence`]: {heartbeatAt: joinTime, isSpeaking: false},
    });
  },
);

test("a heartbeat returns the room's state and the server's time", async () => {
  const {server, guest, sendHeartbeat} = await createActiveRoom();

  expect(await sendHeartbeat(guest)).toEqual({
    state: 'active',
    serverTime: server.getTime(),
  });
});

test('a heartbeat reports that the partner closed the room', async () => {
  const {host, guest, sendHeartbeat, closeRoom} = await createActiveRoom();
  await closeRoom(host);

  expect(await sendHeartbeat(guest)).toMatchObject({state: 'closed'});
});

test('a heartbeat reports an overdue waiting room as expired', async () => {
  const {server, host, sendHeartbeat} = await createWaitingRoom();
  server.advanceTime(10 * MINUTE_MS);

  expect(await sendHeartbeat(host)).toMatchObject({state: 'expired'});
});

test("a non-member's heartbeat is refused", async () => {
  const {server, sendHeartbeat} = await createActiveRoom();

  await expectRefusal(
    sendHeartbeat(await server.createAnonymousUser()),
    'notRoomMember',
  );
});

test('a disabled host cannot keep a room open', async () => {
  const {server, host, sendHeartbeat} = await createActiveRoom();
  await disableAccount(host.uid, server.admin);
  await expireAuthorizationCache();

  await expectRefusal(sendHeartbeat(host), 'accountInactive');
});
