import {act, screen} from '@testing-library/react-native';
import {RESCAN_INTERVAL_MS} from '../../../app/hooks/useScanFilter';
import type {PermissionStatus} from '../../../app/types/permission';
import {createRoomLink} from '../../../app/utils/deepLinks';
import {advanceTime, pressButton} from '../../support/renderApp';
import {
  createRoomSetup,
  expectHeading,
  getCodeField,
  openJoinRoomAsGuest,
  returnFromSystemSettings,
} from '../../support/roomScreens';

const UNKNOWN_ROOM_LINK = createRoomLink('222222');

function openWithPermission(status: PermissionStatus) {
  const setup = createRoomSetup();
  setup.services.permissions.statuses.camera = status;
  return openJoinRoomAsGuest(setup);
}

describe('scanning', () => {
  test('a room’s QR code opens the language picker', async () => {
    const {code, showQrCode} = await openJoinRoomAsGuest();

    await showQrCode(createRoomLink(code));

    expectHeading('Choose your language');
  });

  test.each(['https://example.org', 'maju://translate', 'K7M4Q2'])(
    '%j is reported as another app’s code, without signing in',
    async text => {
      const {services, showQrCode} = await openJoinRoomAsGuest();

      await showQrCode(text);

      expect(screen.getByText(/not for a Maju room/)).toBeOnTheScreen();
      expect(services.auth.currentUser.get()).toBeNull();
    },
  );

  test('a failing code that stays in view is sent once', async () => {
    const {services, showQrCode} = await openJoinRoomAsGuest();
    const call = jest.spyOn(services.rooms, 'call');

    await showQrCode(UNKNOWN_ROOM_LINK, 3 * RESCAN_INTERVAL_MS);

    expect(call).toHaveBeenCalledTimes(1);
  });

  test('two failing codes that alternate are each sent once', async () => {
    const {services, showQrCode} = await openJoinRoomAsGuest();
    const call = jest.spyOn(services.rooms, 'call');

    for (let index = 0; index < 5; index += 1) {
      await showQrCode(UNKNOWN_ROOM_LINK);
      await showQrCode(createRoomLink('333333'));
    }

    expect(call).toHaveBeenCalledTimes(2);
  });

  test('a code that has been out of view is sent again', async () => {
    const {services, showQrCode} = await openJoinRoomAsGuest();
    const call = jest.spyOn(services.rooms, 'call');
    await showQrCode(UNKNOWN_ROOM_LINK);
    await advanceTime(RESCAN_INTERVAL_MS);

    await showQrCode(UNKNOWN_ROOM_LINK);

    expect(call).toHaveBeenCalledTimes(2);
  });

  test('a code that is still in view after Back does not reopen the picker', async () => {
    const {code, showQrCode} = await openJoinRoomAsGuest();
    await showQrCode(createRoomLink(code), 2 * RESCAN_INTERVAL_MS);
    await pressButton('Back');

    await showQrCode(createRoomLink(code));

    expectHeading('Join room');
  });

  test('the camera stops beneath the language picker', async () => {
    const {code, showQrCode, isScanning} = await openJoinRoomAsGuest();

    await showQrCode(createRoomLink(code));

    expect(isScanning()).toBe(false);
  });

  test('the camera stops in the background', async () => {
    const {services, isScanning} = await openJoinRoomAsGuest();

    act(() => services.isAppInForeground.set(false));

    expect(isScanning()).toBe(false);
  });
});

describe('camera access', () => {
  test('an undetermined permission is requested on opening', async () => {
    await openWithPermission('undetermined');

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('a denied permission leaves only manual entry', async () => {
    await openWithPermission('denied');

    expect(screen.queryByTestId('camera-preview')).toBeNull();
    expect(getCodeField()).toBeOnTheScreen();
  });

  test('a denied permission links to system settings', async () => {
    const {services} = await openWithPermission('denied');
    const openSettings = jest.spyOn(services.permissions, 'openSystemSettings');

    await pressButton(/Allow the camera in the phone’s settings/);

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in system settings applies on return', async () => {
    const {services} = await openWithPermission('denied');
    services.permissions.statuses.camera = 'granted';

    await returnFromSystemSettings(services);

    expect(screen.getByTestId('camera-preview')).toBeOnTheScreen();
  });

  test('a phone without a camera has only manual entry', async () => {
    const {failCamera} = await openJoinRoomAsGuest();

    failCamera();

    expect(screen.queryByTestId('camera-preview')).toBeNull();
    expect(screen.getByText('The camera is not available.')).toBeOnTheScreen();
  });
});
