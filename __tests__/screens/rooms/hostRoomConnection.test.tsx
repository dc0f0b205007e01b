import {act, screen} from '@testing-library/react-native';
import {RECONNECT_TIMEOUT_MS} from '../../../app/interpretation/connection/ConnectionMonitor';
import {BackendError} from '../../../app/services/interfaces/backend';
import {HEARTBEAT_INTERVAL_MS} from '../../../contract/limits';
import {advanceTime, pressButton} from '../../support/renderApp';
import {expectHeading, setOnline} from '../../support/roomScreens';
import {expectRoomSession, openHome, openHostRoom} from './hostRoomSteps';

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
