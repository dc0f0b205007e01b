import {randomUUID} from 'expo-crypto';
import {getReactNativePersistence} from 'firebase/auth';
import {createServices} from '../createServices';
import {createFirebaseServices} from '../firebase/createFirebaseServices';
import type {DeviceServices, Services} from '../interfaces';
import {createForegroundState} from './appState';
import {deepLinks} from './deepLinks';
import {readFirebaseConfig} from './environment';
import {audioFileSystem} from './fileSystem';
import {playHaptic} from './haptics';
import {setKeepAwake} from './keepAwake';
import {createKeyValueStore} from './keyValueStore';
import {getPreferredLanguageTags} from './languageTags';
import {createNetworkState} from './networkState';
import {createPermissions} from './permissions';
import {createAudioPlayer} from './player';
import {createSpeechRecognizer} from './recognizer/createSpeechRecognizer';
import {QrScanner} from './scanner/QrScanner';
import {screenReader} from './screenReader';

export function createDeviceServices(): Services {
  const permissions = createPermissions();
  const device: DeviceServices = {
    keyValueStore: createKeyValueStore('maju'),
    fileSystem: audioFileSystem,
    recognizer: createSpeechRecognizer(),
    player: createAudioPlayer(),
    permissions,
    screenReader,
    deepLinks,
    QrScanner,
    isNetworkConnected: createNetworkState(),
    isAppInForeground: createForegroundState(permissions.isPromptOpen),
    getPreferredLanguageTags,
    createUuid: randomUUID,
    playHaptic,
    setKeepAwake,
  };
  const persistence = getReactNativePersistence(
    createKeyValueStore('firebase-auth'),
  );
  return createServices(
    device,
    createFirebaseServices(readFirebaseConfig(), persistence),
  );
}
