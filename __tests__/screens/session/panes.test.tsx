import {screen} from '@testing-library/react-native';
import {BackendError} from '../../../app/services/interfaces/backend';
import {advanceTime, pressElement} from '../../support/renderApp';
import {
  emitPartial,
  getPane,
  holdMic,
  openSession,
  speakSentence,
} from '../../support/sessionScreen';

const ROTATED = {transform: [{rotate: '180deg'}]};

test('only the visitor pane is rotated', async () => {
  await openSession();

  expect(screen.getByTestId('pane-B')).toHaveStyle(ROTATED);
  expect(screen.getByTestId('pane-A')).not.toHaveStyle(ROTATED);
});

test('partial text appears on the pane of its speaker only', async () => {
  const services = await openSession();

  await holdMic('A');
  await emitPartial(services, 'Are you');

  expect(getPane('A').getByText('Are you…')).toBeOnTheScreen();
  expect(getPane('B').queryByText(/Are you/)).toBeNull();
});

test('the translation appears on the other pane', async () => {
  const services = await openSession();

  await speakSentence(services, 'A', 'Good morning');

  expect(getPane('B').getByText('[es] Good morning')).toBeOnTheScreen();
});

test('the recognized text stays on the pane of its speaker', async () => {
  const services = await openSession();

  await speakSentence(services, 'A', 'fifteen');

  expect(getPane('A').getByText('fifteen')).toBeOnTheScreen();
});

test('only the newest translation has the full subtitle size', async () => {
  const services = await openSession({settings: {subtitleSize: 5}});

  await speakSentence(services, 'B', 'Uno');
  await speakSentence(services, 'B', 'Dos');

  expect(screen.getByText('[en] Dos')).toHaveStyle({fontSize: 42});
  expect(screen.getByText('[en] Uno')).not.toHaveStyle({fontSize: 42});
});

test('a pane does not change while the partial text of the other speaker does', async () => {
  const services = await openSession();
  await speakSentence(services, 'B', 'Me duele');
  await holdMic('B');
  const getStaffTexts = () =>
    getPane('A')
      .getAllByText(/./)
      .map(text => text.props);
  const initialTexts = getStaffTexts();

  for (const text of [
    'Sí',
    'Sí a',
    'Sí a la',
    'Sí a la peni',
    'Sí a la penicilina',
  ]) {
    await emitPartial(services, text);
  }

  expect(getStaffTexts()).toEqual(initialTexts);
});

test('an Arabic sentence that starts with a Latin word is a right-to-left paragraph', async () => {
  const services = await openSession({
    settings: {lastPair: {mine: 'en', visitor: 'ar'}},
  });

  await speakSentence(services, 'B', 'B12 مرة يوميًا.');

  expect(getPane('B').getByText('\u200FB12 مرة يوميًا.')).toHaveStyle({
    writingDirection: 'rtl',
  });
});

test('the other mic is disabled while one is open', async () => {
  await openSession();

  await holdMic('B');

  expect(screen.getByTestId('mic-A')).toBeDisabled();
  expect(getPane('A').getByText('Visitor is speaking')).toBeOnTheScreen();
});

test('a toggled mic opens on the first tap and closes on the second', async () => {
  const services = await openSession({settings: {micMode: 'toggle'}});

  await pressElement(screen.getByTestId('mic-A'));
  expect(services.recognizer.isOpen()).toBe(true);

  await pressElement(screen.getByTestId('mic-A'));
  await advanceTime(1000);
  expect(services.recognizer.isOpen()).toBe(false);
});

test('the mic counts down its last five seconds', async () => {
  await openSession();

  await holdMic('A');
  await advanceTime(26_500);

  expect(getPane('A').getByText('4 sec left')).toBeOnTheScreen();
});

test('a failed translation shows its source text until a retry succeeds', async () => {
  const services = await openSession();
  services.interpretation.translate.mockRejectedValue(
    new BackendError('providerFailed'),
  );
  await speakSentence(services, 'B', 'No puedo');
  expect(getPane('A').getByText('No puedo')).toBeOnTheScreen();

  services.interpretation.translate.mockResolvedValue("I can't");
  await pressElement(
    getPane('A').getByRole('button', {
      name: 'Translation unavailable — retry.',
    }),
  );

  expect(getPane('A').getByText("I can't")).toBeOnTheScreen();
});

test('a pending translation says so', async () => {
  const services = await openSession();
  services.interpretation.translate.mockReturnValue(new Promise(() => {}));

  await speakSentence(services, 'B', 'Hola');

  expect(getPane('A').getByText('Translating…')).toBeOnTheScreen();
});

test('the stacked layout shows the translation and its source in one list', async () => {
  const services = await openSession({settings: {layout: 'stacked'}});

  await speakSentence(services, 'B', 'Hola');

  expect(screen.getByTestId('stacked-layout')).toHaveTextContent(
    /\[en\] Hola.*Hola/,
  );
});
