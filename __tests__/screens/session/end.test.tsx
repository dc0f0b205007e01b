import {screen} from '@testing-library/react-native';
import {Modal, Platform} from 'react-native';
import {goBack} from '../../support/backNavigation';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, pressButton} from '../../support/renderApp';
import {
  emitPartial,
  holdMic,
  openSession,
  speakSentence,
} from '../../support/sessionScreen';

async function openEndSheet(services = createTestServices()) {
  await openSession({services});
  await speakSentence(services, 'A', 'Good morning');
  await pressButton('End');
  return services;
}

test('a conversation with no turns just closes', async () => {
  await openSession();

  await pressButton('End');

  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
});

test('End waits for the sentence in progress', async () => {
  const services = await openSession();
  await holdMic('B');
  await emitPartial(services, 'Me duele');

  await pressButton('End');
  await advanceTime(1000);

  expect(screen.getByTestId('end-sheet')).toHaveTextContent(/1 turn ·/);
});

test('the End sheet has no native transition, during which iOS refuses the next sheet', async () => {
  await openEndSheet();

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});

test('Save text saves the conversation without its recordings', async () => {
  const services = await openEndSheet();

  await pressButton(/^Save text$/);

  expect(screen.getByText('1 saved')).toBeOnTheScreen();
  expect(services.fileSystem.listFiles()).toEqual([]);
});

test('Save text + audio keeps the recordings', async () => {
  const services = await openEndSheet();

  await pressButton('Keeps 1 recording · 0.1 MB');

  expect(services.fileSystem.listFiles()).toHaveLength(1);
});

test('a phone that cannot record is not offered the audio option', async () => {
  const services = createTestServices();
  services.recognizer.canRecord = () => false;

  await openEndSheet(services);

  expect(screen.queryByText('Save text + audio')).toBeNull();
});

test('Discard deletes nothing until it is confirmed', async () => {
  const services = await openEndSheet();

  await pressButton('Discard');
  expect(services.fileSystem.listFiles()).toHaveLength(1);

  await pressButton('Discard');
  expect(services.fileSystem.listFiles()).toEqual([]);
});

test('Keep talking continues the same conversation', async () => {
  const services = await openEndSheet();

  await pressButton('Keep talking');
  await speakSentence(services, 'B', 'Hola');
  await pressButton('End');

  expect(screen.getByTestId('end-sheet')).toHaveTextContent(/2 turns/);
});

test('a failed save is shown, and can be repeated', async () => {
  const services = await openEndSheet();
  jest
    .spyOn(services.conversations, 'saveConversation')
    .mockRejectedValueOnce(new Error('disk is full'));

  await pressButton(/^Save text$/);
  expect(screen.getByText(/nothing was lost/)).toBeOnTheScreen();

  await pressButton(/^Save text$/);
  expect(screen.getByText('1 saved')).toBeOnTheScreen();
});

test(`going back on ${Platform.OS} opens the End sheet`, async () => {
  const services = await openSession();
  await speakSentence(services, 'A', 'Good morning');

  await goBack();

  expect(screen.getByTestId('end-sheet')).toBeOnTheScreen();
});
