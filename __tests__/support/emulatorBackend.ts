import {randomUUID} from 'node:crypto';
import {inMemoryPersistence} from 'firebase/auth';
import {createFirebaseServices} from '../../app/services/firebase/createFirebaseServices';
import type {BackendServices} from '../../app/services/interfaces';
import {EMULATOR_APP_CONFIG} from '../../dev/emulators/emulatorConfig';
import {createStaffAccount} from '../../dev/seed/admin';

function createEmulatorBackend(): BackendServices {
  return createFirebaseServices(
    EMULATOR_APP_CONFIG,
    inMemoryPersistence,
    randomUUID(),
  );
}

/** The app's Firebase client, signed in to the emulators with a new staff account. */
export async function createStaffBackend() {
  const backend = createEmulatorBackend();
  const {uid, email, password} = await createStaffAccount();
  await backend.auth.signInWithPassword(email, password);
  return {backend, uid};
}

/** Creates a room for an English-speaking host, and joins it as a new Spanish-speaking guest. */
export async function createActiveRoom(hostBackend: BackendServices) {
  const {roomId, code} = await hostBackend.rooms.call('createRoom', {
    hostLanguage: 'en',
  });
  const guestBackend = createEmulatorBackend();
  await guestBackend.auth.signInAnonymously();
  await guestBackend.rooms.call('joinRoom', {code, guestLanguage: 'es'});
  return {roomId, guestBackend};
}
