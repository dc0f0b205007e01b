import {act, fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../support/renderApp';
import {
  confirmWith,
  failNextCall,
  getRows,
  getTurn,
  openConversation,
  openHistory,
  openRow,
  storeConversations,
} from './historySteps';

async function saveTitle(title: string): Promise<void> {
  await pressButton('Add a title');
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressButton('Save');
}

describe('turns', () => {
  test('a turn shows its speaker, time, original and translation', async () => {
    await openConversation();

    for (const text of [
      'Visitor · 0:40',
      'Me duele el pecho.',
      'My chest hurts.',
    ]) {
      expect(getTurn(2).getByText(text)).toBeOnTheScreen();
    }
  });

  test("a room's guest is labeled as the reader", async () => {
    await openConversation({mode: 'room', ownerSpeaker: 'B'});

    expect(getTurn(2).getByText('You · 0:40')).toBeOnTheScreen();
  });

  test("each text has its language's direction", async () => {
    await openConversation({
      langB: 'ar',
      turns: [{sourceText: 'Yes.', translatedText: 'نعم.'}],
    });

    expect(screen.getByText('Yes.')).toHaveStyle({writingDirection: 'ltr'});
    expect(screen.getByText('نعم.')).toHaveStyle({writingDirection: 'rtl'});
  });

  test('an edited turn keeps its original text', async () => {
    const revision = {sourceText: 'Fifty', translatedText: 'Cincuenta'};
    await openConversation({
      turns: [
        {sourceText: 'Fifteen', revisions: [{...revision, kind: 'edited'}]},
      ],
    });

    for (const text of ['Fifteen', 'Edited. Before:', 'Fifty', 'Cincuenta']) {
      expect(getTurn(1).getByText(text)).toBeOnTheScreen();
    }
  });

  test('a missing translation says so, and requests none', async () => {
    const {interpretation} = await openConversation({
      turns: [{translatedText: null}],
    });

    expect(getTurn(1).getByText('No translation was saved.')).toBeOnTheScreen();
    expect(interpretation.translate).not.toHaveBeenCalled();
  });

  test('a room turn that was never confirmed says so', async () => {
    await openConversation({mode: 'room', turns: [{roomSeq: 1}, {}]});

    expect(getTurn(1).queryByText(/not confirmed/)).toBeNull();
    expect(getTurn(2).getByText(/not confirmed/)).toBeOnTheScreen();
  });

  test('an unreadable turn is reported above the others', async () => {
    const seed = await storeConversations([{}]);
    seed.corruptRecords('v1/turn/saved-0/2');
    await openHistory(seed);

    await openRow();

    expect(screen.getByText(/1 turn is damaged/)).toBeOnTheScreen();
    expect(screen.getAllByTestId('history-turn')).toHaveLength(2);
  });

  test('Retry opens the conversation after a failure', async () => {
    const {conversations} = await openHistory(await storeConversations([{}]));
    failNextCall(conversations, 'readSavedTranscript');
    await openRow();
    expect(
      screen.getByText('This conversation could not be opened'),
    ).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getAllByTestId('history-turn')).toHaveLength(3);
  });
});

describe('playback', () => {
  test('a conversation saved as text has no play control', async () => {
    await openConversation();

    expect(screen.queryByRole('button', {name: /^Play/})).toBeNull();
  });

  test("a turn's control plays its part of its recording", async () => {
    const {player, fileSystem} = await openConversation({
      hasAudio: true,
      turns: [{}, {audioStartMs: 1200, audioEndMs: 4100}],
    });

    await pressButton('Play turn 2');

    expect(player.requests).toMatchObject([
      {path: fileSystem.listFiles()[1], startMs: 1200, endMs: 4100},
    ]);
  });

  test('a missing recording says so in place of its control', async () => {
    const seed = await storeConversations([{hasAudio: true}]);
    const {fileSystem} = seed.device;
    await fileSystem.removePath(fileSystem.listFiles()[1]);
    await openHistory(seed);

    await openRow();

    expect(getTurn(2).getByText('The recording is missing.')).toBeOnTheScreen();
    expect(getTurn(2).queryByRole('button')).toBeNull();
  });

  test('an unplayable recording says so on its turn', async () => {
    const {player} = await openConversation({hasAudio: true});
    await pressButton('Play turn 1');

    player.failPlayback();
    await advanceTime();

    expect(
      getTurn(1).getByText('The recording could not be played.'),
    ).toBeOnTheScreen();
  });

  test('"Play all" shows the current turn and the progress over all turns', async () => {
    const {player} = await openConversation({hasAudio: true});
    await pressButton('Play all');

    player.finishPlayback();
    await advanceTime();
    act(() => player.requests[1].onProgress?.(1500));

    expect(screen.getByText('Playing turn 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('0:04 / 0:09')).toBeOnTheScreen();
    expect(screen.getByLabelText('Playback progress')).toHaveAccessibilityValue(
      {now: 50},
    );
  });

  test('leaving the screen stops playback', async () => {
    const {player} = await openConversation({hasAudio: true});
    await pressButton('Play all');

    await pressButton('Back');

    expect(player.isPlaying()).toBe(false);
  });

  test('the background pauses playback', async () => {
    const {isAppInForeground} = await openConversation({hasAudio: true});
    await pressButton('Play all');

    act(() => isAppInForeground.set(false));

    expect(screen.getByText('Paused at turn 1 of 3')).toBeOnTheScreen();
  });
});

describe('title', () => {
  test('a saved title heads the conversation', async () => {
    await openConversation();

    await saveTitle('  Bed 4 ');

    expect(screen.getByRole('heading', {name: 'Bed 4'})).toBeOnTheScreen();
  });

  test('History shows a saved title after going back', async () => {
    await openConversation();
    await saveTitle('Bed 4');

    await pressButton('Back');

    expect(getRows()[0]).toHaveTextContent(/Bed 4/);
  });

  test('a failed save is shown, and keeps the typed title', async () => {
    const {keyValueStore} = await openConversation();
    failNextCall(keyValueStore, 'setMany');

    await saveTitle('Bed 4');

    expect(screen.getByText(/The title could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bed 4');
  });
});

test('deleting the conversation returns to History without it', async () => {
  await openConversation({hasAudio: true});

  await pressButton('Delete conversation');
  await confirmWith('Delete');

  expect(screen.getByText('No saved conversations.')).toBeOnTheScreen();
});
