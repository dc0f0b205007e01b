import {Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {PermissionName, PermissionStatus} from '../../types/permission';
import type {Permissions} from '../interfaces/device';

const NATIVE_PERMISSIONS: Record<PermissionName, Permission[]> =
  Platform.OS === 'ios'
    ? {
        microphone: [
          PERMISSIONS.IOS.MICROPHONE,
          PERMISSIONS.IOS.SPEECH_RECOGNITION,
        ],
        camera: [PERMISSIONS.IOS.CAMERA],
      }
    : {
        microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
        camera: [PERMISSIONS.ANDROID.CAMERA],
      };

/** The library's `DENIED` means that the permission can still be requested. */
function combineStatuses(
  statuses: NativeStatus[],
  wasRefused: boolean,
): PermissionStatus {
  const missingStatuses = statuses.filter(status => status !== RESULTS.GRANTED);
  if (missingStatuses.length === 0) {
    return 'granted';
  }
  const isRequestable = missingStatuses.every(
    status => status === RESULTS.DENIED,
  );
  return isRequestable && !wasRefused ? 'undetermined' : 'denied';
}

export function createPermissions(): Permissions & {isPromptOpen(): boolean} {
  // Android's check cannot tell a refused permission from one that was never requested.
  const refusedNames = new Set<PermissionName>();
  const pendingRequests = new Map<PermissionName, Promise<PermissionStatus>>();

  async function showPrompt(name: PermissionName): Promise<PermissionStatus> {
    const statuses = await requestMultiple(NATIVE_PERMISSIONS[name]);
    const status = combineStatuses(Object.values(statuses), true);
    if (status === 'denied') {
      refusedNames.add(name);
    }
    return status;
  }

  return {
    async getStatus(name) {
      const statuses = await checkMultiple(NATIVE_PERMISSIONS[name]);
      return combineStatuses(Object.values(statuses), refusedNames.has(name));
    },
    // Android answers a second request with a refusal while the first prompt is open.
    request(name) {
      const request =
        pendingRequests.get(name) ??
        showPrompt(name).finally(() => pendingRequests.delete(name));
      pendingRequests.set(name, request);
      return request;
    },
    openSystemSettings: () => openSettings(),
    isPromptOpen: () => pendingRequests.size > 0,
  };
}
