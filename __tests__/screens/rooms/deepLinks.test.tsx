import {act, screen} from '@testing-library/react-native';
import {createRoomLink} from '../../../app/utils/deepLinks';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
  type RenderAppOptions,
} from '../../support/renderApp';
import {createRoomSetup, expectHeading} from '../../support/roomScreens';
import {getPane} from '../../support/sessionScreen';
import {submitSignIn} from '../../support/signInScreen';
import {TEST_STAFF} from '../../support/testBackend';
import {createTestRepository} from '../../support/testConversations';
import {expectHome, openLink, openWarmLink} from './deepLinkSteps';

async function openColdLink(url: string, options: RenderAppOptions = {}) {
  const services = options.services ?? createRoomSetup().services;
  services.deepLinks.getInitialUrl = async () => url;
  return renderApp({...options, services});
}

describe.each([
  ['cold', openColdLink],
  ['warm', openWarmLink],
])('a %s link', (_name, launchWithLink) => {
  test('to join opens Join Room directly, above Home', async () => {
    await launchWithLink('maju://join');
    expectHeading('Join room');

    await pressButton('Back');

    expectHome();
  });

  test('to join passes through Sign-in', async () => {
    await launchWithLink('maju://join', {staff: null});

    await submitSignIn();

    expectHeading('Join room');
  });

  test('to join is consumed by continuing as a visitor', async () => {
    await launchWithLink('maju://join', {staff: null});
    await pressButton(/Visiting\? Join a room/);
    await pressButton('Back');

    await submitSignIn();

    expectHome();
  });

  test('to translate uses the last language pair', async () => {
    await launchWithLink('maju://translate', {
      settings: {lastPair: {mine: 'en', visitor: 'ko'}},
    });

    expect(getPane('B').getByText('한국어')).toBeOnTheScreen();
  });

  test('to translate uses the default pair when the last is not allowed', async () => {
    await launchWithLink('maju://translate', {
      settings: {lastPair: {mine: 'en', visitor: 'ja'}},
    });

    expect(getPane('B').getByText('Español')).toBeOnTheScreen();
  });

  test('to translate leaves the mic closed', async () => {
    const {services} = createRoomSetup();
    const start = jest.spyOn(services.recognizer, 'start');

    await launchWithLink('maju://translate', {
      services,
      settings: {micMode: 'toggle'},
    });

    expect(screen.getByTestId('mic-A')).toBeEnabled();
    expect(start).not.toHaveBeenCalled();
  });

  test('to translate has Home beneath its session', async () => {
    await launchWithLink('maju://translate');

    await pressElement(screen.getByTestId('end-session'));

    expectHome();
  });

  test('to translate passes through Sign-in', async () => {
    await launchWithLink('maju://translate', {staff: null});

    await submitSignIn();

    expect(screen.getByTestId('mic-A')).toBeOnTheScreen();
  });

  test.each([
    ['a guest', null],
    ['staff', TEST_STAFF],
  ])('to a room opens its language picker for %s', async (_user, staff) => {
    const {services, hostAsPartner} = createRoomSetup();
    const {code} = await hostAsPartner();

    await launchWithLink(createRoomLink(code), {services, staff});

    expectHeading('Choose your language');
  });

  test('to a room does not ask for the camera', async () => {
    const {services} = createRoomSetup();
    services.permissions.statuses.camera = 'undetermined';

    await launchWithLink(createRoomLink('222222'), {services, staff: null});

    expect(screen.getByText(/No room has this code/)).toBeOnTheScreen();
    expect(services.permissions.statuses.camera).toBe('undetermined');
  });

  test('postpones the recovery prompt until Home is shown', async () => {
    const {services} = createRoomSetup();
    await createTestRepository(services).storeUnfinished({
      ownerId: TEST_STAFF.uid,
    });
    await launchWithLink('maju://translate', {services});
    expect(
      screen.queryByTestId('recovery-sheet', {includeHiddenElements: true}),
    ).toBeNull();

    await pressElement(screen.getByTestId('end-session'));

    expect(screen.getByTestId('recovery-sheet')).toBeOnTheScreen();
  });

  test('is handled once', async () => {
    const services = await launchWithLink('maju://join');
    await pressButton('Back');

    // Returning to the foreground loads the account again.
    act(() => services.isAppInForeground.set(false));
    act(() => services.isAppInForeground.set(true));
    await advanceTime();

    expectHome();
  });

  test('that is malformed opens Home', async () => {
    await launchWithLink('maju://join/nonsense');

    expectHome();
  });
});

test('a malformed link returns to Home from another screen', async () => {
  const services = await renderApp();
  await pressButton('Settings');

  await openLink(services, 'maju://nonsense');

  expectHome();
});

test('a link closes a sheet that is open on Home', async () => {
  const services = await renderApp();
  await pressButton(/Visitor language/);

  await openLink(services, 'maju://translate');

  expect(screen.queryAllByRole('radio', {includeHiddenElements: true})).toEqual(
    [],
  );
});
