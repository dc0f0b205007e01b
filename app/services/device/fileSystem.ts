import {
  CachesDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type {AudioFileSystem} from '../interfaces/audio';
import {AUDIO_DIRECTORY, resolveAudioPath} from './audioDirectory';

/** For iOS. On Android the manifest excludes all app data from backups. */
const DIRECTORY_OPTIONS = {
  NSURLIsExcludedFromBackupKey: true,
  // A recording that is open when the phone locks can still be closed.
  NSFileProtectionKey: 'NSFileProtectionCompleteUnlessOpen',
};

/** Android's recorder writes to such a file, and converts it to WAV when it stops. */
const RECOGNIZER_TEMPORARY_FILE_PATTERN = /^temp_.+\.pcm$/;

async function removeIfPresent(absolutePath: string): Promise<void> {
  try {
    await unlink(absolutePath);
  } catch (error) {
    if (await exists(absolutePath)) {
      throw error;
    }
  }
}

export const audioFileSystem: AudioFileSystem = {
  async createDirectory(path) {
    // `mkdir` excludes only the last path component from backups.
    await mkdir(AUDIO_DIRECTORY, DIRECTORY_OPTIONS);
    await mkdir(resolveAudioPath(path), DIRECTORY_OPTIONS);
  },

  writeBase64File: (path, base64) =>
    writeFile(resolveAudioPath(path), base64, 'base64'),

  async listDirectory(path) {
    const absolutePath = resolveAudioPath(path);
    if (!(await exists(absolutePath))) {
      return [];
    }
    const entries = await readDir(absolutePath);
    return entries.map(entry => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      sizeBytes: entry.isDirectory() ? 0 : entry.size,
    }));
  },

  removePath: path => removeIfPresent(resolveAudioPath(path)),

  getFreeBytes: async () => (await getFSInfo()).freeSpace,

  async removeRecognizerTemporaryFiles() {
    const entries = await readDir(CachesDirectoryPath);
    await Promise.all(
      entries
        .filter(entry => RECOGNIZER_TEMPORARY_FILE_PATTERN.test(entry.name))
        .map(entry => removeIfPresent(entry.path)),
    );
  },
};
