import {act, screen} from '@testing-library/react-native';
import {BackendError} from '../../../app/services/interfaces/backend';
import {advanceTime, pressButton} from '../../support/renderApp';
import {openSession, speakSentence} from '../../support/sessionScreen';

test('the speaker icon reads the sentence in its target language', async () => {
  const services = await openSession();
  await speakSentence(services, 'B', 'Hola');

  await pressButton('Read aloud');

  expect(services.interpretation.synthesize).toHaveBeenCalledWith(
    expect.objectContaining({text: '[en] Hola', language: 'en'}),
  );
  expect(services.player.isPlaying()).toBe(true);
});

test('a sentence that is playing can be stopped', async () => {
  const services = await openSession();
  await speakSentence(services, 'B', 'Hola');
  await pressButton('Read aloud');

  await pressButton('Stop reading');

  expect(services.player.isPlaying()).toBe(false);
});

test('a failed playback offers a retry', async () => {
  const services = await openSession();
  await speakSentence(services, 'B', 'Hola');
  await pressButton('Read aloud');

  act(() => services.player.failPlayback());
  await advanceTime();
  await pressButton('Could not read aloud — retry.');

  expect(services.player.isPlaying()).toBe(true);
});

test('the auto-read toggle reads the next translation', async () => {
  const services = await openSession();

  await pressButton('Auto-read', 'switch');
  await speakSentence(services, 'B', 'Hola');

  expect(services.player.isPlaying()).toBe(true);
});

test('a language with no voice has no speaker icon', async () => {
  const services = await openSession({
    settings: {lastPair: {mine: 'km', visitor: 'es'}},
  });

  await speakSentence(services, 'B', 'Hola');

  expect(screen.queryByRole('button', {name: 'Read aloud'})).toBeNull();
});

test('a voice that the service turns out not to have is reported', async () => {
  const services = await openSession();
  services.interpretation.synthesize.mockRejectedValue(
    new BackendError('voiceUnavailable'),
  );
  await speakSentence(services, 'B', 'Hola');

  await pressButton('Read aloud');

  expect(screen.getByText(/Read-aloud is not available/)).toBeOnTheScreen();
});
