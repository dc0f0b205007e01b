import {
  createTestRepository,
  OTHER_OWNER_ID,
  STARTED_AT,
} from '../../support/testConversations';

/** The first owner has a saved and an unfinished conversation, both with audio. */
async function createSharedPhone() {
  const testRepository = createTestRepository();
  const {device, storeSaved, storeUnfinished} = testRepository;
  const saved = await storeSaved({id: 'saved', hasAudio: true});
  const unfinished = await storeUnfinished({id: 'unfinished', hasAudio: true});
  return {
    ...testRepository,
    saved: saved.conversation,
    unfinished: unfinished.conversation,
    readState: () => ({
      entries: [...device.keyValueStore.entries].filter(
        ([key]) => !key.includes(OTHER_OWNER_ID) && !key.includes('pending'),
      ),
      files: device.fileSystem.listFiles(),
    }),
  };
}

describe("a second owner, given the first owner's conversations,", () => {
  test('lists none', async () => {
    const {listIds} = await createSharedPhone();

    expect(await listIds('', OTHER_OWNER_ID)).toEqual([]);
  });

  test('counts none', async () => {
    const {repository} = await createSharedPhone();

    expect(await repository.getHistoryTotals(OTHER_OWNER_ID)).toEqual({
      conversationCount: 0,
      audioSizeBytes: 0,
    });
  });

  test('finds none', async () => {
    const {listIds} = await createSharedPhone();

    expect(await listIds('pecho', OTHER_OWNER_ID)).toEqual([]);
  });

  test('opens none by id', async () => {
    const {repository, saved} = await createSharedPhone();

    expect(
      await repository.readSavedTranscript(OTHER_OWNER_ID, saved.id),
    ).toBeNull();
  });

  test('recovers none', async () => {
    const {repository} = await createSharedPhone();

    expect(
      await repository.listUnfinishedConversations(OTHER_OWNER_ID),
    ).toEqual([]);
  });

  test('saves none as their own', async () => {
    const {repository, unfinished} = await createSharedPhone();

    await expect(
      repository.saveConversation(
        {...unfinished, ownerId: OTHER_OWNER_ID},
        {endedAt: STARTED_AT, keepsAudio: false},
      ),
    ).rejects.toThrow('does not belong to "owner-2"');
  });

  test('renames none', async () => {
    const {repository, saved} = await createSharedPhone();

    await expect(
      repository.renameConversation({...saved, ownerId: OTHER_OWNER_ID}, 'A'),
    ).rejects.toThrow('does not belong to "owner-2"');
  });

  test('deletes none by id', async () => {
    const {repository, saved, unfinished, readState} =
      await createSharedPhone();
    const initialState = readState();

    for (const conversation of [saved, unfinished]) {
      await repository.removeConversation({
        ...conversation,
        ownerId: OTHER_OWNER_ID,
      });
    }

    expect(readState()).toEqual(initialState);
  });

  test('deletes none with "Delete all"', async () => {
    const {repository, storeSaved, readState} = await createSharedPhone();
    const initialState = readState();
    await storeSaved({id: 'own', ownerId: OTHER_OWNER_ID, hasAudio: true});

    await repository.removeSavedConversations(OTHER_OWNER_ID);

    expect(readState()).toEqual(initialState);
  });
});
