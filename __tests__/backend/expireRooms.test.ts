import {createActiveRoom, createWaitingRoom} from './support/testRooms';
import {MINUTE_MS, type TestServer} from './support/testServer';

const DAY_MS = 24 * 60 * MINUTE_MS;

async function runAfter(server: TestServer, durationMs: number) {
  server.advanceTime(durationMs);
  await server.expireRooms();
}

test.each([
  [10 * MINUTE_MS - 1, 'waiting'],
  [10 * MINUTE_MS, 'expired'],
])('after %d ms without a guest a room is %s', async (durationMs, state) => {
  const {server, readRoom} = await createWaitingRoom();

  await runAfter(server, durationMs);

  expect(await readRoom()).toMatchObject({state});
});

test.each([
  [3 * MINUTE_MS - 1, 'active'],
  [3 * MINUTE_MS, 'closed'],
])(
  'after %d ms without either heartbeat a room is %s',
  async (durationMs, state) => {
    const {server, readRoom} = await createActiveRoom();

    await runAfter(server, durationMs);

    expect(await readRoom()).toMatchObject({state, closedByUid: null});
  },
);

test.each([
  [30 * MINUTE_MS - 1, 'active'],
  [30 * MINUTE_MS, 'closed'],
])(
  "after %d ms with only the guest's heartbeat a room is %s",
  async (durationMs, state) => {
    const {server, guest, sendHeartbeat, readRoom} = await createActiveRoom();
    server.advanceTime(durationMs);
    await sendHeartbeat(guest);

    await server.expireRooms();

    expect(await readRoom()).toMatchObject({state});
  },
);

test('an abandoned room gets an end marker', async () => {
  const {server, host, sendMessage, readMessages} = await createActiveRoom();
  await sendMessage(host);

  await runAfter(server, 3 * MINUTE_MS);

  expect(await readMessages()).toMatchObject([{kind: 'turn'}, {kind: 'end'}]);
});

test.each([
  [2 * MINUTE_MS - 1, 2],
  [2 * MINUTE_MS, 0],
])(
  '%d ms after a close, %d messages remain',
  async (durationMs, messageCount) => {
    const {server, host, sendMessage, closeRoom, readMessages} =
      await createActiveRoom();
    await sendMessage(host);
    await closeRoom(host);

    await runAfter(server, durationMs);

    expect(await readMessages()).toHaveLength(messageCount);
  },
);

test('no message remains 7 minutes after both apps stop, with each deadline just missing a run', async () => {
  const {server, host, sendMessage, readMessages} = await createActiveRoom();
  await sendMessage(host);

  for (let runCount = 0; runCount < 7; runCount++) {
    await runAfter(server, MINUTE_MS - 1);
  }

  expect(await readMessages()).toEqual([]);
});

test("deleting one room's messages leaves another's", async () => {
  const {server, host, closeRoom} = await createActiveRoom();
  const otherRoom = await createActiveRoom({}, server);
  await otherRoom.sendMessage(otherRoom.host);
  await closeRoom(host);

  await runAfter(server, 2 * MINUTE_MS);

  expect(await otherRoom.readMessages()).toHaveLength(1);
});

test('a room that cannot be processed does not delay the deletion of messages', async () => {
  const {server, host, closeRoom, readMessages} = await createActiveRoom();
  await closeRoom(host);
  await server.admin.firestore
    .doc('rooms/malformed')
    .set({state: 'active', createdAt: 0});

  await expect(runAfter(server, 2 * MINUTE_MS)).rejects.toThrow(
    'failed for 1 rooms',
  );

  expect(await readMessages()).toEqual([]);
});

test('a room is kept for a day', async () => {
  const {server, readRoom} = await createWaitingRoom();

  await runAfter(server, DAY_MS - 1);

  expect(await readRoom()).toBeDefined();
});

test('after a day a room is deleted with its messages', async () => {
  const {server, host, sendMessage, readRoom, readMessages} =
    await createActiveRoom();
  await sendMessage(host);

  await runAfter(server, DAY_MS);

  expect(await readRoom()).toBeUndefined();
  expect(await readMessages()).toEqual([]);
});
