import {fireEvent, screen} from '@testing-library/react-native';
import {advanceTime, pressButton} from '../../support/renderApp';
import {
  confirmWith,
  failNextCall,
  getRows,
  openHistory,
  storeConversations,
} from './historySteps';

async function requestRowDeletion(index = 0): Promise<void> {
  fireEvent(getRows()[index], 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await advanceTime();
}

test('a row offers Delete as a screen reader action', async () => {
  await openHistory(await storeConversations([{}]));

  expect(getRows()[0].props.accessibilityActions).toEqual([
    {name: 'delete', label: 'Delete'},
  ]);
});

test('a confirmed deletion removes only that conversation and its audio', async () => {
  const seed = await storeConversations([{hasAudio: true}, {langB: 'ko'}]);
  await openHistory(seed);

  await requestRowDeletion();
  await confirmWith('Delete');

  expect(getRows()).toHaveLength(1);
  expect(getRows()[0]).toHaveTextContent(/Korean/);
  expect(seed.device.fileSystem.listFiles()).toEqual([]);
});

test('Cancel keeps the conversation', async () => {
  await openHistory(await storeConversations([{}]));

  await requestRowDeletion();
  await pressButton('Cancel');

  expect(getRows()).toHaveLength(1);
});

test('a failed deletion is shown, and keeps the conversation', async () => {
  const seed = await storeConversations([{}]);
  await openHistory(seed);
  failNextCall(seed.device.keyValueStore, 'setMany');

  await requestRowDeletion();
  await confirmWith('Delete');

  expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  await pressButton('Cancel');
  expect(getRows()).toHaveLength(1);
});

test('"Delete all" names the count, and leaves the empty state', async () => {
  await openHistory(await storeConversations([{}, {hasAudio: true}]));

  await pressButton('Delete all');
  expect(screen.getByText(/Your 2 saved conversations/)).toBeOnTheScreen();
  await confirmWith('Delete all');

  expect(screen.getByText('No saved conversations.')).toBeOnTheScreen();
});

test("Home's count follows a deletion", async () => {
  await openHistory(await storeConversations([{}, {}, {}]));
  await requestRowDeletion();
  await confirmWith('Delete');

  await pressButton('Back');

  expect(screen.getByRole('button', {name: /History/})).toHaveTextContent(
    /2 saved/,
  );
});
