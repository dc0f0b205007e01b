import {indexedDBLocalPersistence} from 'firebase/auth';
import {createServices} from '../../../app/services/createServices';
import {createFirebaseServices} from '../../../app/services/firebase/createFirebaseServices';
import type {DeviceServices, Services} from '../../../app/services/interfaces';
import {EMULATOR_APP_CONFIG} from '../../emulators/emulatorConfig';

/** Firebase stores the signed-in user under the app name, so each `deviceId` has its own. */
export function createDevServices(
  device: DeviceServices,
  deviceId: string,
): Services {
  return createServices(
    device,
    createFirebaseServices(
      EMULATOR_APP_CONFIG,
      indexedDBLocalPersistence,
      deviceId,
    ),
  );
}
