import {act, screen} from '@testing-library/react-native';
import {RECONNECT_TIMEOUT_MS} from '../../../app/interpretation/connection/ConnectionMonitor';
import {BackendError} from '../../../app/services/interfaces/backend';
import {
  HEARTBEAT_INTERVAL_MS,
  ROOM_WAITING_TIMEOUT_MS,
} from '../../../contract/limits';
import {advanceTime, pressButton, renderApp} from '../../support/renderApp';
import {
  createRoomSetup,
  expectHeading,
  holdRoomCalls,
  setOnline,
} from '../../support/roomScreens';

async function openHome() {
  const setup = createRoomSetup();
  await renderApp({services: setup.services});
  return setup;
}

async function openHostRoom() {
  const setup = await openHome();
  await pressButton(/Host room/);
  return setup;
}

function expectRoomSession() {
  expect(screen.getByTestId('room-status')).toHaveTextContent(/Connected/);
}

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

describe('connection', () => {
  test('a room that could not be created offline is created on Retry', async () => {
    const {services, getRoomStates} = await openHome();
    await setOnline(services, false);
    await pressButton(/Host room/);
    expectHeading('No connection');

    await setOnline(services, true);
    await pressButton('Retry');

    expect(getRoomStates()).toEqual(['waiting']);
  });

  test('a refusal is not reported as an outage', async () => {
    const {services} = await openHome();
    services.rooms.call = () => Promise.reject(new BackendError('unknown'));

    await pressButton(/Host room/);

    expectHeading('The room could not be created');
  });

  test('a disabled account is signed out', async () => {
    const {services} = await openHome();
    const refuse = () => Promise.reject(new BackendError('accountInactive'));
    services.rooms.call = refuse;
    services.auth.refreshToken = refuse;

    await pressButton(/Host room/);

    expect(screen.getByText(/Account not active/)).toBeOnTheScreen();
  });

  test('a guest who joined during a reported outage is found at its end', async () => {
    const {services, joinAsGuest} = await openHostRoom();
    await setOnline(services, false);
    expect(screen.getByText('No connection — reconnecting')).toBeOnTheScreen();
    await joinAsGuest();

    await setOnline(services, true);

    expectRoomSession();
  });

  test('a guest whom a stalled listener missed is found by the next poll', async () => {
    const {services, joinAsGuest} = await openHostRoom();
    services.rooms.setOnline(false);
    services.rooms.setOnline(true);
    await joinAsGuest();

    await advanceTime(HEARTBEAT_INTERVAL_MS);

    expectRoomSession();
  });

  test('a guest who joined while the app was in the background is found on return', async () => {
    const {services, joinAsGuest} = await openHostRoom();
    act(() => services.isAppInForeground.set(false));
    services.rooms.setOnline(false);
    services.rooms.setOnline(true);
    await joinAsGuest();

    act(() => services.isAppInForeground.set(true));
    await advanceTime();

    expectRoomSession();
  });

  test('a lost connection is restored by Retry', async () => {
    const {services} = await openHostRoom();
    services.rooms.setOnline(false);
    await advanceTime(HEARTBEAT_INTERVAL_MS + RECONNECT_TIMEOUT_MS);
    expect(screen.getByText('Connection lost.')).toBeOnTheScreen();
    services.rooms.setOnline(true);

    await pressButton('Retry');

    expect(screen.getByText(/Waiting for a guest/)).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  async function openObservedHostRoom() {
    const setup = await openHome();
    const setKeepAwake = jest.spyOn(setup.services, 'setKeepAwake');
    await pressButton(/Host room/);
    return {...setup, setKeepAwake};
  }

  test('stays awake until the room is cancelled', async () => {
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
