import type {
  AudioFileSystem,
  DirectoryEntry,
} from '../../app/services/interfaces/audio';
import type {KeyValueStore} from '../../app/services/interfaces/device';
import {getParentPath} from '../../dev/fakes/getParentPath';

export function createMemoryStore() {
  const entries = new Map<string, string>();
  const store: KeyValueStore = {
    getItem: async key => entries.get(key) ?? null,
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    async setItem(key, value) {
      entries.set(key, value);
    },
    async setMany(newEntries) {
      Object.entries(newEntries).forEach(([key, value]) =>
        entries.set(key, value),
      );
    },
    async removeItem(key) {
      entries.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => entries.delete(key));
    },
  };
  return {...store, entries};
}

export function createMemoryFileSystem() {
  const fileSizes = new Map<string, number>();
  const directories = new Set<string>(['']);

  function addFile(path: string, sizeBytes: number): void {
    if (!directories.has(getParentPath(path))) {
      throw new Error(`parent directory of "${path}" does not exist`);
    }
    fileSizes.set(path, sizeBytes);
  }

  function createEntry(path: string): DirectoryEntry {
    return {
      name: path.slice(path.lastIndexOf('/') + 1),
      isDirectory: directories.has(path),
      sizeBytes: fileSizes.get(path) ?? 0,
    };
  }

  const fileSystem: AudioFileSystem = {
    async createDirectory(path) {
      for (let current = path; current; current = getParentPath(current)) {
        directories.add(current);
      }
    },
    async writeBase64File(path, base64) {
      addFile(path, Buffer.byteLength(base64, 'base64'));
    },
    listDirectory: async path =>
      [...directories, ...fileSizes.keys()]
        .filter(child => child !== '' && getParentPath(child) === path)
        .map(createEntry),
    async removePath(path) {
      [...directories, ...fileSizes.keys()]
        .filter(other => other === path || other.startsWith(`${path}/`))
        .forEach(other => {
          directories.delete(other);
          fileSizes.delete(other);
        });
    },
    getFreeBytes: async () => 10_000_000_000,
    async removeRecognizerTemporaryFiles() {},
  };
  return {...fileSystem, addFile, listFiles: () => [...fileSizes.keys()]};
}
