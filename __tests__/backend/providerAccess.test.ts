import {
  deleteAccount,
  disableAccount,
  revokeSessions,
  updateInstitution,
} from '../../dev/seed/admin';
import {createActiveRoom, createWaitingRoom} from './support/testRooms';
import {
  createTestServer,
  expectRefusal,
  expireAuthorizationCache,
  MINUTE_MS,
} from './support/testServer';

const REQUESTS = {
  translate: {text: 'Hello', sourceLanguage: 'en', targetLanguage: 'es'},
  synthesize: {text: 'Hola', language: 'es'},
};

describe.each(['translate', 'synthesize'] as const)('%s', name => {
  const request = REQUESTS[name];

  test('serves listed staff', async () => {
    const server = createTestServer();

    const response = server[name](await server.createStaff(), request);

    await expect(response).resolves.toBeTruthy();
  });

  test('refuses an account that no institution lists', async () => {
    const server = createTestServer();

    const response = server[name](await server.createUnlistedUser(), request);

    await expectRefusal(response, 'accountInactive', '0 institutions');
  });

  test('refuses an account that two institutions list', async () => {
    const server = createTestServer();
    const staff = await server.createStaff();
    await server.createStaff({staffUids: [staff.uid]});

    await expectRefusal(
      server[name](staff, request),
      'accountInactive',
      '2 institutions',
    );
  });

  test('names the cause when the institution record is invalid', async () => {
    const server = createTestServer();
    const staff = await server.createStaff({languages: ['en', 'xx']});

    await expectRefusal(
      server[name](staff, request),
      'accountInactive',
      '"xx"',
    );
  });

  test('refuses an anonymous user even if an institution lists the uid', async () => {
    const server = createTestServer();
    const user = await server.createAnonymousUser();
    await server.createStaff({staffUids: [user.uid]});

    await expectRefusal(server[name](user, request), 'notRoomMember');
  });

  test.each([
    ['disabled', disableAccount],
    ['deleted', deleteAccount],
    ['revoked', revokeSessions],
  ])(
    'refuses the unexpired token of a %s account',
    async (status, deactivate) => {
      const server = createTestServer();
      const staff = await server.createStaff();
      await deactivate(staff.uid, server.admin);
      const signedInAt = staff.signedInAt - MINUTE_MS;

      const response = server[name]({...staff, signedInAt}, request);

      await expectRefusal(response, 'accountInactive', status);
    },
  );

  test('reads the user record once for consecutive calls', async () => {
    const server = createTestServer();
    const staff = await server.createStaff();
    const getUsers = jest.spyOn(server.admin.auth, 'getUsers');
    jest.spyOn(performance, 'now').mockReturnValue(performance.now());

    await server[name](staff, request);
    await server[name](staff, request);

    expect(getUsers).toHaveBeenCalledTimes(1);
  });

  test('refuses staff 60 s after the account was disabled', async () => {
    const server = createTestServer();
    const staff = await server.createStaff();
    await server[name](staff, request);
    await disableAccount(staff.uid, server.admin);

    await expireAuthorizationCache();

    await expectRefusal(server[name](staff, request), 'accountInactive');
  });

  test('refuses staff 60 s after their removal from staffUids', async () => {
    const server = createTestServer();
    const staff = await server.createStaff();
    await server[name](staff, request);
    await updateInstitution(staff.institutionId, {staffUids: []}, server.admin);

    await expireAuthorizationCache();

    await expectRefusal(server[name](staff, request), 'accountInactive');
  });

  test('serves a refused account as soon as an institution lists it', async () => {
    const server = createTestServer();
    const user = await server.createUnlistedUser();
    await expectRefusal(server[name](user, request), 'accountInactive');

    await server.createStaff({staffUids: [user.uid]});

    await expect(server[name](user, request)).resolves.toBeTruthy();
  });

  test.each(['host', 'guest'] as const)(
    'serves the %s of an active room',
    async role => {
      const {server, roomId, [role]: member} = await createActiveRoom();

      await expect(
        server[name](member, {...request, roomId}),
      ).resolves.toBeTruthy();
    },
  );

  test('refuses a guest who omits roomId', async () => {
    const {server, guest, roomId} = await createActiveRoom();
    await server[name](guest, {...request, roomId});

    await expectRefusal(
      server[name](guest, request),
      'notRoomMember',
      'roomId',
    );
  });

  test('refuses a user who has not joined the room', async () => {
    const {server, guest, roomId} = await createWaitingRoom();

    await expectRefusal(
      server[name](guest, {...request, roomId}),
      'notRoomMember',
    );
  });

  test('refuses a guest 60 s after the room closed', async () => {
    const {server, host, guest, roomId, closeRoom} = await createActiveRoom();
    await server[name](guest, {...request, roomId});
    await closeRoom(host);

    await expireAuthorizationCache();

    await expectRefusal(
      server[name](guest, {...request, roomId}),
      'roomClosed',
    );
  });

  test('refuses a self-registered guest after the room closed', async () => {
    const {server, host, roomId, joinRoom, closeRoom} =
      await createWaitingRoom();
    const user = await server.createUnlistedUser();
    await joinRoom(user);
    await closeRoom(host);

    await expectRefusal(
      server[name](user, {...request, roomId}),
      'accountInactive',
    );
  });

  test('serves the host after the room closed', async () => {
    const {server, host, guest, roomId, closeRoom} = await createActiveRoom();
    await closeRoom(guest);

    await expect(
      server[name](host, {...request, roomId}),
    ).resolves.toBeTruthy();
  });

  test("serves a staff guest in the languages of the host's institution", async () => {
    const {server, roomId, joinRoom} = await createWaitingRoom();
    const visitingStaff = await server.createStaff({
      languages: ['ko', 'ja'],
      defaultVisitorLanguage: 'ja',
    });
    await joinRoom(visitingStaff);

    await expect(
      server[name](visitingStaff, {...request, roomId}),
    ).resolves.toBeTruthy();
  });

  test('refuses a warm-up from an account that no institution lists', async () => {
    const server = createTestServer();

    const response = server[name](await server.createUnlistedUser(), {
      isWarmUp: true,
    });

    await expectRefusal(response, 'accountInactive');
  });
});
