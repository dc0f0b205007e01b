import {screen, within} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {DARK_THEME} from '../../../app/theme/colors';
import {createTestServices} from '../../support/createTestServices';
import {pressButton, pressElement, renderApp} from '../../support/renderApp';
import {TEST_STAFF} from '../../support/testBackend';

async function changeSetting(name: string | RegExp, role = 'radio') {
  await pressButton('Settings');
  await pressButton(name, role);
  await pressButton('Back');
}

function getPreviewFontSize(): number {
  const sample = within(screen.getByTestId('layout-preview')).getByText(
    'How can I help you?',
  );
  return StyleSheet.flatten(sample.props.style).fontSize;
}

test('a larger subtitle size enlarges the Home preview', async () => {
  await renderApp();
  const initialFontSize = getPreviewFontSize();

  await changeSetting('Size 5');

  expect(getPreviewFontSize()).toBeGreaterThan(initialFontSize);
});

test('the upright layout removes the rotation from the Home preview', async () => {
  await renderApp();

  await changeSetting('Side by side');

  expect(screen.getByTestId('preview-pane-B')).not.toHaveStyle({
    transform: [{rotate: '180deg'}],
  });
});

test('the dark theme applies to the Home preview', async () => {
  await renderApp();

  await changeSetting('Dark');

  expect(screen.getByTestId('preview-pane-A')).toHaveStyle({
    backgroundColor: DARK_THEME.panes.A,
  });
});

test.each([
  ['Size 1', 'radio'],
  ['One list', 'radio'],
  ['Tap', 'radio'],
  ['Auto-read', 'switch'],
  ['Light', 'radio'],
])('"%s" is still selected after a relaunch', async (name, role) => {
  const services = await renderApp();
  await changeSetting(name, role);
  screen.unmount();

  await renderApp({services: createTestServices({storage: services})});
  await pressButton('Settings');

  expect(screen.getByRole(role, {name})).toBeChecked();
});

test('the app language applies at once', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton(/App language/);
  await pressButton(/Korean/, 'radio');

  expect(screen.getByRole('heading', {name: '설정'})).toBeOnTheScreen();
});

test('the app follows the first supported language of the phone', async () => {
  const services = createTestServices();
  services.getPreferredLanguageTags = () => ['nl-NL', 'ko-KR', 'en-US'];

  await renderApp({services});

  expect(screen.getByRole('button', {name: '설정'})).toBeOnTheScreen();
});

test('a setting that cannot be stored says so', async () => {
  const services = await renderApp();
  services.preferences.writeSettings = () =>
    Promise.reject(new Error('disk is full'));

  await changeSetting('Dark');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('signing out returns to Sign-in with no error', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton(TEST_STAFF.email);
  await pressElement(screen.getAllByRole('button', {name: 'Sign out'})[1]);

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
  expect(screen.queryByText(/not active/)).toBeNull();
});
