import {randomUUID} from 'node:crypto';
import {deleteApp, getApps, initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  connectFunctionsEmulator,
  getFunctions,
  httpsCallable,
} from 'firebase/functions';
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  PROJECT_ID,
  REGION,
} from '../../../dev/emulators/emulatorConfig';
import type {InstitutionRecord} from '../../../dev/seed/accounts';
import {createStaffAccount} from '../../../dev/seed/admin';

afterEach(() => Promise.all(getApps().map(deleteApp)));

/** A signed-out Firebase client that calls the Functions emulator over HTTP, as the app does. */
export function createTestClient() {
  const app = initializeApp(
    {projectId: PROJECT_ID, apiKey: 'test'},
    randomUUID(),
  );
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  const functions = getFunctions(app, REGION);
  connectFunctionsEmulator(functions, EMULATOR_HOST, EMULATOR_PORTS.functions);
  return {
    auth,
    async call<Response>(name: string, request: object): Promise<Response> {
      return (await httpsCallable<object, Response>(functions, name)(request))
        .data;
    },
  };
}

export async function createStaffClient(
  institution: Partial<InstitutionRecord> = {},
) {
  const client = createTestClient();
  const {uid, email, password} = await createStaffAccount(institution);
  await signInWithEmailAndPassword(client.auth, email, password);
  return {...client, uid};
}
