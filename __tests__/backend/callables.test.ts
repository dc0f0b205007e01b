/** The callables as the app reaches them: through the Firebase client and the Functions emulator. */
import {createUserWithEmailAndPassword, signInAnonymously} from 'firebase/auth';
import {randomUUID} from 'node:crypto';
import type {RoomResponse} from '../../contract/rooms';
import {CALLABLE_NAMES} from '../../dev/emulators/emulatorConfig';
import {DEV_PASSWORD} from '../../dev/seed/accounts';
import {disableAccount} from '../../dev/seed/admin';
import {createStaffClient, createTestClient} from './support/testClient';
import {createMessageRequest} from './support/testRooms';
import {expectRefusal} from './support/testServer';

const REQUESTS = {
  translate: {text: 'No puedo', sourceLanguage: 'es', targetLanguage: 'en'},
  synthesize: {text: 'No puedo', language: 'es'},
};

async function createRoomClients() {
  const host = await createStaffClient();
  const guest = createTestClient();
  await signInAnonymously(guest.auth);
  const {roomId, code} = await host.call<RoomResponse<'createRoom'>>(
    'createRoom',
    {hostLanguage: 'en'},
  );
  await guest.call('joinRoom', {code, guestLanguage: 'es'});
  return {host, guest, roomId};
}

test.each(CALLABLE_NAMES)('%s refuses a signed-out caller', async name => {
  await expectRefusal(createTestClient().call(name, {}), 'unauthenticated');
});

describe.each(Object.entries(REQUESTS))('%s', (name, request) => {
  test('serves staff who pass roomId as undefined', async () => {
    const staff = await createStaffClient();

    await expect(
      staff.call(name, {...request, roomId: undefined}),
    ).resolves.toBeTruthy();
  });

  test('serves the guest of an active room', async () => {
    const {guest, roomId} = await createRoomClients();

    await expect(guest.call(name, {...request, roomId})).resolves.toBeTruthy();
  });

  test('refuses an anonymous caller', async () => {
    const client = createTestClient();
    await signInAnonymously(client.auth);

    await expectRefusal(client.call(name, request), 'notRoomMember');
  });

  test('refuses a self-registered caller', async () => {
    const client = createTestClient();
    await createUserWithEmailAndPassword(
      client.auth,
      `${randomUUID()}@test.example`,
      DEV_PASSWORD,
    );

    await expectRefusal(client.call(name, request), 'accountInactive');
  });

  test('refuses a caller who was disabled after signing in', async () => {
    const staff = await createStaffClient();
    await disableAccount(staff.uid);

    await expectRefusal(staff.call(name, request), 'accountInactive');
  });

  test('answers a warm-up with null', async () => {
    const staff = await createStaffClient();

    expect(await staff.call(name, {isWarmUp: true})).toBeNull();
  });
});

test('a room runs from its creation to its close', async () => {
  const {host, guest, roomId} = await createRoomClients();

  await host.call('sendRoomMessage', createMessageRequest(roomId));
  await guest.call('updateHeartbeat', {roomId, isSpeaking: true});
  await guest.call('sendRoomMessage', createMessageRequest(roomId));

  expect(await host.call('closeRoom', {roomId, lastReadSeq: 2})).toEqual({
    endSeq: 3,
  });
});
