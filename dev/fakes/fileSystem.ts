import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {AudioFileSystem} from '../../app/services/interfaces/audio';
import {getParentPath} from './getParentPath';

/** Words that are audible in a file between `startMs` and `endMs`. */
export interface SpeechSegment {
  text: string;
  startMs: number;
  endMs: number;
}

/** The speech in an audio file, which tests assert on instead of decoding the audio. */
export interface Transcript {
  languageTag: string;
  segments: SpeechSegment[];
}

export interface AudioFile {
  base64: string;
  transcript: Transcript | null;
}

interface FileSystemOptions {
  databaseName: string;
  getFreeBytes(): number;
  findTranscript(base64: string): Transcript | null;
}

/** Stores one IndexedDB entry per path: an `AudioFile` as JSON, or an empty string for a directory. */
export function createFakeFileSystem({
  databaseName,
  getFreeBytes,
  findTranscript,
}: FileSystemOptions) {
  const storage = createAsyncStorage(databaseName);

  async function findFile(path: string): Promise<AudioFile | null> {
    const value = await storage.getItem(path);
    return value ? JSON.parse(value) : null;
  }

  async function writeFile(path: string, file: AudioFile): Promise<void> {
    const parentPath = getParentPath(path);
    if (parentPath !== '' && (await storage.getItem(parentPath)) !== '') {
      throw new Error(`parent directory of "${path}" does not exist`);
    }
    await storage.setItem(path, JSON.stringify(file));
  }

  const fileSystem: AudioFileSystem = {
    async createDirectory(path) {
      const directories: Record<string, string> = {};
      for (let current = path; current; current = getParentPath(current)) {
        directories[current] = '';
      }
      await storage.setMany(directories);
    },
    writeBase64File: (path, base64) =>
      writeFile(path, {base64, transcript: findTranscript(base64)}),
    async listDirectory(path) {
      const allPaths = await storage.getAllKeys();
      return Promise.all(
        allPaths
          .filter(childPath => getParentPath(childPath) === path)
          .map(async childPath => {
            const file = await findFile(childPath);
            return {
              name: childPath.slice(childPath.lastIndexOf('/') + 1),
              isDirectory: file === null,
              sizeBytes: file ? atob(file.base64).length : 0,
            };
          }),
      );
    },
    async removePath(path) {
      const allPaths = await storage.getAllKeys();
      await storage.removeMany(
        allPaths.filter(other => `${other}/`.startsWith(`${path}/`)),
      );
    },
    getFreeBytes: async () => getFreeBytes(),
    // The fake recognizer holds an open recording in memory, so a crash leaves no file.
    async removeRecognizerTemporaryFiles() {},
  };

  async function listFiles(): Promise<string[]> {
    const entries = await storage.getMany(await storage.getAllKeys());
    return Object.keys(entries).filter(path => entries[path]);
  }

  return {...fileSystem, findFile, writeFile, listFiles};
}

export type FakeFileSystem = ReturnType<typeof createFakeFileSystem>;
