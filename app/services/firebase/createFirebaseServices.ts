import {initializeApp} from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  type Persistence,
} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import type {BackendServices} from '../interfaces';
import {createAuthService} from './authService';
import type {FirebaseConfig} from './config';
import {createInstitutionService} from './institutionService';
import {createInterpretationService} from './interpretationService';
import {createRoomService} from './roomService';

/** Firebase's default emulator ports. */
const EMULATOR_PORTS = {auth: 9099, firestore: 8080, functions: 5001};

/** `appName` keeps several clients in one process, or one browser origin, apart. */
export function createFirebaseServices(
  {apiKey, projectId, functionsRegion, emulatorHost}: FirebaseConfig,
  persistence: Persistence,
  appName = 'maju',
): BackendServices {
  const app = initializeApp({apiKey, projectId}, appName);
  const auth = initializeAuth(app, {persistence});
  const firestore = getFirestore(app);
  const functions = getFunctions(app, functionsRegion);

  if (emulatorHost) {
    connectAuthEmulator(auth, `http://${emulatorHost}:${EMULATOR_PORTS.auth}`, {
      disableWarnings: true,
    });
    connectFirestoreEmulator(firestore, emulatorHost, EMULATOR_PORTS.firestore);
    connectFunctionsEmulator(functions, emulatorHost, EMULATOR_PORTS.functions);
  }

  return {
    auth: createAuthService(auth),
    institutions: createInstitutionService(firestore),
    interpretation: createInterpretationService(functions),
    rooms: createRoomService(firestore, functions),
  };
}
