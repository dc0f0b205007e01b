import {screen} from '@testing-library/react-native';
import {pressButton} from '../../support/renderApp';
import {
  openHistory,
  openRow,
  searchFor,
  storeConversations,
} from './historySteps';

async function openAtTurn(turnNumber: number): Promise<void> {
  const turns = Array.from({length: 60}, (_, index) => ({
    sourceText: `Sentence ${index + 1}.`,
  }));
  await openHistory(await storeConversations([{turns, hasAudio: true}]));
  await searchFor(`sentence ${turnNumber}.`);
  await openRow();
}

test('a distant match opens below the turns that lead up to it', async () => {
  await openAtTurn(50);

  expect(screen.getByText('Sentence 49.')).toBeOnTheScreen();
  expect(screen.queryByText('Sentence 1.')).toBeNull();
});

test('"Show earlier turns" leads back to the first turn', async () => {
  await openAtTurn(20);

  await pressButton('Show earlier turns');

  expect(screen.getByText('Sentence 1.')).toBeOnTheScreen();
  expect(screen.queryByText('Show earlier turns')).toBeNull();
});

test('"Play all" shows the first turn as it plays', async () => {
  await openAtTurn(50);

  await pressButton('Play all');

  expect(screen.getByRole('button', {name: 'Pause turn 1'})).toBeOnTheScreen();
});
