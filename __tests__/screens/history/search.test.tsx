import {screen, within} from '@testing-library/react-native';
import {
  confirmWith,
  getRows,
  openHistory,
  openRow,
  searchFor,
  storeConversations,
} from './historySteps';

const ALLERGY = {turns: [{}, {sourceText: 'Alergia a la PENICILINA'}]};

test('only matching conversations remain, with the match highlighted', async () => {
  await openHistory(await storeConversations([{}, ALLERGY]));

  await searchFor(' penicilína');

  expect(getRows()).toHaveLength(1);
  expect(screen.getByTestId('search-match')).toHaveTextContent('PENICILINA');
});

test("a language's name finds its conversations", async () => {
  await openHistory(await storeConversations([{}, {langB: 'ko'}]));

  await searchFor('korean');

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveTextContent(/English · Korean/);
});

test('a match far beyond the first rows is found', async () => {
  await openHistory(
    await storeConversations([...Array(120).fill({}), ALLERGY]),
  );

  await searchFor('penicilina');

  expect(getRows()[0]).toHaveTextContent(/PENICILINA/);
});

test('a result opens with its match highlighted', async () => {
  await openHistory(await storeConversations([ALLERGY]));
  await searchFor('penicilina');

  await openRow();

  const turns = within(screen.getByTestId('history-turns'));
  expect(turns.getByTestId('search-match')).toHaveTextContent('PENICILINA');
});

test('clearing a search without matches restores the list', async () => {
  await openHistory(await storeConversations([{}, {}]));
  await searchFor('(');
  expect(screen.getByText('No matches')).toBeOnTheScreen();

  await confirmWith('Clear search');

  expect(getRows()).toHaveLength(2);
});

test('"Delete all" is absent from search results', async () => {
  await openHistory(await storeConversations([{}]));

  await searchFor('pecho');

  expect(screen.queryByRole('button', {name: 'Delete all'})).toBeNull();
});
