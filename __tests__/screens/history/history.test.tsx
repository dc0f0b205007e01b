import {fireEvent, screen, within} from '@testing-library/react-native';
import {GUEST_OWNER_ID} from '../../../app/types/conversation';
import {advanceTime, pressButton} from '../../support/renderApp';
import {OTHER_OWNER_ID, STARTED_AT} from '../../support/testConversations';
import {
  confirmWith,
  failNextCall,
  getRows,
  HOUR_MS,
  launchApp,
  openHistory,
  openRow,
  searchFor,
  storeConversations,
} from './historySteps';

async function requestRowDeletion(index = 0): Promise<void> {
  fireEvent(getRows()[index], 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await advanceTime();
}

describe('list', () => {
  test('the empty state starts a conversation', async () => {
    await openHistory(await storeConversations([]));
    expect(screen.getByText('No saved conversations.')).toBeOnTheScreen();

    await pressButton('Start a conversation');

    expect(screen.getByTestId('mic-A')).toBeOnTheScreen();
  });

  test('a row shows the languages, preview, time, duration, turn count and audio mark', async () => {
    await openHistory(await storeConversations([{hasAudio: true}]));

    const row = within(getRows()[0]);

    for (const text of [
      'English · Spanish',
      'My chest hurts.',
      '10:42 AM · 6 min · 3 turns',
      'Audio',
    ]) {
      expect(row.getByText(text)).toBeOnTheScreen();
    }
  });

  test('a conversation saved as text has no audio mark', async () => {
    await openHistory(await storeConversations([{}]));

    expect(within(getRows()[0]).queryByText('Audio')).toBeNull();
  });

  test('each day has one heading', async () => {
    const ages = [0, 1, 24, 72, 365 * 24];
    await openHistory(
      await storeConversations(
        ages.map(hours => ({startedAt: STARTED_AT - hours * HOUR_MS})),
      ),
    );

    const headings = within(screen.getByTestId('history-list')).getAllByRole(
      'heading',
    );

    expect(headings.map(heading => heading.props.children)).toEqual([
      'Today',
      'Yesterday',
      'Fri, March 6',
      'March 9, 2025',
    ]);
  });

  test('the audio storage used is shown', async () => {
    await openHistory(
      await storeConversations([{hasAudio: true}, {hasAudio: true}]),
    );

    expect(
      screen.getByText('On this phone only · 0.6 MB of audio'),
    ).toBeOnTheScreen();
  });

  test("another owner's conversation is absent", async () => {
    await openHistory(await storeConversations([{ownerId: OTHER_OWNER_ID}]));

    expect(screen.getByText('No saved conversations.')).toBeOnTheScreen();
  });

  test('a guest reaches only their own conversations from Join Room, their language first', async () => {
    const seed = await storeConversations([
      {},
      {ownerId: GUEST_OWNER_ID, ownerSpeaker: 'B', mode: 'room'},
    ]);
    await launchApp(seed, {staff: null});

    await pressButton(/Join a room/);
    await pressButton(/History|Saved/);

    expect(getRows()).toHaveLength(1);
    expect(getRows()[0]).toHaveTextContent(/Spanish · English/);
  });

  test('an unreadable conversation is reported beside a readable one', async () => {
    const seed = await storeConversations([{}, {}]);
    seed.corruptRecords('v1/conversation/saved-0');

    await openHistory(seed);

    expect(getRows()[0]).toHaveTextContent(/This conversation cannot be read/);
    expect(getRows()[1]).toHaveTextContent(/My chest hurts/);
  });

  test('an unreadable index is reported instead of an empty History', async () => {
    const seed = await storeConversations([{}]);
    seed.corruptRecords('v1/pageList/');

    await openHistory(seed);

    expect(
      screen.getByText(/Some saved conversations are damaged/),
    ).toBeOnTheScreen();
  });

  test('Retry loads the list after a failure', async () => {
    const services = await launchApp(await storeConversations([{}]));
    failNextCall(services.conversations, 'listSavedConversations');
    await pressButton(/History/);
    expect(screen.getByText('History could not be opened')).toBeOnTheScreen();

    await pressButton('Retry');

    expect(getRows()).toHaveLength(1);
  });
});

describe('search', () => {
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
});

describe('deleting', () => {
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
});
