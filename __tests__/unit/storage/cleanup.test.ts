import {sleep} from '../../support/sleep';
import {
  createConversation,
  createTestRepository,
  OTHER_OWNER_ID,
  RECORDING_SIZE_BYTES,
} from '../../support/testConversations';
import {createTestDevice} from '../../support/testDevice';

async function createDeviceWithSpeechCache() {
  const device = createTestDevice();
  await device.fileSystem.createDirectory('speech');
  device.fileSystem.addFile('speech/sentence.mp3', 1000);
  return device;
}

test('deletes the recordings of a session that crashed before its first turn', async () => {
  const {device, repository} = createTestRepository();
  const path = await repository.createRecordingPath(createConversation(), 'A');
  device.fileSystem.addFile(path, RECORDING_SIZE_BYTES);

  await createTestRepository(device).cleanUp();

  expect(device.fileSystem.listFiles()).toEqual([]);
});

test("keeps another owner's saved and unfinished recordings", async () => {
  const {device, storeSaved, storeUnfinished} = createTestRepository();
  const options = {ownerId: OTHER_OWNER_ID, hasAudio: true};
  await storeSaved({...options, id: 'saved'});
  await storeUnfinished({...options, id: 'unfinished'});

  await createTestRepository(device).cleanUp();

  expect(device.fileSystem.listFiles()).toHaveLength(6);
});

test('keeps the recordings of an unreadable conversation', async () => {
  const {device, storeSaved, corruptRecords} = createTestRepository();
  await storeSaved({hasAudio: true});
  corruptRecords('v1/');

  await createTestRepository(device).cleanUp();

  expect(device.fileSystem.listFiles()).toHaveLength(3);
});

test('keeps every recording when the store cannot be read', async () => {
  const {device, storeSaved} = createTestRepository();
  await storeSaved({hasAudio: true});
  jest.spyOn(device.keyValueStore, 'getMany').mockRejectedValue(new Error());

  await createTestRepository(device).cleanUp();

  expect(device.fileSystem.listFiles()).toHaveLength(3);
});

test.each([0, 1, 2, 3, 5, 8, 13])(
  'keeps the first recording of a session that starts %i microtasks before it',
  async microtaskCount => {
    const {device, repository, cleanUp} = createTestRepository();
    const pendingPath = repository.createRecordingPath(
      createConversation(),
      'A',
    );
    for (let index = 0; index < microtaskCount; index++) {
      await Promise.resolve();
    }

    const cleanup = cleanUp();
    device.fileSystem.addFile(await pendingPath, RECORDING_SIZE_BYTES);
    await cleanup;

    expect(device.fileSystem.listFiles()).toEqual([await pendingPath]);
  },
);

test("deletes the recognizer's temporary files before a new recording can start", async () => {
  const {device, repository, cleanUp} = createTestRepository();
  const events: string[] = [];
  device.fileSystem.removeRecognizerTemporaryFiles = async () => {
    await sleep(0);
    events.push('temporary files removed');
  };

  const cleanup = cleanUp();
  await repository.createRecordingPath(createConversation(), 'A');
  events.push('recording path created');
  await cleanup;

  expect(events).toEqual(['temporary files removed', 'recording path created']);
});

test("keeps the recognizer's temporary files once a recording may be open", async () => {
  const {device, repository, cleanUp} = createTestRepository();
  const removeTemporaryFiles = jest.spyOn(
    device.fileSystem,
    'removeRecognizerTemporaryFiles',
  );
  await repository.createRecordingPath(createConversation(), 'A');

  await cleanUp();

  expect(removeTemporaryFiles).not.toHaveBeenCalled();
});

test('deletes the read-aloud audio of an earlier launch', async () => {
  const device = await createDeviceWithSpeechCache();

  await createTestRepository(device).cleanUp();

  expect(device.fileSystem.listFiles()).toEqual([]);
});

test('keeps the read-aloud audio while a session runs', async () => {
  const device = await createDeviceWithSpeechCache();

  await createTestRepository(device).repository.cleanUp(() => true);

  expect(device.fileSystem.listFiles()).toEqual(['speech/sentence.mp3']);
});
