import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../support/renderApp';
import {
  openHistory,
  openRow,
  searchFor,
  storeConversations,
} from './historySteps';

const SCROLL_DURATION_MS = 500;

async function openAtTurn(turnNumber: number): Promise<void> {
  const turns = Array.from({length: 60}, (_, index) => ({
    sourceText: `Sentence ${index + 1}.`,
  }));
  await openHistory(await storeConversations([{turns, hasAudio: true}]));
  await searchFor(`sentence ${turnNumber}.`);
  await openRow();
  await advanceTime(SCROLL_DURATION_MS);
}

/** Emits the event that a native scroll view sends on reaching its top. */
async function reportScrollToTop(): Promise<void> {
  fireEvent.scroll(screen.getByTestId('history-turns'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 0},
      contentSize: {width: 400, height: 3600},
      layoutMeasurement: {width: 400, height: 900},
    },
  });
  await advanceTime();
}

test('a distant match opens below the turns that lead up to it', async () => {
  await openAtTurn(50);

  expect(screen.getByText('Sentence 49.')).toBeOnTheScreen();
  expect(screen.queryByText('Sentence 1.')).toBeNull();
});

test('"Show earlier turns" leads back to the first turn', async () => {
  await openAtTurn(20);
  await reportScrollToTop();

  await pressButton('Show earlier turns');

  expect(screen.getByText('Sentence 1.')).toBeOnTheScreen();
  expect(screen.queryByText('Show earlier turns')).toBeNull();
});

test('"Play all" shows the first turn as it plays', async () => {
  await openAtTurn(50);

  await pressButton('Play all');
  await reportScrollToTop();

  expect(screen.getByRole('button', {name: 'Pause turn 1'})).toBeOnTheScreen();
});
