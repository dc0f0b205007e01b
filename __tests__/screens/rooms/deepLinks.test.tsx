import {act, fireEvent, screen} from '@testing-library/react-native';
import {createRoomLink} from '../../../app/utils/deepLinks';
import type {TestServices} from '../../support/createTestServices';
import {
  advanceTime,
  pressButton,
  renderApp,
  type RenderAppOptions,
} from '../../support/renderApp';
import {createRoomSetup, expectHeading} from '../../support/roomScreens';
import {
  getPane,
  pressElement,
  speakSentence,
} from '../../support/sessionScreen';
import {TEST_PASSWORD, TEST_STAFF} from '../../support/testBackend';
import {createTestRepository} from '../../support/testConversations';

async function openLink(services: TestServices, url: string) {
  act(() => services.deepLinks.openUrl(url));
  await advanceTime();
}

async function openColdLink(url: string, options: RenderAppOptions = {}) {
  const services = options.services ?? createRoomSetup().services;
  services.deepLinks.getInitialUrl = async () => url;
  return renderApp({...options, services});
}

async function openWarmLink(url: string, options?: RenderAppOptions) {
  const services = await renderApp(options);
  await openLink(services, url);
  return services;
}

async function signIn() {
  fireEvent.changeText(
    screen.getByLabelText('Institution e-mail'),
    TEST_STAFF.email,
  );
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await pressButton('Sign in');
}

function expectHome() {
  expect(screen.getByRole('button', {name: 'Start'})).toBeOnTheScreen();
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

    await signIn();

    expectHeading('Join room');
  });

  test('to join is consumed by continuing as a visitor', async () => {
    await launchWithLink('maju://join', {staff: null});
    await pressButton(/Visiting\? Join a room/);
    await pressButton('Back');

    await signIn();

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

    await signIn();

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

describe('a link keeps', () => {
  test.each([
    'maju://translate',
    'maju://join',
    'maju://join/K7M4QP',
    'maju://',
  ])('a running conversation (%s)', async url => {
    const services = await openWarmLink('maju://translate');
    await speakSentence(services, 'A', 'Hello');

    await openLink(services, url);

    expect(getPane('B').getByText('[es] Hello')).toBeOnTheScreen();
    expect(screen.getByText('End this conversation first.')).toBeOnTheScreen();
  });

  test('a sentence that is being typed', async () => {
    const services = await openWarmLink('maju://translate');
    await pressElement(screen.getByTestId('compose-A'));
    fireEvent.changeText(screen.getByTestId('compose-text'), 'Two tablets');

    await openLink(services, 'maju://join');

    expect(screen.getByTestId('compose-text')).toHaveDisplayValue(
      'Two tablets',
    );
  });

  test('an e-mail that is being typed', async () => {
    const services = await renderApp({staff: null});
    fireEvent.changeText(screen.getByLabelText('Institution e-mail'), 'staff@');

    await openLink(services, 'maju://translate');

    expect(screen.getByLabelText('Institution e-mail')).toHaveDisplayValue(
      'staff@',
    );
  });

  test('a room code that is being typed', async () => {
    const services = await openWarmLink('maju://join');
    fireEvent.changeText(screen.getByLabelText('Room code'), 'K7M');

    await openLink(services, 'maju://join');

    expect(screen.getByLabelText('Room code')).toHaveDisplayValue('K7M');
  });

  test('a title that is being typed', async () => {
    const {services} = createRoomSetup();
    await createTestRepository(services).storeSaved({ownerId: TEST_STAFF.uid});
    await renderApp({services});
    await pressButton(/History/);
    await pressElement(screen.getByRole('button', {name: /3 turns/}));
    await pressButton('Add a title');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Bed 4');

    await openLink(services, 'maju://translate');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bed 4');
  });
});

describe('a link over a waiting room', () => {
  async function openLinkOverRoom() {
    const setup = createRoomSetup();
    await renderApp({services: setup.services});
    await pressButton(/Host room/);
    await openLink(setup.services, 'maju://translate');
    return setup;
  }

  test('is dropped when the host keeps waiting', async () => {
    const {getRoomStates} = await openLinkOverRoom();

    await pressButton('Keep waiting');

    expectHeading('Scan to join');
    expect(getRoomStates()).toEqual(['waiting']);
  });

  test('opens once the host agrees to close the room', async () => {
    const {getRoomStates} = await openLinkOverRoom();

    await pressButton('Close room');

    expect(screen.getByTestId('pane-B')).toBeOnTheScreen();
    expect(getRoomStates()).toEqual(['closed']);
  });

  test('is dropped when a guest joins before the host answers', async () => {
    const {joinAsGuest} = await openLinkOverRoom();

    await joinAsGuest();
    await advanceTime();

    expect(screen.queryByText('Close the waiting room?')).toBeNull();
    expect(screen.getByTestId('room-status')).toBeOnTheScreen();
  });
});
