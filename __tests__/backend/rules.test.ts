import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {
  initializeTestEnvironment,
  type RulesTestContext,
  type RulesTestEnvironment,
} from '@firebase/rules-unit-testing';
import {setLogLevel} from 'firebase/firestore';
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
} from '../../dev/emulators/emulatorConfig';

type Firestore = ReturnType<RulesTestContext['firestore']>;
type Operation = (firestore: Firestore, uid: string) => Promise<unknown>;

/** Each role's sign-in provider. The role's name is its uid. */
const SIGN_IN_PROVIDERS = {
  host: 'password',
  guest: 'anonymous',
  colleague: 'password',
  foreignStaff: 'password',
  selfRegistered: 'password',
  anonymousStranger: 'anonymous',
  listedAnonymous: 'anonymous',
  signedOut: null,
} as const;

type Role = keyof typeof SIGN_IN_PROVIDERS;

const ROLES = Object.keys(SIGN_IN_PROVIDERS) as Role[];

const DOCUMENTS = {
  'institutions/own': {staffUids: ['host', 'colleague', 'listedAnonymous']},
  'institutions/foreign': {staffUids: ['foreignStaff']},
  'rooms/active': {
    hostUid: 'host',
    guestUid: 'guest',
    state: 'active',
    code: 'K7M4QP',
  },
  'rooms/waiting': {hostUid: 'host', guestUid: null, state: 'waiting'},
  'rooms/closed': {hostUid: 'host', guestUid: 'guest', state: 'closed'},
  'rooms/active/messages/1': {seq: 1, senderUid: 'host'},
  'rooms/closed/messages/1': {seq: 1, senderUid: 'guest'},
  'rooms/deleted/messages/1': {seq: 1, senderUid: 'host'},
  'unknown/host': {ownerUid: 'host'},
};

const READERS: Record<keyof typeof DOCUMENTS, Role[]> = {
  'institutions/own': ['host', 'colleague'],
  'institutions/foreign': ['foreignStaff'],
  'rooms/active': ['host', 'guest'],
  'rooms/waiting': ['host'],
  'rooms/closed': ['host', 'guest'],
  'rooms/active/messages/1': ['host', 'guest'],
  'rooms/closed/messages/1': ['host', 'guest'],
  'rooms/deleted/messages/1': [],
  'unknown/host': [],
};

let environment: RulesTestEnvironment;
let clients: Array<{role: Role; firestore: Firestore}>;

function createContext(role: Role): RulesTestContext {
  const provider = SIGN_IN_PROVIDERS[role];
  return provider
    ? environment.authenticatedContext(role, {
        firebase: {sign_in_provider: provider},
      })
    : environment.unauthenticatedContext();
}

async function getAllowedRoles(operation: Operation): Promise<Role[]> {
  const allowedRoles: Role[] = [];
  for (const {role, firestore} of clients) {
    try {
      await operation(firestore, role);
      allowedRoles.push(role);
    } catch (error) {
      expect(error).toMatchObject({code: 'permission-denied'});
    }
  }
  return allowedRoles;
}

beforeAll(async () => {
  // The SDK logs every denied write.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID()}`,
    firestore: {
      host: EMULATOR_HOST,
      port: EMULATOR_PORTS.firestore,
      rules: readFileSync('firestore.rules', 'utf8'),
    },
  });
  await environment.withSecurityRulesDisabled(async context => {
    const firestore = context.firestore();
    await Promise.all(
      Object.entries(DOCUMENTS).map(([path, data]) =>
        firestore.doc(path).set(data),
      ),
    );
  });
  clients = ROLES.map(role => ({
    role,
    firestore: createContext(role).firestore(),
  }));
});

afterAll(() => environment.cleanup());

describe.each(Object.entries(READERS))('%s', (path, readers) => {
  test(`can be read by ${readers.join(' and ') || 'nobody'}`, async () => {
    expect(
      await getAllowedRoles(firestore => firestore.doc(path).get()),
    ).toEqual(readers);
  });

  const getOwnedData = (uid: string) => ({
    staffUids: [uid],
    hostUid: uid,
    guestUid: uid,
    senderUid: uid,
  });

  test.each<[string, Operation]>([
    [
      'create a sibling',
      (firestore, uid) => firestore.doc(path).parent.add(getOwnedData(uid)),
    ],
    [
      'update it',
      (firestore, uid) => firestore.doc(path).update(getOwnedData(uid)),
    ],
    ['delete it', firestore => firestore.doc(path).delete()],
  ])('nobody can %s', async (_description, operation) => {
    expect(await getAllowedRoles(operation)).toEqual([]);
  });
});

test('every account with a password can query for the institutions that list it', async () => {
  const allowedRoles = await getAllowedRoles((firestore, uid) =>
    firestore
      .collection('institutions')
      .where('staffUids', 'array-contains', uid)
      .get(),
  );

  expect(allowedRoles).toEqual([
    'host',
    'colleague',
    'foreignStaff',
    'selfRegistered',
  ]);
});

test("nobody else can query for an account's institution", async () => {
  const allowedRoles = await getAllowedRoles(firestore =>
    firestore
      .collection('institutions')
      .where('staffUids', 'array-contains', 'host')
      .get(),
  );

  expect(allowedRoles).toEqual(['host']);
});

test.each(['active', 'closed'])(
  'only the members can query the messages of the %s room',
  async roomId => {
    const allowedRoles = await getAllowedRoles(firestore =>
      firestore
        .collection(`rooms/${roomId}/messages`)
        .where('seq', '>', 0)
        .orderBy('seq')
        .get(),
    );

    expect(allowedRoles).toEqual(['host', 'guest']);
  },
);

test.each<[string, Operation]>([
  ['all institutions', firestore => firestore.collection('institutions').get()],
  ['all rooms', firestore => firestore.collection('rooms').get()],
  [
    'rooms by code',
    firestore =>
      firestore.collection('rooms').where('code', '==', 'K7M4QP').get(),
  ],
  [
    'the messages of all rooms',
    firestore => firestore.collectionGroup('messages').get(),
  ],
  ['an unknown collection', firestore => firestore.collection('unknown').get()],
])('nobody can list %s', async (_description, operation) => {
  expect(await getAllowedRoles(operation)).toEqual([]);
});
