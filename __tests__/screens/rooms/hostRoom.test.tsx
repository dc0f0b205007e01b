import {screen} from '@testing-library/react-native';
import {ROOM_WAITING_TIMEOUT_MS} from '../../../contract/limits';
import {advanceTime, pressButton, renderApp} from '../../support/renderApp';
import {
  createRoomSetup,
  expectHeading,
  holdRoomCalls,
  setOnline,
} from '../../support/roomScreens';
import {expectRoomSession, openHome, openHostRoom} from './hostRoomSteps';

describe('a waiting room', () => {
  test('spells its code out for screen readers', async () => {
    await openHostRoom();

    expect(
      screen.getByLabelText('Room code: K, 7, M, 4, Q, 2'),
    ).toHaveTextContent('K7M4Q2');
  });

  test('is created in, and shows, the language of the host', async () => {
    const {services, server} = createRoomSetup();
    await renderApp({
      services,
      settings: {lastPair: {mine: 'ko', visitor: 'es'}},
    });

    await pressButton(/Host room/);

    expect(server.listRooms()).toMatchObject([{hostLanguage: 'ko'}]);
    expect(screen.getByText('Korean')).toBeOnTheScreen();
  });

  test('counts down to its expiry', async () => {
    await openHostRoom();

    await advanceTime(19_000);

    expect(screen.getByText(/expires in 9:4[01]/)).toBeOnTheScreen();
  });

  test('becomes the session when a guest joins', async () => {
    const {joinAsGuest, getRoomStates} = await openHostRoom();

    await joinAsGuest();
    await advanceTime();

    expectRoomSession();
    expect(getRoomStates()).toEqual(['active']);
  });

  test('is replaced by a one-phone session for a visitor without the app', async () => {
    const {getRoomStates} = await openHostRoom();

    await pressButton(/Talk on this phone instead/);

    expect(screen.getByTestId('pane-B')).toBeOnTheScreen();
    expect(getRoomStates()).toEqual(['closed']);
  });
});

describe('leaving', () => {
  test.each(['Cancel', 'Back'])('%s closes the room', async label => {
    const {getRoomStates} = await openHostRoom();

    await pressButton(label);

    expect(getRoomStates()).toEqual(['closed']);
  });

  test('closes a room whose creation is in flight', async () => {
    const {services, getRoomStates} = await openHome();
    const resumeCalls = holdRoomCalls(services);
    await pressButton(/Host room/);
    await pressButton('Cancel');

    await resumeCalls();

    expect(getRoomStates()).toEqual(['closed']);
  });

  test('closes a room whose guest the host has not heard of yet', async () => {
    const {services, joinAsGuest, getRoomStates} = await openHostRoom();
    services.rooms.setOnline(false);
    await joinAsGuest();
    services.rooms.setOnline(true);

    await pressButton('Cancel');

    expect(getRoomStates()).toEqual(['closed']);
    expect(screen.queryByTestId('room-status')).toBeNull();
  });

  test('during an outage closes the room after the outage', async () => {
    const {services, getRoomStates} = await openHostRoom();
    await setOnline(services, false);
    await pressButton('Cancel');

    await setOnline(services, true);
    await advanceTime(1000);

    expect(getRoomStates()).toEqual(['closed']);
  });
});

describe('expiry', () => {
  test('offers a new room, with a new code', async () => {
    await openHostRoom();
    await advanceTime(ROOM_WAITING_TIMEOUT_MS);
    expectHeading('This room has expired');

    await pressButton('New room');

    expect(screen.getByTestId('room-code')).toHaveTextContent('K7M4Q3');
  });

  test('still admits a guest who joined in time during an outage', async () => {
    const {services, joinAsGuest} = await openHostRoom();
    await advanceTime(ROOM_WAITING_TIMEOUT_MS - 1000);
    await setOnline(services, false);
    await joinAsGuest();
    await advanceTime(2000);

    await setOnline(services, true);

    expectRoomSession();
  });
});

describe('the screen', () => {
  async function openObservedHostRoom() {
    const setup = await openHome();
    const setKeepAwake = jest.spyOn(setup.services, 'setKeepAwake');
    await pressButton(/Host room/);
    return {...setup, setKeepAwake};
  }

  test('stays awake until the room is canceled', async () => {
    const {setKeepAwake} = await openObservedHostRoom();
    expect(setKeepAwake).toHaveBeenLastCalledWith(true);

    await pressButton('Cancel');

    expect(setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('may sleep once the room has expired', async () => {
    const {setKeepAwake} = await openObservedHostRoom();

    await advanceTime(ROOM_WAITING_TIMEOUT_MS);

    expect(setKeepAwake).toHaveBeenLastCalledWith(false);
  });

  test('stays awake in the room session', async () => {
    const {setKeepAwake, joinAsGuest} = await openObservedHostRoom();

    await joinAsGuest();
    await advanceTime(1000);

    expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  });

  test('stays awake in the one-phone session', async () => {
    const {setKeepAwake} = await openObservedHostRoom();

    await pressButton(/Talk on this phone instead/);
    await advanceTime(1000);

    expect(setKeepAwake).toHaveBeenLastCalledWith(true);
  });
});
