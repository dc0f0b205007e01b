import {screen, within} from '@testing-library/react-native';
import {GUEST_OWNER_ID} from '../../../app/types/conversation';
import {pressButton} from '../../support/renderApp';
import {OTHER_OWNER_ID, STARTED_AT} from '../../support/testConversations';
import {
  failNextCall,
  getRows,
  HOUR_MS,
  launchApp,
  openHistory,
  storeConversations,
} from './historySteps';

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
    const agesInHours = [0, 1, 24, 72, 365 * 24];
    await openHistory(
      await storeConversations(
        agesInHours.map(hours => ({startedAt: STARTED_AT - hours * HOUR_MS})),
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
