import {disableAccount} from '../../dev/seed/admin';
import {createActiveRoom, createWaitingRoom} from './support/testRooms';
import {
  expectRefusal,
  expireAuthorizationCache,
  MINUTE_MS,
} from './support/testServer';

const END_SEQ = 2;

/** The room holds one turn, then the end marker. */
async function createRoomClosedByHost() {
  const room = await createActiveRoom();
  await room.sendMessage(room.host);
  await room.closeRoom(room.host, 1);
  return room;
}

test.each(['host', 'guest'] as const)(
  'the %s can close an active room',
  async role => {
    const {
      server,
      closeRoom,
      readRoom,
      [role]: member,
    } = await createActiveRoom();

    await closeRoom(member);

    expect(await readRoom()).toMatchObject({
      state: 'closed',
      closedByUid: member.uid,
      closedAt: server.getTime(),
    });
  },
);

test('closing appends the end marker after the last turn', async () => {
  const {roomId, readMessages} = await createRoomClosedByHost();

  expect((await readMessages()).at(-1)).toEqual({
    kind: 'end',
    roomId,
    seq: END_SEQ,
  });
});

test('cancelling a waiting room closes it without an end marker', async () => {
  const {host, closeRoom, readRoom} = await createWaitingRoom();

  expect(await closeRoom(host)).toEqual({endSeq: null});
  expect(await readRoom()).toMatchObject({state: 'closed'});
});

test('closing an expired room leaves it expired', async () => {
  const {server, host, closeRoom, readRoom} = await createWaitingRoom();
  server.advanceTime(10 * MINUTE_MS);
  await server.expireRooms();

  await closeRoom(host);

  expect(await readRoom()).toMatchObject({state: 'expired'});
});

test('a cancel that races with a join gives an admitted guest an end marker', async () => {
  const {host, guest, joinRoom, closeRoom} = await createWaitingRoom();

  const [[joinResult], {endSeq}] = await Promise.all([
    Promise.allSettled([joinRoom(guest)]),
    closeRoom(host),
  ]);

  expect(endSeq).toBe(joinResult.status === 'fulfilled' ? 1 : null);
});

test('both members closing at once append one end marker', async () => {
  const {host, guest, closeRoom, readMessages} = await createActiveRoom();

  const responses = await Promise.all([closeRoom(host), closeRoom(guest)]);

  expect(responses).toEqual([{endSeq: 1}, {endSeq: 1}]);
  expect(await readMessages()).toHaveLength(1);
});

test('the messages are deleted when the partner has read the end marker', async () => {
  const {guest, closeRoom, readMessages} = await createRoomClosedByHost();

  await closeRoom(guest, END_SEQ);

  expect(await readMessages()).toEqual([]);
});

test('the messages remain while the partner has not read the end marker', async () => {
  const {guest, closeRoom, readMessages} = await createRoomClosedByHost();

  await closeRoom(guest, END_SEQ - 1);

  expect(await readMessages()).toHaveLength(END_SEQ);
});

test('the messages remain when only the closer has read the end marker', async () => {
  const {host, closeRoom, readMessages} = await createRoomClosedByHost();

  await closeRoom(host, END_SEQ);

  expect(await readMessages()).toHaveLength(END_SEQ);
});

test('the messages remain for the second member when expireRooms closed the room', async () => {
  const {server, host, sendMessage, closeRoom, readMessages} =
    await createActiveRoom();
  await sendMessage(host);
  server.advanceTime(3 * MINUTE_MS);
  await server.expireRooms();

  await closeRoom(host, END_SEQ);

  expect(await readMessages()).toHaveLength(END_SEQ);
});

test('a call repeated after the deletion returns the same endSeq and writes nothing', async () => {
  const {host, guest, closeRoom, readMessages} = await createRoomClosedByHost();
  await closeRoom(guest, END_SEQ);

  expect(await closeRoom(host, 1)).toEqual({endSeq: END_SEQ});
  expect(await readMessages()).toEqual([]);
});

test('a conversation of more than 500 messages is deleted completely', async () => {
  const {server, host, guest, roomId, closeRoom, readMessages} =
    await createActiveRoom();
  const {firestore} = server.admin;
  const batch = firestore.batch();
  for (let seq = 1; seq <= 600; seq++) {
    batch.create(firestore.doc(`rooms/${roomId}/messages/${seq}`), {seq});
  }
  await batch.commit();
  await closeRoom(host);

  await closeRoom(guest, 601);

  expect(await readMessages()).toEqual([]);
});

test('a disabled host can still close their room', async () => {
  const {server, host, closeRoom} = await createActiveRoom();
  await disableAccount(host.uid, server.admin);
  await expireAuthorizationCache();

  expect(await closeRoom(host)).toEqual({endSeq: 1});
});

test('a non-member cannot close a room', async () => {
  const {server, closeRoom} = await createActiveRoom();

  await expectRefusal(closeRoom(await server.createStaff()), 'notRoomMember');
});

test('a negative lastReadSeq is refused by name', async () => {
  const {host, closeRoom} = await createActiveRoom();

  await expectRefusal(closeRoom(host, -1), 'invalidArgument', 'lastReadSeq');
});
