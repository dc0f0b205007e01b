import {randomUUID} from 'node:crypto';
import {deleteApp} from 'firebase-admin/app';
import type {RefusalReason} from '../../../contract/errors';
import type {InstitutionRecord} from '../../../dev/seed/accounts';
import {
  createAccount,
  createStaffAccount,
  getAdmin,
} from '../../../dev/seed/admin';
import {AUTHORIZATION_TTL_MS} from '../../../functions/src/handlers/authorizer';
import {createHandlers} from '../../../functions/src/handlers/createHandlers';
import type {Caller} from '../../../functions/src/handlers/types';
import type {Providers} from '../../../functions/src/providers/types';
import {sleep} from '../../support/sleep';

export const MINUTE_MS = 60_000;

function createMockProviders() {
  return {
    translation: {
      warmUp: jest.fn(async () => {}),
      translate: jest.fn(async (..._args: unknown[]) => 'Hola'),
    },
    speech: {
      warmUp: jest.fn(async () => {}),
      hasVoice: jest.fn(async (): Promise<boolean> => true),
      synthesize: jest.fn(async (..._args: unknown[]) => ({
        content: Buffer.from('audio'),
        fileExtension: 'mp3' as const,
      })),
    },
  } satisfies Providers;
}

const openServers: Array<ReturnType<typeof getAdmin>> = [];

afterEach(async () => {
  jest.restoreAllMocks();
  await Promise.all(openServers.splice(0).map(({app}) => deleteApp(app)));
});

/**
 * Runs the production handlers in this process, on a project of their own in the emulators and on a
 * clock that only the test advances. The Functions emulator would spawn a process per concurrent call.
 */
export function createTestServer() {
  const admin = getAdmin(`demo-${randomUUID()}`);
  openServers.push(admin);
  const providers = createMockProviders();
  let time = Date.now();
  const getTime = () => time;

  function toCaller(uid: string, isAnonymous = false): Caller {
    return {uid, isAnonymous, signedInAt: Date.now()};
  }

  return {
    ...createHandlers({...admin, providers, getTime}),
    admin,
    providers,
    getTime,
    advanceTime(durationMs: number) {
      time += durationMs;
    },
    async createStaff(overrides: Partial<InstitutionRecord> = {}) {
      const {uid, institutionId} = await createStaffAccount(overrides, admin);
      return {...toCaller(uid), institutionId};
    },
    async createUnlistedUser() {
      return toCaller((await createAccount(admin)).uid);
    },
    async createAnonymousUser() {
      return toCaller((await admin.auth.createUser({})).uid, true);
    },
  };
}

export type TestServer = ReturnType<typeof createTestServer>;

/** Moves the cache's clock past its TTL. The cache rereads that clock after a 1 ms timer. */
export async function expireAuthorizationCache(): Promise<void> {
  const expiryTime = performance.now() + AUTHORIZATION_TTL_MS + 1;
  jest.spyOn(performance, 'now').mockReturnValue(expiryTime);
  await sleep(5);
}

export function expectRefusal(
  response: Promise<unknown>,
  reason: RefusalReason,
  messagePart = '',
) {
  return expect(response).rejects.toMatchObject({
    details: {reason},
    message: expect.stringContaining(messagePart),
  });
}
