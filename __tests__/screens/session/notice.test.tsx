import {screen} from '@testing-library/react-native';
import {RESOURCES} from '../../../app/i18n/resources';
import {pressButton, pressElement} from '../../support/renderApp';
import {getPane, openSession, speakSentence} from '../../support/sessionScreen';
import {TEST_PROFILE, TEST_STAFF} from '../../support/testBackend';

const NOTICE = RESOURCES.es.session.notice;

test('the visitor pane opens with the notice in the language of the visitor', async () => {
  await openSession();

  expect(getPane('B').getByText(NOTICE.automatic)).toBeOnTheScreen();
});

test('the notice can be read aloud', async () => {
  const services = await openSession();

  await pressButton(NOTICE.listen);

  expect(services.interpretation.synthesize).toHaveBeenCalledWith(
    expect.objectContaining({
      text: expect.stringContaining(NOTICE.outsideServices),
      language: 'es',
    }),
  );
});

test('the language label reopens the notice inside the pane', async () => {
  const services = await openSession();
  await speakSentence(services, 'A', 'Good morning');

  await pressElement(screen.getByTestId('notice-B'));

  expect(getPane('B').getByText(NOTICE.automatic)).toBeOnTheScreen();
});

test('a new subtitle closes the reopened notice', async () => {
  const services = await openSession();
  await pressElement(screen.getByTestId('notice-B'));

  await speakSentence(services, 'A', 'Good morning');

  expect(getPane('B').getByText('[es] Good morning')).toBeVisible();
});

test('both panes show the recording indicator', async () => {
  await openSession();

  expect(screen.getAllByTestId(/^recording-/)).toHaveLength(2);
});

test('declining deletes what was recorded of the visitor', async () => {
  const services = await openSession();
  await speakSentence(services, 'B', 'Hola');
  await pressElement(screen.getByTestId('notice-B'));

  await pressButton(NOTICE.declineAudio);

  expect(services.fileSystem.listFiles()).toEqual([]);
});

test('an institution that forbids audio gets no recording indicator and no choice', async () => {
  await openSession({
    staff: {...TEST_STAFF, profile: {...TEST_PROFILE, audioSaveAllowed: false}},
  });

  expect(screen.queryAllByTestId(/^recording-|^decline-recording$/)).toEqual(
    [],
  );
});
