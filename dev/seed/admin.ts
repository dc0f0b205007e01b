/** Administrator operations on the emulators. Node only. */
import {randomUUID} from 'node:crypto';
import {getApps, initializeApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {
  EMULATOR_HOST,
  EMULATOR_PORTS,
  PROJECT_ID,
} from '../emulators/emulatorConfig';
import {DEV_PASSWORD, INSTITUTIONS, type InstitutionRecord} from './accounts';

export interface TestAccount {
  uid: string;
  email: string;
  password: string;
}

export interface TestStaffAccount extends TestAccount {
  institutionId: string;
}

/** The emulators keep the data of each `projectId` apart. */
export function getAdmin(projectId = PROJECT_ID) {
  // The Admin SDK takes the emulators' addresses only from the environment.
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${EMULATOR_HOST}:${EMULATOR_PORTS.firestore}`;
  process.env.METADATA_SERVER_DETECTION = 'none';
  const app =
    getApps().find(({name}) => name === projectId) ??
    initializeApp({projectId}, projectId);
  return {app, auth: getAuth(app), firestore: getFirestore(app)};
}

/** Creates an account that no institution lists. */
export async function createAccount(admin = getAdmin()): Promise<TestAccount> {
  const uid = randomUUID();
  const account = {uid, email: `${uid}@test.example`, password: DEV_PASSWORD};
  await admin.auth.createUser(account);
  return account;
}

/** Creates an account with an institution of its own: a copy of Riverside's, plus `overrides`. */
export async function createStaffAccount(
  overrides: Partial<InstitutionRecord> = {},
  admin = getAdmin(),
): Promise<TestStaffAccount> {
  const account = await createAccount(admin);
  const {id} = await admin.firestore.collection('institutions').add({
    ...INSTITUTIONS.riverside,
    ...overrides,
    staffUids: [account.uid, ...(overrides.staffUids ?? [])],
  });
  return {...account, institutionId: id};
}

export async function updateInstitution(
  institutionId: string,
  fields: Partial<InstitutionRecord>,
  admin = getAdmin(),
): Promise<void> {
  await admin.firestore.doc(`institutions/${institutionId}`).update(fields);
}

export async function disableAccount(
  uid: string,
  admin = getAdmin(),
): Promise<void> {
  await admin.auth.updateUser(uid, {disabled: true});
}

export function deleteAccount(uid: string, admin = getAdmin()): Promise<void> {
  return admin.auth.deleteUser(uid);
}

/** Affects sign-ins of an earlier second only, because Firebase compares whole seconds. */
export function revokeSessions(uid: string, admin = getAdmin()): Promise<void> {
  return admin.auth.revokeRefreshTokens(uid);
}
