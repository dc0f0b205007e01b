/** A fixture is the storage of a released format. It never changes, and every release must open it. */
import {existsSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {FORMAT_VERSION} from '../../../app/services/storage/conversations/keys';
import fixture from '../../fixtures/storage-v1.json';
import {createTestRepository, OWNER_ID} from '../../support/testConversations';
import {createTestDevice} from '../../support/testDevice';

async function openFixture() {
  const device = createTestDevice();
  await device.keyValueStore.setMany(fixture.entries);
  for (const [path, sizeBytes] of Object.entries(fixture.fileSizes)) {
    await device.fileSystem.createDirectory(dirname(path));
    device.fileSystem.addFile(path, sizeBytes);
  }
  const testRepository = createTestRepository(device);
  await testRepository.cleanUp();
  return testRepository;
}

test('the current format version has a fixture', () => {
  const path = `../../fixtures/storage-v${FORMAT_VERSION}.json`;

  expect(existsSync(join(__dirname, path))).toBe(true);
});

describe('format version 1', () => {
  test('lists its saved conversation', async () => {
    const {listItems} = await openFixture();

    expect(await listItems()).toMatchObject([
      {
        startedAt: Date.UTC(2026, 2, 9, 10, 42),
        summary: {conversation: {title: 'Bed 4', hasAudio: true}, turnCount: 3},
      },
    ]);
  });

  test('opens turns with their translations, revisions and recordings', async () => {
    const {repository} = await openFixture();

    expect(
      await repository.readSavedTranscript(OWNER_ID, 'with-audio'),
    ).toMatchObject({
      turns: [
        {speaker: 'A', translatedText: 'Buenos días. ¿Qué le pasa?'},
        {speaker: 'B', sourceText: 'Me duele el pecho.', translatedText: null},
        {revisions: [{kind: 'edited', sourceText: 'Take fifty drops.'}]},
      ],
      audioUsage: {turnCount: 3, sizeBytes: 300_000},
    });
  });

  test("opens a guest's room in message order", async () => {
    const {repository} = await openFixture();

    expect(
      await repository.readSavedTranscript('guest', 'guest-room'),
    ).toMatchObject({
      conversation: {mode: 'room', ownerSpeaker: 'B', langB: 'es-MX'},
      turns: [{seq: 2}, {seq: 1}],
    });
  });

  test('is searchable', async () => {
    const {listIds} = await openFixture();

    expect(await listIds('quince')).toEqual(['with-audio']);
  });

  test('recovers its unfinished conversation without the merged turn', async () => {
    const {repository} = await openFixture();

    const [conversation] =
      await repository.listUnfinishedConversations(OWNER_ID);
    const {turns} = await repository.readUnfinishedTranscript(conversation);

    expect(turns.map(turn => turn.seq)).toEqual([1, 3]);
  });

  test('finishes its pending deletion', async () => {
    const {device, findKeys} = await openFixture();

    expect(findKeys('deleted')).toEqual([]);
    expect(device.fileSystem.listFiles()).toHaveLength(3);
  });
});
