import {MAX_WRONG_ROOM_CODES_PER_MINUTE} from '../../contract/limits';
import {disableAccount} from '../../dev/seed/admin';
import type {Caller} from '../../functions/src/handlers/types';
import {createActiveRoom, createWaitingRoom} from './support/testRooms';
import {expectRefusal, MINUTE_MS, type TestServer} from './support/testServer';

/** Not in the code alphabet, so no room has it. */
const UNKNOWN_CODE = '000000';

function getReasons(results: PromiseSettledResult<unknown>[]): string[] {
  return results.flatMap(result =>
    result.status === 'rejected' ? [result.reason.details.reason] : [],
  );
}

describe.each(['getRoomJoinOptions', 'joinRoom'] as const)('%s', name => {
  function callWithCode(server: TestServer, caller: Caller, code: string) {
    return server[name](caller, {code, guestLanguage: 'es'});
  }

  test('ignores case, spaces and hyphens in the code', async () => {
    const {server, guest, code} = await createWaitingRoom();
    const typedCode = ` ${code.slice(0, 3)}-${code.slice(3)} `.toLowerCase();

    await expect(callWithCode(server, guest, typedCode)).resolves.toBeTruthy();
  });

  test('refuses an unknown code', async () => {
    const {server, guest} = await createWaitingRoom();

    await expectRefusal(
      callWithCode(server, guest, UNKNOWN_CODE),
      'roomNotFound',
      UNKNOWN_CODE,
    );
  });

  test('refuses a second guest', async () => {
    const {server, code} = await createActiveRoom();
    const secondGuest = await server.createAnonymousUser();

    await expectRefusal(callWithCode(server, secondGuest, code), 'roomFull');
  });

  test("refuses the room's own host", async () => {
    const {server, host, code} = await createWaitingRoom();

    await expectRefusal(callWithCode(server, host, code), 'ownRoom');
  });

  test('refuses a room at 10 minutes, before expireRooms has run', async () => {
    const {server, guest, code} = await createWaitingRoom();
    server.advanceTime(10 * MINUTE_MS);

    await expectRefusal(callWithCode(server, guest, code), 'roomExpired');
  });

  test('accepts a room 1 ms before it expires', async () => {
    const {server, guest, code} = await createWaitingRoom();
    server.advanceTime(10 * MINUTE_MS - 1);

    await expect(callWithCode(server, guest, code)).resolves.toBeTruthy();
  });

  test('refuses a room that its host canceled', async () => {
    const {server, host, guest, code, closeRoom} = await createWaitingRoom();
    await closeRoom(host);

    await expectRefusal(callWithCode(server, guest, code), 'roomClosed');
  });

  test('refuses a disabled account', async () => {
    const {server, guest, code} = await createWaitingRoom();
    await disableAccount(guest.uid, server.admin);

    await expectRefusal(callWithCode(server, guest, code), 'accountInactive');
  });

  test('looks up only 10 of 15 concurrent wrong codes', async () => {
    const {server, guest} = await createWaitingRoom();

    const results = await Promise.allSettled(
      Array.from({length: 15}, () => callWithCode(server, guest, UNKNOWN_CODE)),
    );

    expect(getReasons(results).sort()).toEqual([
      ...Array(5).fill('rateLimited'),
      ...Array(10).fill('roomNotFound'),
    ]);
  });

  test('does not count a correct code toward the limit', async () => {
    const {server, guest, code} = await createWaitingRoom();
    for (let index = 0; index < MAX_WRONG_ROOM_CODES_PER_MINUTE; index++) {
      await callWithCode(server, guest, code);
    }

    await expect(callWithCode(server, guest, code)).resolves.toBeTruthy();
  });
});

test("the join options are the institution's name and its languages other than the host's", async () => {
  const {server, guest, code} = await createWaitingRoom({
    name: 'Test Clinic',
    languages: ['en_us', 'es', 'KO'],
  });

  expect(await server.getRoomJoinOptions(guest, {code})).toEqual({
    institutionName: 'Test Clinic',
    languages: ['es', 'ko'],
  });
});

test("joining activates the room with the institution's tag for the guest's language", async () => {
  const {guest, joinRoom, readRoom} = await createWaitingRoom({
    languages: ['en', 'es-MX'],
  });

  await joinRoom(guest, 'ES');

  expect(await readRoom()).toMatchObject({
    state: 'active',
    guestUid: guest.uid,
    guestLanguage: 'es-MX',
  });
});

test.each([true, false])(
  'joining returns audioSaveAllowed %s',
  async audioSaveAllowed => {
    const {guest, roomId, joinRoom} = await createWaitingRoom({
      audioSaveAllowed,
    });

    expect(await joinRoom(guest)).toEqual({
      roomId,
      hostLanguage: 'en',
      audioSaveAllowed,
    });
  },
);

test.each([
  ['an unlisted language', 'de'],
  ["the host's language", 'en'],
])('joining in %s is refused', async (_description, tag) => {
  const {guest, joinRoom} = await createWaitingRoom();

  await expectRefusal(
    joinRoom(guest, tag),
    'invalidArgument',
    `guestLanguage "${tag}"`,
  );
});

test('the same guest may join again, even after 10 minutes', async () => {
  const {server, guest, roomId, joinRoom} = await createActiveRoom();
  server.advanceTime(11 * MINUTE_MS);

  expect(await joinRoom(guest)).toMatchObject({roomId});
});

test('a returning guest is offered only the language that they joined in', async () => {
  const {server, guest, code} = await createActiveRoom();

  const {languages} = await server.getRoomJoinOptions(guest, {code});

  expect(languages).toEqual(['es']);
});

test("staff may join a colleague's room as its guest", async () => {
  const {server, joinRoom, readRoom} = await createWaitingRoom();
  const otherStaff = await server.createStaff();

  await joinRoom(otherStaff);

  expect(await readRoom()).toMatchObject({guestUid: otherStaff.uid});
});

test('of 20 concurrent guests exactly one is admitted', async () => {
  const {server, joinRoom, readRoom} = await createWaitingRoom();
  const guests = await Promise.all(
    Array.from({length: 20}, server.createAnonymousUser),
  );

  const results = await Promise.allSettled(
    guests.map(guest => joinRoom(guest)),
  );

  const admittedIndex = results.findIndex(({status}) => status === 'fulfilled');
  expect(getReasons(results)).toEqual(Array(19).fill('roomFull'));
  expect(await readRoom()).toMatchObject({guestUid: guests[admittedIndex].uid});
});
