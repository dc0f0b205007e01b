import fs from 'node:fs';
import {
  APP_DIRECTORY,
  CACHE_DIRECTORY,
  DOCUMENT_DIRECTORY,
  nativeFileSystem,
} from './support/nativeFileSystem';
import {audioFileSystem} from '../../app/services/device/fileSystem';

beforeEach(() => fs.mkdirSync(CACHE_DIRECTORY, {recursive: true}));

afterEach(() => fs.rmSync(APP_DIRECTORY, {recursive: true}));

test('a base64 file is written as binary data', async () => {
  await audioFileSystem.createDirectory('speech');

  await audioFileSystem.writeBase64File('speech/1.mp3', 'AP+A');

  expect([
    ...fs.readFileSync(`${DOCUMENT_DIRECTORY}/audio/speech/1.mp3`),
  ]).toEqual([0, 255, 128]);
});

test('a listing gives the name, kind and size of each entry', async () => {
  await audioFileSystem.createDirectory('conversation/nested');
  await audioFileSystem.writeBase64File('conversation/A.wav', 'AP+A');

  expect(await audioFileSystem.listDirectory('conversation')).toEqual([
    {name: 'A.wav', isDirectory: false, sizeBytes: 3},
    {name: 'nested', isDirectory: true, sizeBytes: 0},
  ]);
});

test('a missing directory lists as empty', async () => {
  expect(await audioFileSystem.listDirectory('')).toEqual([]);
});

test('the audio directory itself is excluded from backups', async () => {
  await audioFileSystem.createDirectory('conversation/nested');

  expect(nativeFileSystem.mkdir).toHaveBeenCalledWith(
    `${DOCUMENT_DIRECTORY}/audio`,
    expect.objectContaining({NSURLIsExcludedFromBackupKey: true}),
  );
});

test('removing a directory removes its contents', async () => {
  await audioFileSystem.createDirectory('conversation');
  await audioFileSystem.writeBase64File('conversation/A.wav', 'AP+A');

  await audioFileSystem.removePath('conversation');

  expect(await audioFileSystem.listDirectory('')).toEqual([]);
});

test('removing a missing path succeeds', async () => {
  await expect(audioFileSystem.removePath('missing')).resolves.toBeUndefined();
});

test('a failed removal rejects', async () => {
  await audioFileSystem.createDirectory('conversation');
  nativeFileSystem.unlink.mockRejectedValueOnce(new Error('EACCES'));

  await expect(audioFileSystem.removePath('conversation')).rejects.toThrow(
    'EACCES',
  );
});

test('the free space is that of the internal storage', async () => {
  nativeFileSystem.getFSInfo.mockResolvedValue({freeSpace: 7, freeSpaceEx: 99});

  expect(await audioFileSystem.getFreeBytes()).toBe(7);
});

test("only the recognizer's temporary files are removed from the cache", async () => {
  fs.writeFileSync(`${CACHE_DIRECTORY}/temp_3f2a-41c0.pcm`, '');
  fs.writeFileSync(`${CACHE_DIRECTORY}/temp_image.png`, '');

  await audioFileSystem.removeRecognizerTemporaryFiles();

  expect(fs.readdirSync(CACHE_DIRECTORY)).toEqual(['temp_image.png']);
});
