import {screen} from '@testing-library/react-native';
import {pressButton, renderApp} from '../../support/renderApp';
import {createRoomSetup} from '../../support/roomScreens';

export async function openHome() {
  const setup = createRoomSetup();
  await renderApp({services: setup.services});
  return setup;
}

export async function openHostRoom() {
  const setup = await openHome();
  await pressButton(/Host room/);
  return setup;
}

export function expectRoomSession() {
  expect(screen.getByTestId('room-status')).toHaveTextContent(/Connected/);
}
