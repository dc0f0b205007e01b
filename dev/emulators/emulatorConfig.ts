import firebaseConfig from '../../firebase.dev.json';

const {auth, firestore, functions} = firebaseConfig.emulators;

/** The `demo-` prefix keeps the Firebase CLI away from every real project. */
export const PROJECT_ID = 'demo-maju';
export const REGION = 'us-central1';
export const EMULATOR_HOST = auth.host;
export const EMULATOR_PORTS = {
  auth: auth.port,
  firestore: firestore.port,
  functions: functions.port,
};

/** The app's configuration for the emulators, which accept any API key. */
export const EMULATOR_APP_CONFIG = {
  apiKey: 'demo-api-key',
  projectId: PROJECT_ID,
  functionsRegion: REGION,
  emulatorHost: EMULATOR_HOST,
};

export const CALLABLE_NAMES = [
  'translate',
  'synthesize',
  'createRoom',
  'getRoomJoinOptions',
  'joinRoom',
  'sendRoomMessage',
  'updateHeartbeat',
  'closeRoom',
];

export function getCallableUrl(name: string): string {
  return `http://${EMULATOR_HOST}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/${REGION}/${name}`;
}
