import {screen} from '@testing-library/react-native';
import {GUEST_OWNER_ID} from '../../../app/types/conversation';
import {createTestServices} from '../../support/createTestServices';
import {pressButton} from '../../support/renderApp';
import {TEST_PROFILE, TEST_STAFF} from '../../support/testBackend';
import {
  type ConversationOptions,
  OTHER_OWNER_ID,
} from '../../support/testConversations';
import {
  confirmWith,
  failNextCall,
  getRows,
  launchApp,
  storeConversations,
} from './historySteps';

const TITLE = 'Recovered session — Save or Discard.';
const SAVE_TEXT = /Save text(?! \+)/;
const SAVE_AUDIO = /Save text \+ audio/;

function storeUnfinished(...conversations: ConversationOptions[]) {
  return storeConversations([], conversations);
}

test("the prompt shows the turns in the owner's language", async () => {
  await launchApp(await storeUnfinished({}));

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.getAllByTestId('recovered-turn')).toHaveLength(3);
  expect(screen.getByText('My chest hurts.')).toBeOnTheScreen();
});

test('"Show more" reveals the later turns', async () => {
  await launchApp(await storeUnfinished({turns: Array(7).fill({})}));

  await pressButton('Show more');

  expect(screen.getAllByTestId('recovered-turn')).toHaveLength(7);
});

test('a saved conversation lasts until its last turn', async () => {
  await launchApp(await storeUnfinished({}));

  await pressButton(SAVE_TEXT);
  await pressButton(/History/);

  expect(getRows()[0]).toHaveTextContent(/1 min · 3 turns/);
});

test("saving updates Home's count", async () => {
  await launchApp(await storeUnfinished({}));

  await pressButton(SAVE_TEXT);

  expect(screen.getByRole('button', {name: /History/})).toHaveTextContent(
    /1 saved/,
  );
});

test.each([
  [SAVE_TEXT, 0],
  [SAVE_AUDIO, 3],
])('%s keeps %i recordings', async (option, expectedCount) => {
  const {fileSystem} = await launchApp(await storeUnfinished({hasAudio: true}));

  await pressButton(option);

  expect(fileSystem.listFiles()).toHaveLength(expectedCount);
});

test('a confirmed discard deletes the turns and recordings', async () => {
  const seed = await storeUnfinished({hasAudio: true});
  await launchApp(seed);

  await pressButton('Discard');
  await confirmWith('Discard');

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(seed.findKeys('unfinished-0')).toEqual([]);
  expect(seed.device.fileSystem.listFiles()).toEqual([]);
});

test('the audio option is absent when a crash lost every recording', async () => {
  const seed = await storeUnfinished({hasAudio: true});
  await seed.device.fileSystem.removePath('recordings');

  await launchApp(seed);

  expect(screen.getByRole('button', {name: SAVE_TEXT})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: SAVE_AUDIO})).toBeNull();
});

test('the audio option is absent when the institution no longer allows audio', async () => {
  const profile = {...TEST_PROFILE, audioSaveAllowed: false};

  await launchApp(await storeUnfinished({hasAudio: true}), {
    staff: {...TEST_STAFF, profile},
  });

  expect(screen.getByRole('button', {name: SAVE_TEXT})).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: SAVE_AUDIO})).toBeNull();
});

test('each unfinished conversation is offered in turn', async () => {
  await launchApp(await storeUnfinished({}, {langB: 'ko'}));

  await pressButton(SAVE_TEXT);

  expect(screen.getByText(/English and Korean/)).toBeOnTheScreen();
});

test.each([OTHER_OWNER_ID, GUEST_OWNER_ID])(
  'a conversation of %s is not offered to the staff member',
  async ownerId => {
    await launchApp(await storeUnfinished({ownerId}));

    expect(screen.queryByText(TITLE)).toBeNull();
  },
);

test("Sign-in offers a guest's conversation and no staff member's", async () => {
  const seed = await storeUnfinished(
    {},
    {ownerId: GUEST_OWNER_ID, ownerSpeaker: 'B'},
  );

  await launchApp(seed, {staff: null});

  expect(screen.getByText('Me duele el pecho.')).toBeOnTheScreen();
  expect(screen.queryByText(/more session/)).toBeNull();
});

describe('a recovered room', () => {
  async function launchWithUnreachableRoom() {
    const seed = await storeUnfinished({
      mode: 'room',
      roomId: 'room-1',
      turns: [{roomSeq: 1}, {roomSeq: 3}, {roomSeq: null}],
    });
    const services = createTestServices({storage: seed.device});
    const call = jest
      .spyOn(services.rooms, 'call')
      .mockRejectedValue(new Error('offline'));
    await launchApp(seed, {services});
    return call;
  }

  test('is closed with the last message that was stored', async () => {
    const call = await launchWithUnreachableRoom();

    expect(call).toHaveBeenCalledWith('closeRoom', {
      roomId: 'room-1',
      lastReadSeq: 3,
    });
  });

  test('is saved although it could not be closed', async () => {
    await launchWithUnreachableRoom();

    await pressButton(SAVE_TEXT);

    expect(screen.getByRole('button', {name: /History/})).toHaveTextContent(
      /1 saved/,
    );
  });
});

test('after a failed save the decision can be postponed until Home is shown again', async () => {
  const {keyValueStore} = await launchApp(await storeUnfinished({}));
  failNextCall(keyValueStore, 'setMany');
  await pressButton(SAVE_TEXT);

  await pressButton('Decide later');
  await pressButton(/History/);
  await pressButton('Back');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('Retry finds the conversation after a failed check', async () => {
  const seed = await storeUnfinished({});
  const services = createTestServices({storage: seed.device});
  failNextCall(services.conversations, 'listUnfinishedConversations');
  await launchApp(seed, {services});

  await pressButton('Retry');

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('a launch deletes audio that no conversation refers to', async () => {
  const seed = await storeUnfinished({hasAudio: true});
  seed.device.keyValueStore.entries.clear();

  await launchApp(seed);

  expect(seed.device.fileSystem.listFiles()).toEqual([]);
});
