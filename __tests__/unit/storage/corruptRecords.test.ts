import {EMPTY_QUERY} from '../../../app/types/history';
import {
  createTestRepository,
  OWNER_ID,
  STARTED_AT,
  type TestRepository,
} from '../../support/testConversations';

const SAVED_IDS = ['newer', 'older'];

async function createHistory() {
  const testRepository = createTestRepository();
  const {storeSaved, storeUnfinished} = testRepository;
  await storeSaved({id: 'older', startedAt: STARTED_AT - 1, hasAudio: true});
  const newer = await storeSaved({id: 'newer', hasAudio: true});
  const unfinished = await storeUnfinished({id: 'unfinished', hasAudio: true});
  return {...testRepository, newer, unfinished};
}

async function countReadableTurns({repository, listIds}: TestRepository) {
  const unfinished = await repository.listUnfinishedConversations(OWNER_ID);
  const transcripts = await Promise.all([
    ...unfinished.map(repository.readUnfinishedTranscript),
    ...(await listIds()).map(id =>
      repository.readSavedTranscript(OWNER_ID, id),
    ),
  ]);
  return transcripts.flatMap(transcript => transcript?.turns ?? []).length;
}

test.each(['', '{"truncated', '42', '{}', '[{"id":1}]'])(
  'the value %j in any one record hides no other record',
  async corruptValue => {
    const {device} = await createHistory();
    const {entries} = device.keyValueStore;

    for (const [key, validValue] of [...entries]) {
      entries.set(key, corruptValue);
      const relaunched = createTestRepository(device);
      await relaunched.cleanUp();

      expect({
        key,
        turnCount: await countReadableTurns(relaunched),
        matchingIds: await relaunched.listIds('o'),
        fileCount: device.fileSystem.listFiles().length,
      }).toEqual({
        key,
        turnCount: key.startsWith('v1/turn/') ? 8 : 9,
        matchingIds: SAVED_IDS,
        fileCount: 9,
      });
      entries.set(key, validValue);
    }
  },
);

test('an unreadable turn is reported', async () => {
  const {repository, corruptRecords} = await createHistory();
  corruptRecords('v1/turn/newer/2');

  const transcript = await repository.readSavedTranscript(OWNER_ID, 'newer');

  expect(transcript?.unreadableTurnCount).toBe(1);
});

test('saving keeps an unreadable turn and its recording', async () => {
  const {device, repository, unfinished, corruptRecords, findKeys} =
    await createHistory();
  corruptRecords('v1/turn/unfinished/2');

  await repository.saveConversation(unfinished.conversation, {
    endedAt: STARTED_AT,
    keepsAudio: true,
  });

  expect(findKeys('truncated')).toEqual(['v1/turn/unfinished/2']);
  expect(device.fileSystem.listFiles()).toContain(
    unfinished.turns[1].audioPath,
  );
});

describe('when a record and its replica are both unreadable', () => {
  test('the conversation is listed without a summary, beside the others', async () => {
    const {corruptRecords, listItems} = await createHistory();
    corruptRecords('v1/conversation/newer');

    expect(await listItems()).toMatchObject([
      {id: 'newer', startedAt: STARTED_AT, summary: null},
      {id: 'older', summary: {turnCount: 3}},
    ]);
  });

  test('a search reports that it skipped the conversation', async () => {
    const {repository, corruptRecords} = await createHistory();
    corruptRecords('v1/conversation/newer');

    expect(
      await repository.listSavedConversations(
        OWNER_ID,
        {...EMPTY_QUERY, text: 'pecho'},
        null,
      ),
    ).toMatchObject({items: [{id: 'older'}], isIncomplete: true});
  });

  test('deleting the conversation deletes its turns and recordings', async () => {
    const {device, repository, newer, corruptRecords, findKeys} =
      await createHistory();
    corruptRecords('v1/conversation/newer');

    await repository.removeConversation(newer.conversation);

    expect(findKeys('newer')).toEqual([]);
    expect(device.fileSystem.listFiles()).toHaveLength(6);
  });

  test('an unfinished conversation can still be saved with its turns', async () => {
    const {repository, unfinished, corruptRecords} = await createHistory();
    corruptRecords('v1/conversation/unfinished');
    const [conversation] =
      await repository.listUnfinishedConversations(OWNER_ID);

    await repository.saveConversation(conversation, {
      endedAt: STARTED_AT,
      keepsAudio: true,
    });

    const saved = await repository.readSavedTranscript(OWNER_ID, 'unfinished');
    expect(saved?.turns).toEqual(unfinished.turns);
  });

  test.each(['v1/page/', 'v1/pageList/'])(
    'the list reports the index %s',
    async keyPrefix => {
      const {repository, corruptRecords} = await createHistory();
      corruptRecords(keyPrefix);

      expect(
        await repository.listSavedConversations(OWNER_ID, EMPTY_QUERY, null),
      ).toEqual({items: [], nextCursor: null, isIncomplete: true});
    },
  );

  test.each(['v1/page/', 'v1/pageList/', 'v1/unfinished/'])(
    'a new conversation is saved, and the unreadable value of %s is kept',
    async keyPrefix => {
      const {storeSaved, corruptRecords, listIds, findKeys} =
        await createHistory();
      corruptRecords(keyPrefix);

      await storeSaved({id: 'latest', startedAt: STARTED_AT + 1});

      expect(await listIds()).toContain('latest');
      expect(findKeys('truncated')).toEqual([
        expect.stringMatching(/\/quarantine$/),
      ]);
    },
  );
});
