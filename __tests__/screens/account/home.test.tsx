import {screen} from '@testing-library/react-native';
import {createTestServices} from '../../support/createTestServices';
import {pressButton, renderApp} from '../../support/renderApp';
import {TEST_PROFILE} from '../../support/testBackend';

function getSelectedPair(): string[] {
  return screen
    .getAllByRole('button', {name: /^(My|Visitor) language: /})
    .map(picker => picker.props.accessibilityLabel.split(': ')[1]);
}

test('the default visitor language is preselected', async () => {
  await renderApp();

  expect(getSelectedPair()).toEqual(['English', 'Spanish']);
});

test('a picker lists only the languages of the institution', async () => {
  await renderApp();

  await pressButton(/^Visitor language/);

  expect(screen.getAllByRole('radio')).toHaveLength(
    TEST_PROFILE.languages.length,
  );
});

test('choosing the language of the other side swaps the pair', async () => {
  await renderApp();

  await pressButton(/^Visitor language/);
  await pressButton(/English/, 'radio');

  expect(getSelectedPair()).toEqual(['Spanish', 'English']);
});

test('the swap button swaps the pair', async () => {
  await renderApp();

  await pressButton('Swap languages');

  expect(getSelectedPair()).toEqual(['Spanish', 'English']);
});

test('the last pair is preselected after a relaunch', async () => {
  const services = await renderApp();
  await pressButton(/^Visitor language/);
  await pressButton(/Korean/, 'radio');
  screen.unmount();

  await renderApp({services: createTestServices({storage: services})});

  expect(getSelectedPair()).toEqual(['English', 'Korean']);
});

test('a last pair that the institution no longer lists gives way to its default', async () => {
  await renderApp({settings: {lastPair: {mine: 'ko', visitor: 'fr'}}});

  expect(getSelectedPair()).toEqual(['English', 'Spanish']);
});

test('a language that this phone cannot recognize is flagged', async () => {
  await renderApp({settings: {languagesWithoutRecognizer: ['es']}});

  expect(
    screen.getByText(/cannot recognize speech in Spanish/),
  ).toBeOnTheScreen();
});
