import {screen} from '@testing-library/react-native';
import type {Speaker} from '../../../app/types/conversation';
import {
  createTestServices,
  type TestServices,
} from '../../support/createTestServices';
import {advanceTime, pressElement} from '../../support/renderApp';
import {emitPartial, openSession} from '../../support/sessionScreen';

function openSessionWithScreenReader() {
  const services = createTestServices();
  services.screenReader.isEnabled.set(true);
  return openSession({services});
}

async function tapMic(speaker: Speaker) {
  await pressElement(screen.getByTestId(`mic-${speaker}`));
  await advanceTime(500);
}

async function speakWithTaps(
  services: TestServices,
  speaker: Speaker,
  text: string,
) {
  await tapMic(speaker);
  await emitPartial(services, text);
  await tapMic(speaker);
}

test('the mic toggles although the setting is Hold', async () => {
  const services = await openSessionWithScreenReader();

  await tapMic('A');

  expect(services.recognizer.isOpen()).toBe(true);
});

test('each translation is announced once, in the language of its reader', async () => {
  const services = await openSessionWithScreenReader();

  await speakWithTaps(services, 'A', 'Good morning');
  await speakWithTaps(services, 'B', 'Hola');

  expect(services.screenReader.announcements).toEqual([
    {text: '[es] Good morning', languageTag: 'es'},
    {text: '[en] Hola', languageTag: 'en'},
  ]);
});

test('a translation is not announced while a mic is open', async () => {
  const services = await openSessionWithScreenReader();
  await tapMic('A');

  await emitPartial(services, 'Good morning');
  await advanceTime(1500);

  expect(screen.getByText('[es] Good morning')).toBeOnTheScreen();
  expect(services.screenReader.announcements).toEqual([]);
});

test('a status message is not announced while a mic is open', async () => {
  const services = await openSessionWithScreenReader();
  services.fileSystem.getFreeBytes = async () => 0;

  await tapMic('A');

  expect(screen.getByText(/Storage is full/)).toBeOnTheScreen();
  expect(services.screenReader.announcements).toEqual([]);
});

test('a sentence that the recognizer corrects is announced again as corrected', async () => {
  const services = await openSessionWithScreenReader();
  await tapMic('B');
  await emitPartial(services, 'cincuenta');
  await advanceTime(1500);

  await emitPartial(services, 'quince');
  await tapMic('B');

  expect(services.screenReader.announcements.at(-1)?.text).toBe(
    'Corrected: [en] quince',
  );
});
