import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  pressButton,
  pressElement,
  renderApp,
} from '../../support/renderApp';
import {createRoomSetup, expectHeading} from '../../support/roomScreens';
import {getPane, speakSentence} from '../../support/sessionScreen';
import {TEST_STAFF} from '../../support/testBackend';
import {createTestRepository} from '../../support/testConversations';
import {openLink, openWarmLink} from './deepLinkSteps';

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
