import {EMPTY_QUERY} from '../../../app/types/history';
import {
  createTestRepository,
  OWNER_ID,
  STARTED_AT,
} from '../../support/testConversations';

describe('a conversation with 3 MB of turns', () => {
  async function storeLargeConversation() {
    const {device, storeSaved} = createTestRepository();
    const stored = await storeSaved({
      turns: Array.from({length: 1600}, (_, index) => ({
        sourceText: `source ${index} `.padEnd(1000, 'a'),
        translatedText: `translation ${index} `.padEnd(1000, 'b'),
      })),
    });
    return {...stored, ...createTestRepository(device)};
  }

  test('is readable after a relaunch', async () => {
    const {repository, conversation, turns} = await storeLargeConversation();

    const transcript = await repository.readSavedTranscript(
      OWNER_ID,
      conversation.id,
    );

    expect(transcript?.turns).toEqual(turns);
  });

  test('stores no value that Android cannot read', async () => {
    const {device} = await storeLargeConversation();

    const sizes = [...device.keyValueStore.entries.values()].map(value =>
      Buffer.byteLength(value),
    );

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });

  test('is read and deleted within the variable limit of SQLite', async () => {
    const {device, repository, conversation} = await storeLargeConversation();
    const getMany = jest.spyOn(device.keyValueStore, 'getMany');
    const removeMany = jest.spyOn(device.keyValueStore, 'removeMany');

    await repository.readSavedTranscript(OWNER_ID, conversation.id);
    await repository.removeConversation(conversation);

    const keyCounts = [...getMany.mock.calls, ...removeMany.mock.calls].map(
      ([keys]) => keys.length,
    );
    expect(Math.max(...keyCounts)).toBeLessThan(999);
  });

  test('is searchable up to its last turn', async () => {
    const {listItems, turns} = await storeLargeConversation();

    const [item] = await listItems('translation 1599');

    expect(item.match?.turnId).toBe(turns[1599].id);
  });
});

describe('keys read', () => {
  async function countKeysRead(conversationCount: number) {
    const {device, repository, storeSaved, storeUnfinished} =
      createTestRepository();
    for (let index = 0; index < conversationCount; index++) {
      await storeSaved({id: `saved-${index}`, startedAt: STARTED_AT + index});
    }
    const getMany = jest.spyOn(device.keyValueStore, 'getMany');

    await repository.getHistoryTotals(OWNER_ID);
    await repository.listUnfinishedConversations(OWNER_ID);
    await repository.listSavedConversations(OWNER_ID, EMPTY_QUERY, null);
    await storeUnfinished();

    return getMany.mock.calls.flatMap(([keys]) => keys).length;
  }

  test("Home, History's first rows and a new turn read the same number of keys at any history size", async () => {
    expect(await countKeysRead(450)).toBe(await countKeysRead(45));
  });
});
