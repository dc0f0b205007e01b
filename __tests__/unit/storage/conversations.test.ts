import fc from 'fast-check';
import {
  createConversation,
  createTestRepository,
  createTurn,
  OWNER_ID,
  STARTED_AT,
} from '../../support/testConversations';

describe('turns', () => {
  test('the first write makes the conversation recoverable after a relaunch', async () => {
    const {device, storeUnfinished} = createTestRepository();
    const {conversation, turns} = await storeUnfinished();

    const {repository} = createTestRepository(device);

    expect(await repository.listUnfinishedConversations(OWNER_ID)).toEqual([
      conversation,
    ]);
    const transcript = await repository.readUnfinishedTranscript(conversation);
    expect(transcript.turns).toEqual(turns);
  });

  test('concurrent writes of one turn apply in call order', async () => {
    const {repository} = createTestRepository();
    const conversation = createConversation();
    const writeTranslation = (translatedText: string | null) =>
      repository.writeTurns(conversation, {
        turns: [createTurn(conversation, 1, {translatedText})],
        removedSeqs: [],
      });

    await Promise.all([writeTranslation(null), writeTranslation('Hola')]);

    const {turns} = await repository.readUnfinishedTranscript(conversation);
    expect(turns.map(turn => turn.translatedText)).toEqual(['Hola']);
  });

  test('a merged turn disappears, and later turns remain', async () => {
    const {repository, storeUnfinished} = createTestRepository();
    const {conversation} = await storeUnfinished();

    await repository.writeTurns(conversation, {turns: [], removedSeqs: [2]});

    const transcript = await repository.readUnfinishedTranscript(conversation);
    expect(transcript.turns.map(turn => turn.seq)).toEqual([1, 3]);
    expect(transcript.unreadableTurnCount).toBe(0);
  });

  test('room turns are ordered by roomSeq, with unsent turns last', async () => {
    const {repository, storeUnfinished} = createTestRepository();
    const {conversation} = await storeUnfinished({
      turns: [{roomSeq: null}, {roomSeq: 2}, {roomSeq: null}, {roomSeq: 1}],
    });

    const {turns} = await repository.readUnfinishedTranscript(conversation);

    expect(turns.map(turn => turn.seq)).toEqual([4, 2, 1, 3]);
  });

  test('a translation that arrives after the save is kept and searchable', async () => {
    const {repository, storeSaved, listIds} = createTestRepository();
    const {conversation, turns} = await storeSaved({
      turns: [{translatedText: null}],
    });

    await repository.writeTurns(conversation, {
      turns: [{...turns[0], translatedText: 'Buenos días'}],
      removedSeqs: [],
    });

    expect(await listIds('buenos')).toEqual([conversation.id]);
    expect(await repository.listUnfinishedConversations(OWNER_ID)).toEqual([]);
  });

  test('a translation that arrives after a discard restores nothing', async () => {
    const {repository, storeUnfinished, findKeys} = createTestRepository();
    const {conversation, turns} = await storeUnfinished();

    await Promise.all([
      repository.removeConversation(conversation),
      repository.writeTurns(conversation, {turns, removedSeqs: []}),
    ]);

    expect(findKeys(conversation.id)).toEqual([]);
  });
});

describe('saved conversations', () => {
  test("the summary has the turn count and the visitor's first sentence in the owner's language", async () => {
    const {storeSaved, listItems} = createTestRepository();
    await storeSaved();

    const [{summary}] = await listItems();

    expect(summary).toMatchObject({
      conversation: {status: 'saved'},
      turnCount: 3,
      preview: {text: 'My chest hurts.', languageTag: 'en'},
    });
  });

  test('saving twice lists the conversation once', async () => {
    const {repository, storeSaved, listIds} = createTestRepository();
    const {conversation} = await storeSaved();

    await repository.saveConversation(conversation, {
      endedAt: STARTED_AT,
      keepsAudio: false,
    });

    expect(await listIds()).toEqual([conversation.id]);
  });

  test.each([
    ['  Bed  4\n', 'Bed 4'],
    ['   ', null],
  ])('the title %j is stored as %j', async (input, expectedTitle) => {
    const {repository, storeSaved, listItems} = createTestRepository();
    const {conversation} = await storeSaved({title: 'Earlier title'});

    await repository.renameConversation(conversation, input);

    const [{summary}] = await listItems();
    expect(summary?.conversation.title).toBe(expectedTitle);
  });

  test('deleting all saved conversations keeps an unfinished one', async () => {
    const {repository, storeSaved, storeUnfinished, findKeys} =
      createTestRepository();
    await storeSaved({id: 'conversation-saved'});
    const {conversation, turns} = await storeUnfinished();

    await repository.removeSavedConversations(OWNER_ID);

    expect(findKeys('conversation-saved')).toEqual([]);
    const transcript = await repository.readUnfinishedTranscript(conversation);
    expect(transcript.turns).toEqual(turns);
  });

  test('any order of saves and deletes lists the remaining conversations newest first', async () => {
    const operationsArbitrary = fc.array(
      fc.record({minute: fc.nat(150), isDeleted: fc.boolean()}),
      {minLength: 450, maxLength: 500},
    );
    const property = fc.asyncProperty(operationsArbitrary, async operations => {
      const {repository, storeSaved, listIds} = createTestRepository();
      const conversations = operations.map(({minute, isDeleted}, index) => ({
        id: `conversation-${1000 + index}`,
        ownerId: OWNER_ID,
        startedAt: STARTED_AT + minute * 60_000,
        isDeleted,
      }));
      for (const {id, startedAt} of conversations) {
        await storeSaved({id, startedAt, turns: [{}]});
      }
      for (const deleted of conversations.filter(item => item.isDeleted)) {
        await repository.removeConversation(deleted);
      }

      const expectedIds = conversations
        .filter(item => !item.isDeleted)
        .sort((first, second) => second.startedAt - first.startedAt)
        .map(item => item.id);
      expect(await listIds()).toEqual(expectedIds);
      const totals = await repository.getHistoryTotals(OWNER_ID);
      expect(totals.conversationCount).toBe(expectedIds.length);
    });

    await fc.assert(property, {seed: 3, numRuns: 4});
  });
});
