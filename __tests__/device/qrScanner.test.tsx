import {act, render} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {QrScanner} from '../../app/services/device/scanner/QrScanner';
import {cameraSession, createdOutputs, emitCodes} from './support/nativeCamera';

jest.mock('react-native-nitro-modules', () =>
  require('./support/nativeCamera'),
);

const onScan = jest.fn();
const onUnavailable = jest.fn();

function createScanner(isActive: boolean) {
  return (
    <QrScanner
      isActive={isActive}
      onScan={onScan}
      onUnavailable={onUnavailable}
    />
  );
}

async function renderScanner() {
  const view = render(createScanner(true));
  await act(async () => {});
  return view;
}

beforeEach(() => {
  jest.clearAllMocks();
  createdOutputs.length = 0;
});

test("the back camera runs with the platform's own QR detector", async () => {
  await renderScanner();

  expect(createdOutputs).toEqual([
    Platform.select({ios: 'objects: qr', android: 'barcodes: qr-code'}),
  ]);
  expect(cameraSession.configure.mock.lastCall?.[0][0].input).toBe('back');
  expect(cameraSession.start).toHaveBeenCalledTimes(1);
});

test('a frame with a QR code reports its text', async () => {
  await renderScanner();

  emitCodes([undefined, 'maju://join/K7M4QP']);

  expect(onScan.mock.calls).toEqual([['maju://join/K7M4QP']]);
});

test('a frame with no readable code reports nothing', async () => {
  await renderScanner();

  emitCodes([]);
  emitCodes([undefined]);

  expect(onScan).not.toHaveBeenCalled();
});

test('a phone with no back camera is reported, and nothing throws', async () => {
  cameraSession.configure.mockRejectedValueOnce(
    new Error('No CameraDevice exists at position "back"!'),
  );

  await renderScanner();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('deactivating stops the camera without reconfiguring it', async () => {
  const {rerender} = await renderScanner();
  jest.clearAllMocks();

  rerender(createScanner(false));
  await act(async () => {});

  expect(cameraSession.stop).toHaveBeenCalledTimes(1);
  expect(cameraSession.configure).not.toHaveBeenCalled();
});
