import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {DeviceServices} from '../../app/services/interfaces';
import {createPreferenceRepository} from '../../app/services/storage/preferenceRepository';
import {createFakeCamera} from './camera';
import {createDeviceStateStore} from './deviceState';
import {createDialogueReader} from './dialogueReader';
import {createFakeFileSystem} from './fileSystem';
import {installFakeNetwork} from './network';
import {createFakePlayer} from './player';
import {createSpeechScript} from './recognitionScript';
import {createFakeRecognizer} from './recognizer';
import {installSynthesisObserver} from './synthesisObserver';
import {
  createFakeDeepLinks,
  createFakePermissions,
  createFakeScreenReader,
} from './system';

export interface FakeDeviceOptions {
  /** Prefixes every storage name, so that phones on one origin share nothing. */
  deviceId: string;
  /** The deep link that launched the app. */
  initialUrl: string | null;
}

/** Call it once per page, because it wraps the page's `fetch`. */
export function createFakeDevice({deviceId, initialUrl}: FakeDeviceOptions) {
  const deviceState = createDeviceStateStore(`${deviceId}-state`);
  installFakeNetwork(deviceState);
  const {findTranscript} = installSynthesisObserver();

  const keyValueStore = createAsyncStorage(`${deviceId}-store`);
  const fileSystem = createFakeFileSystem({
    databaseName: `${deviceId}-files`,
    getFreeBytes: () => deviceState.get().freeBytes,
    findTranscript,
  });
  const dialogueReader = createDialogueReader(
    deviceState,
    createPreferenceRepository(keyValueStore),
  );
  const camera = createFakeCamera(deviceState);

  const services = {
    keyValueStore,
    fileSystem,
    recognizer: createFakeRecognizer({
      deviceState,
      fileSystem,
      getDefaultScript: async locale =>
        createSpeechScript(await dialogueReader.readNextLine(locale)),
    }),
    player: createFakePlayer(fileSystem),
    permissions: createFakePermissions(deviceState),
    screenReader: createFakeScreenReader(deviceState),
    deepLinks: createFakeDeepLinks(initialUrl),
    QrScanner: camera.QrScanner,
    isNetworkConnected: deviceState.select(
      ({network}) => network !== 'disconnected',
    ),
    isAppInForeground: deviceState.select(state => state.isAppInForeground),
    getPreferredLanguageTags: () => deviceState.get().preferredLanguageTags,
    createUuid: () => crypto.randomUUID(),
    // A desktop browser has no vibration motor and no screen lock.
    playHaptic() {},
    setKeepAwake() {},
  } satisfies DeviceServices;

  return {services, deviceState, dialogueReader, camera};
}

export type FakeDevice = ReturnType<typeof createFakeDevice>;
