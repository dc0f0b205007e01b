import {
  createConversation,
  createTestRepository,
  OWNER_ID,
  RECORDING_SIZE_BYTES,
  STARTED_AT,
} from '../../support/testConversations';

const KEEP_AUDIO = {endedAt: STARTED_AT, keepsAudio: true};

test('three turns saved with audio are three playable turns', async () => {
  const {device, storeSaved} = createTestRepository();
  const {conversation} = await storeSaved({hasAudio: true});
  const {repository, cleanUp} = createTestRepository(device);
  await cleanUp();

  const transcript = await repository.readSavedTranscript(
    OWNER_ID,
    conversation.id,
  );

  expect(transcript?.turns.map(turn => turn.audioPath)).toEqual(
    device.fileSystem.listFiles(),
  );
  expect(transcript?.audioUsage.turnCount).toBe(3);
});

test('saving as text deletes the recordings and leaves no turn playable', async () => {
  const {device, repository, storeUnfinished} = createTestRepository();
  const {conversation} = await storeUnfinished({hasAudio: true});

  await repository.saveConversation(conversation, {
    endedAt: STARTED_AT,
    keepsAudio: false,
  });

  expect(device.fileSystem.listFiles()).toEqual([]);
  expect(
    await repository.readSavedTranscript(OWNER_ID, conversation.id),
  ).toMatchObject({
    turns: [{audioPath: null}, {audioPath: null}, {audioPath: null}],
    missingAudioPaths: [],
  });
});

test('saving with audio deletes a recording that no turn refers to', async () => {
  const {device, repository, storeUnfinished} = createTestRepository();
  const {conversation} = await storeUnfinished({hasAudio: true});
  const unusedPath = await repository.createRecordingPath(conversation, 'B');
  device.fileSystem.addFile(unusedPath, RECORDING_SIZE_BYTES);

  await repository.saveConversation(conversation, KEEP_AUDIO);

  expect(device.fileSystem.listFiles()).not.toContain(unusedPath);
});

test('a conversation without recordings has no audio mark, whatever was chosen', async () => {
  const {repository, storeUnfinished, listItems} = createTestRepository();
  const {conversation} = await storeUnfinished();

  await repository.saveConversation(conversation, KEEP_AUDIO);

  const [{summary}] = await listItems();
  expect(summary?.conversation.hasAudio).toBe(false);
});

test('a recording that two turns share counts once towards the size', async () => {
  const {repository, storeUnfinished} = createTestRepository();
  const {conversation, turns} = await storeUnfinished({
    hasAudio: true,
    turns: [{}],
  });
  await repository.writeTurns(conversation, {
    turns: [{...turns[0], id: 'second-turn', seq: 2}],
    removedSeqs: [],
  });

  expect(await repository.getAudioUsage(conversation)).toEqual({
    turnCount: 2,
    sizeBytes: RECORDING_SIZE_BYTES,
  });
});

test('a recording that a crash lost or left empty is reported as missing', async () => {
  const {device, repository, storeUnfinished} = createTestRepository();
  const {conversation} = await storeUnfinished({hasAudio: true});
  const [, lostPath, emptyPath] = device.fileSystem.listFiles();
  await device.fileSystem.removePath(lostPath);
  device.fileSystem.addFile(emptyPath, 44);

  const transcript = await repository.readUnfinishedTranscript(conversation);

  expect(transcript.missingAudioPaths).toEqual([lostPath, emptyPath]);
  expect(transcript.audioUsage.turnCount).toBe(1);
});

test("removing the visitor's audio keeps only the staff member's", async () => {
  const {device, repository, storeUnfinished} = createTestRepository();
  const {conversation, turns} = await storeUnfinished({hasAudio: true});
  const unusedPath = await repository.createRecordingPath(conversation, 'B');
  device.fileSystem.addFile(unusedPath, RECORDING_SIZE_BYTES);

  await repository.removeSpeakerAudio(conversation, 'B');

  const transcript = await repository.readUnfinishedTranscript(conversation);
  const staffPaths = [turns[0].audioPath, turns[2].audioPath];
  expect(device.fileSystem.listFiles()).toEqual(staffPaths);
  expect(transcript.turns[1].audioPath).toBeNull();
});

test('discarding a conversation without turns deletes its recordings', async () => {
  const {device, repository} = createTestRepository();
  const conversation = createConversation();
  const path = await repository.createRecordingPath(conversation, 'A');
  device.fileSystem.addFile(path, RECORDING_SIZE_BYTES);

  await repository.removeConversation(conversation);

  expect(device.fileSystem.listFiles()).toEqual([]);
});

test('the audio total follows saves and deletes', async () => {
  const {repository, storeSaved} = createTestRepository();
  const {conversation} = await storeSaved({hasAudio: true});
  await storeSaved({id: 'conversation-2', hasAudio: true, turns: [{}]});

  await repository.removeConversation(conversation);

  expect(await repository.getHistoryTotals(OWNER_ID)).toEqual({
    conversationCount: 1,
    audioSizeBytes: RECORDING_SIZE_BYTES,
  });
});
