import {act, fireEvent, screen} from '@testing-library/react-native';
import {createElement} from 'react';
import {View} from 'react-native';
import type {QrScannerProps} from '../../app/services/interfaces/device';
import {createTestServices, type TestServices} from './createTestServices';
import {advanceTime, pressButton, renderApp} from './renderApp';
import {createTestRoomServer} from './testRooms';

const FRAME_INTERVAL_MS = 100;

/** The services of the phone under test, and a client for the other phone of its room. */
export function createRoomSetup() {
  const server = createTestRoomServer();
  const services = createTestServices({roomServer: server});
  const partner = server.createClient(() => 'partner');
  let scannerProps: QrScannerProps | undefined;
  services.QrScanner = props => {
    scannerProps = props;
    return createElement(View, {testID: 'camera-preview'});
  };

  return {
    server,
    services,
    partner,
    getRoomStates: () => server.listRooms().map(room => room.state),
    hostAsPartner: () => partner.call('createRoom', {hostLanguage: 'en'}),
    /** Joins the newest room as `uid`, in Korean. */
    async joinAsGuest(uid = 'partner') {
      const {code} = server.listRooms().slice(-1)[0];
      const guest = server.createClient(() => uid);
      await act(() => guest.call('joinRoom', {code, guestLanguage: 'ko'}));
    },
    /** Keeps a QR code in the camera's view for `durationMs`. */
    async showQrCode(text: string, durationMs = 300) {
      for (let time = 0; time < durationMs; time += FRAME_INTERVAL_MS) {
        if (scannerProps?.isActive) {
          act(() => scannerProps?.onScan(text));
        }
        await advanceTime(FRAME_INTERVAL_MS);
      }
    },
    failCamera: () => act(() => scannerProps?.onUnavailable()),
    isScanning: () => scannerProps?.isActive,
  };
}

export function getCodeField() {
  return screen.getByLabelText('Room code');
}

export async function submitCode(text: string): Promise<void> {
  fireEvent.changeText(getCodeField(), text);
  await pressButton('Continue');
}

/** Cuts or restores the backend, and reports the change as the phone does. */
export async function setOnline(
  services: TestServices,
  isOnline: boolean,
): Promise<void> {
  services.rooms.setOnline(isOnline);
  act(() => services.isNetworkConnected.set(isOnline));
  await advanceTime();
}

/** Holds every room call until the returned function is called. */
export function holdRoomCalls(services: TestServices): () => Promise<void> {
  const {call} = services.rooms;
  const pendingCalls: (() => void)[] = [];
  services.rooms.call = async (name, request) => {
    await new Promise<void>(resolve => pendingCalls.push(resolve));
    return call(name, request);
  };
  return async () => {
    services.rooms.call = call;
    pendingCalls.forEach(resume => resume());
    await advanceTime();
  };
}

export function expectHeading(name: string): void {
  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
}

/** Opens Join Room on a signed-out phone, while the partner has a waiting room. */
export async function openJoinRoomAsGuest(setup = createRoomSetup()) {
  await renderApp({services: setup.services, staff: null});
  const {code, roomId} = await setup.hostAsPartner();
  await pressButton(/Visiting\? Join a room/);
  return {...setup, code, roomId};
}

export async function returnFromSystemSettings(
  services: TestServices,
): Promise<void> {
  act(() => {
    services.isAppInForeground.set(false);
    services.isAppInForeground.set(true);
  });
  await advanceTime();
}
