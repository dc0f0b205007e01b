import {fireEvent, screen} from '@testing-library/react-native';
import {RESOURCES} from '../../../app/i18n/resources';
import {BackendError} from '../../../app/services/interfaces/backend';
import {MAX_TEXT_LENGTH} from '../../../contract/limits';
import {pressButton, pressElement} from '../../support/renderApp';
import {getPane, openSession, speakSentence} from '../../support/sessionScreen';

const SPANISH = RESOURCES.es.session;

function typeText(text: string) {
  fireEvent.changeText(screen.getByTestId('compose-text'), text);
}

async function sendText(text: string) {
  typeText(text);
  await pressElement(screen.getByTestId('compose-send'));
}

test('typed text is translated like speech', async () => {
  await openSession();

  await pressElement(screen.getByTestId('compose-B'));
  await sendText('  Me duele aquí\n');

  expect(getPane('A').getByText('[en] Me duele aquí')).toBeOnTheScreen();
});

test('the visitor types in their own interface language', async () => {
  await openSession();

  await pressElement(screen.getByTestId('compose-B'));

  expect(
    screen.getByRole('heading', {name: SPANISH.compose.title}),
  ).toBeOnTheScreen();
});

test('the stacked layout lets either speaker type', async () => {
  await openSession({settings: {layout: 'stacked'}});

  await pressButton('Type');
  await pressButton('Español', 'radio');
  await sendText('Hola');

  expect(screen.getByText('[en] Hola')).toBeOnTheScreen();
});

test('text above the limit is refused with the limit', async () => {
  await openSession();
  await pressButton('Type');

  typeText('a'.repeat(MAX_TEXT_LENGTH + 1));

  expect(screen.getByText(/at most 1000 characters/)).toBeOnTheScreen();
  expect(screen.getByTestId('compose-send')).toBeDisabled();
});

test('going back asks before it discards typed text', async () => {
  await openSession();
  await pressButton('Type');
  typeText('Take one tablet');

  await pressButton('Back');
  await pressButton('Keep typing');

  expect(screen.getByDisplayValue('Take one tablet')).toBeOnTheScreen();
});

test('checking a sentence shows its back-translation', async () => {
  const services = await openSession();
  await speakSentence(services, 'A', 'fifty');

  await pressButton('fifty');

  expect(screen.getByText('[en] [es] fifty')).toBeOnTheScreen();
});

test('the check of the visitor opens inside their pane', async () => {
  const services = await openSession();
  await speakSentence(services, 'B', 'quince');

  await pressButton('quince');

  expect(
    getPane('B').getByRole('heading', {name: SPANISH.check.title}),
  ).toBeOnTheScreen();
});

test('a failed back-translation can be retried', async () => {
  const services = await openSession();
  await speakSentence(services, 'A', 'fifty');
  services.interpretation.translate.mockRejectedValueOnce(
    new BackendError('providerFailed'),
  );

  await pressButton('fifty');
  await pressButton('Translation unavailable — retry.');

  expect(screen.getByText('[en] [es] fifty')).toBeOnTheScreen();
});

describe('editing "fifty" to "fifteen"', () => {
  beforeEach(async () => {
    const services = await openSession();
    await speakSentence(services, 'A', 'fifty');
    await pressButton('fifty');
    await pressButton('Edit and resend');
    await sendText('fifteen');
  });

  test('replaces the translation', () => {
    expect(getPane('B').getByText(/\[es\]/)).toHaveTextContent('[es] fifteen');
  });

  test('marks the turn on both panes', () => {
    expect(getPane('A').getByText('Edited')).toBeOnTheScreen();
    expect(getPane('B').getByText(SPANISH.turn.edited)).toBeOnTheScreen();
  });
});

test('an edited earlier sentence becomes the prominent subtitle', async () => {
  const services = await openSession();
  await speakSentence(services, 'A', 'fifty');
  await speakSentence(services, 'A', 'with food');

  await pressButton('fifty');
  await pressButton('Edit and resend');
  await sendText('fifteen');

  expect(screen.getByText('[es] fifteen')).toHaveStyle({fontSize: 28});
});
