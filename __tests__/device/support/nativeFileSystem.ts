import fs from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {NativeModules} from 'react-native';

/** Registers react-native-fs's native module on a temporary directory. Import it before the library. */

export const APP_DIRECTORY = path.join(tmpdir(), `maju-device-${process.pid}`);
export const DOCUMENT_DIRECTORY = `${APP_DIRECTORY}/Documents`;
export const CACHE_DIRECTORY = `${APP_DIRECTORY}/Caches`;

export const nativeFileSystem = {
  getConstants: () => ({
    DocumentDirectoryPath: DOCUMENT_DIRECTORY,
    CachesDirectoryPath: CACHE_DIRECTORY,
    FileTypeRegular: '0',
    FileTypeDirectory: '1',
  }),
  exists: async (target: string) => fs.existsSync(target),
  mkdir: jest.fn(async (target: string, _options: object) => {
    fs.mkdirSync(target, {recursive: true});
  }),
  writeFile: async (target: string, base64: string) =>
    fs.writeFileSync(target, base64, 'base64'),
  // Like the native implementations, `readDir` and `unlink` reject for a missing path.
  readDir: async (directory: string) =>
    fs.readdirSync(directory).map(name => {
      const entryPath = `${directory}/${name}`;
      const stats = fs.statSync(entryPath);
      const type = stats.isDirectory() ? '1' : '0';
      return {name, path: entryPath, size: stats.size, type};
    }),
  unlink: jest.fn(async (target: string) =>
    fs.rmSync(target, {recursive: true}),
  ),
  getFSInfo: jest.fn(),
};

NativeModules.ReactNativeFs = nativeFileSystem;
