import type {
  DeepLinks,
  Permissions,
  ScreenReader,
} from '../../app/services/interfaces/device';
import type {
  PermissionName,
  PermissionStatus,
} from '../../app/types/permission';
import type {Announcement} from './devControls';
import type {DeviceStateStore} from './deviceState';

/** The user allows every system prompt. */
export function createFakePermissions(deviceState: DeviceStateStore) {
  let settingsOpenCount = 0;

  function setStatus(name: PermissionName, status: PermissionStatus): void {
    deviceState.update({
      permissions: {...deviceState.get().permissions, [name]: status},
    });
  }

  const permissions: Permissions = {
    getStatus: async name => deviceState.get().permissions[name],
    async request(name) {
      if (deviceState.get().permissions[name] === 'undetermined') {
        setStatus(name, 'granted');
      }
      return deviceState.get().permissions[name];
    },
    async openSystemSettings() {
      settingsOpenCount += 1;
    },
  };

  return {
    ...permissions,
    setStatus,
    getSettingsOpenCount: () => settingsOpenCount,
  };
}

export function createFakeScreenReader(deviceState: DeviceStateStore) {
  const announcements: Announcement[] = [];
  const screenReader: ScreenReader = {
    isEnabled: deviceState.select(state => state.isScreenReaderEnabled),
    announce(text, languageTag) {
      announcements.push({text, languageTag});
    },
  };
  return {...screenReader, announcements};
}

export function createFakeDeepLinks(initialUrl: string | null) {
  const listeners = new Set<(url: string) => void>();
  const deepLinks: DeepLinks = {
    getInitialUrl: async () => initialUrl,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return {
    ...deepLinks,
    openUrl: (url: string) => [...listeners].forEach(listener => listener(url)),
  };
}
