import {indexedDBLocalPersistence} from 'firebase/auth';
import {createServices} from '../../../app/services/createServices';
import type {FirebaseConfig} from '../../../app/services/firebase/config';
import {createFirebaseServices} from '../../../app/services/firebase/createFirebaseServices';
import type {DeviceServices, Services} from '../../../app/services/interfaces';
import {
  EMULATOR_HOST,
  PROJECT_ID,
  REGION,
} from '../../emulators/emulatorConfig';

const EMULATOR_CONFIG: FirebaseConfig = {
  apiKey: 'demo-api-key',
  projectId: PROJECT_ID,
  functionsRegion: REGION,
  emulatorHost: EMULATOR_HOST,
};

/** Firebase stores the signed-in user under the app name, so each `deviceId` has its own. */
export function createDevServices(
  device: DeviceServices,
  deviceId: string,
): Services {
  return createServices(
    device,
    createFirebaseServices(
      EMULATOR_CONFIG,
      indexedDBLocalPersistence,
      deviceId,
    ),
  );
}
