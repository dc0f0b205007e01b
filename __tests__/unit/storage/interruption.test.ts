import type {ConversationRepository} from '../../../app/services/interfaces/conversations';
import type {Conversation} from '../../../app/types/conversation';
import {
  createConversation,
  createTestRepository,
  createTurn,
  OTHER_OWNER_ID,
  OWNER_ID,
  STARTED_AT,
} from '../../support/testConversations';
import {createTestDevice, type TestDevice} from '../../support/testDevice';
import {FAULT_KINDS, injectFault} from './faultInjection';

type Operation = (repository: ConversationRepository) => Promise<unknown>;

const RUNNING = createConversation({id: 'running'});
const SAVED = createConversation({id: 'saved'});
const LONG = createConversation({id: 'long'});
const FOREIGN = createConversation({id: 'foreign', ownerId: OTHER_OWNER_ID});

function appendTurn(conversation: Conversation, seq: number): Operation {
  const turns = [createTurn(conversation, seq)];
  return repository =>
    repository.writeTurns(conversation, {turns, removedSeqs: []});
}

function saveRunning(keepsAudio: boolean): Operation {
  return repository =>
    repository.saveConversation(RUNNING, {endedAt: STARTED_AT, keepsAudio});
}

const OPERATIONS: Record<string, Operation> = {
  'appending a first turn': appendTurn(createConversation({id: 'new'}), 1),
  'appending a turn': appendTurn(RUNNING, 4),
  'merging two turns': repository =>
    repository.writeTurns(LONG, {
      turns: [createTurn(LONG, 1, {sourceText: 'Merged'})],
      removedSeqs: [2],
    }),
  'saving text': saveRunning(false),
  'saving text and audio': saveRunning(true),
  discarding: repository => repository.removeConversation(RUNNING),
  'discarding more turns than one call removes': repository =>
    repository.removeConversation(LONG),
  deleting: repository => repository.removeConversation(SAVED),
  "deleting an owner's only conversation": repository =>
    repository.removeConversation(FOREIGN),
  'deleting all': repository => repository.removeSavedConversations(OWNER_ID),
  renaming: repository => repository.renameConversation(SAVED, 'Bed 4'),
};

/** Uses sequential ids, so that every call produces the same keys and paths. */
async function createInitialDevice(): Promise<TestDevice> {
  let uuidCount = 0;
  const device = {
    ...createTestDevice(),
    createUuid: () => `uuid-${uuidCount++}`,
  };
  const {storeSaved, storeUnfinished} = createTestRepository(device);
  await storeSaved({...SAVED, hasAudio: true});
  await storeSaved({id: 'second', hasAudio: true});
  await storeSaved({...FOREIGN, hasAudio: true});
  await storeUnfinished({...RUNNING, hasAudio: true});
  await storeUnfinished({...LONG, turns: Array(510).fill({})});
  return device;
}

/** Relaunches, runs the launch cleanup, and returns every key and file. */
async function relaunchRepository(device: TestDevice) {
  await createTestRepository(device).cleanUp();
  const entries = [...device.keyValueStore.entries].filter(
    ([, value]) => value !== '[]',
  );
  return {
    entries: Object.fromEntries(entries),
    files: device.fileSystem.listFiles(),
  };
}

async function tryOperation(device: TestDevice, operation: Operation) {
  const {repository} = createTestRepository(device);
  const [{status}] = await Promise.allSettled([operation(repository)]);
  return {repository, isResolved: status === 'fulfilled'};
}

async function getCompletedState(operation: Operation) {
  const device = await createInitialDevice();
  await operation(createTestRepository(device).repository);
  return relaunchRepository(device);
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each(FAULT_KINDS)(
    'applies completely or not at all after a %s at each operation',
    async kind => {
      const initialState = await relaunchRepository(
        await createInitialDevice(),
      );
      const completedState = await getCompletedState(operation);
      expect(completedState).not.toEqual(initialState);

      for (let index = 0, hasFaulted = true; hasFaulted; index++) {
        const device = await createInitialDevice();
        const fault = injectFault(device, kind, index);

        const {isResolved} = await tryOperation(fault.faultyDevice, operation);

        const allowedStates = isResolved
          ? [completedState]
          : [initialState, completedState];
        expect(allowedStates).toContainEqual(await relaunchRepository(device));
        hasFaulted = fault.hasFaulted();
      }
    },
  );

  test('completes when it is repeated after a failure of each operation', async () => {
    const completedState = await getCompletedState(operation);

    for (let index = 0, hasFaulted = true; hasFaulted; index++) {
      const device = await createInitialDevice();
      const fault = injectFault(device, 'failure', index);
      const attempt = await tryOperation(fault.faultyDevice, operation);

      if (!attempt.isResolved) {
        await operation(attempt.repository);
      }

      expect(await relaunchRepository(device)).toEqual(completedState);
      hasFaulted = fault.hasFaulted();
    }
  });
});

test.each([
  ['discarding', 'running'],
  ['discarding more turns than one call removes', 'long'],
  ['deleting', 'saved'],
  ["deleting an owner's only conversation", 'foreign'],
  ['deleting all', 'second'],
])('%s leaves no key or file of the conversation', async (name, id) => {
  const {entries, files} = await getCompletedState(OPERATIONS[name]);

  const remainingData = [...Object.entries(entries).flat(), ...files].filter(
    text => text.includes(`/${id}`) || text.includes(`"id":"${id}"`),
  );
  expect(remainingData).toEqual([]);
});

test('a deletion completes after a crash at each operation of the launch cleanup', async () => {
  const deleteAll = OPERATIONS['deleting all'];
  const completedState = await getCompletedState(deleteAll);

  for (let index = 0, hasFaulted = true; hasFaulted; index++) {
    const device = await createInitialDevice();
    jest
      .spyOn(device.fileSystem, 'removePath')
      .mockRejectedValueOnce(new Error('file is busy'));
    await deleteAll(createTestRepository(device).repository);
    const fault = injectFault(device, 'crashAfter', index);

    await createTestRepository(fault.faultyDevice).cleanUp();

    expect(await relaunchRepository(device)).toEqual(completedState);
    hasFaulted = fault.hasFaulted();
  }
});

test("no turn is lost by a crash at each operation of removing a speaker's audio", async () => {
  for (let index = 0, hasFaulted = true; hasFaulted; index++) {
    const device = await createInitialDevice();
    const fault = injectFault(device, 'crashAfter', index);

    await tryOperation(fault.faultyDevice, repository =>
      repository.removeSpeakerAudio(RUNNING, 'B'),
    );

    const {repository} = createTestRepository(device);
    const {turns} = await repository.readUnfinishedTranscript(RUNNING);
    expect(turns.map(turn => turn.seq)).toEqual([1, 2, 3]);
    hasFaulted = fault.hasFaulted();
  }
});
