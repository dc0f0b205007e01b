import {randomUUID} from 'node:crypto';
import type {DeviceServices} from '../../app/services/interfaces';
import type {QrScanner} from '../../app/services/interfaces/device';
import type {
  PermissionName,
  PermissionStatus,
} from '../../app/types/permission';
import {createObservable} from '../../dev/fakes/createObservable';
import {createMemoryFileSystem, createMemoryStore} from './memoryStorage';
import {createTestPlayer, createTestRecognizer} from './testAudio';

function createTestPermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    microphone: 'granted',
    camera: 'granted',
  };
  return {
    statuses,
    getStatus: async (name: PermissionName) => statuses[name],
    async request(name: PermissionName) {
      if (statuses[name] === 'undetermined') {
        statuses[name] = 'granted';
      }
      return statuses[name];
    },
    async openSystemSettings() {},
  };
}

function createTestScreenReader() {
  const announcements: {text: string; languageTag: string}[] = [];
  return {
    announcements,
    isEnabled: createObservable(false),
    announce(text: string, languageTag: string) {
      announcements.push({text, languageTag});
    },
  };
}

function createTestDeepLinks() {
  const listeners = new Set<(url: string) => void>();
  return {
    getInitialUrl: async (): Promise<string | null> => null,
    subscribe(listener: (url: string) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    openUrl: (url: string) => listeners.forEach(listener => listener(url)),
  };
}

/** Pass an earlier device as `storage` to simulate a relaunch. */
export function createTestDevice(
  storage = {
    keyValueStore: createMemoryStore(),
    fileSystem: createMemoryFileSystem(),
  },
) {
  return {
    keyValueStore: storage.keyValueStore,
    fileSystem: storage.fileSystem,
    recognizer: createTestRecognizer(storage.fileSystem.addFile),
    player: createTestPlayer(),
    permissions: createTestPermissions(),
    screenReader: createTestScreenReader(),
    deepLinks: createTestDeepLinks(),
    QrScanner: (() => null) as QrScanner,
    isNetworkConnected: createObservable(true),
    isAppInForeground: createObservable(true),
    getPreferredLanguageTags: () => ['en-US'],
    createUuid: (): string => randomUUID(),
    playHaptic() {},
    setKeepAwake(_isEnabled: boolean) {},
  } satisfies DeviceServices;
}

export type TestDevice = ReturnType<typeof createTestDevice>;
