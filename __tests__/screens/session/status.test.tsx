import {act, screen} from '@testing-library/react-native';
import {RESOURCES} from '../../../app/i18n/resources';
import {BackendError} from '../../../app/services/interfaces/backend';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, pressButton} from '../../support/renderApp';
import {
  getPane,
  holdMic,
  openSession,
  releaseMic,
  setNetworkConnected,
} from '../../support/sessionScreen';

async function openOfflineSession() {
  const services = await openSession();
  services.interpretation.warmUp.mockRejectedValue(
    new BackendError('unreachable'),
  );
  await setNetworkConnected(services, false);
  return services;
}

async function openSessionWithoutMicrophone() {
  const services = createTestServices();
  services.permissions.statuses.microphone = 'denied';
  return openSession({services});
}

test('offline, each pane says so in its own language', async () => {
  await openOfflineSession();

  expect(
    getPane('A').getByText('No connection — reconnecting'),
  ).toBeOnTheScreen();
  expect(
    getPane('B').getByText(RESOURCES.es.session.status.reconnecting),
  ).toBeOnTheScreen();
});

test('offline, both mics are disabled', async () => {
  await openOfflineSession();

  expect(screen.getByTestId('mic-A')).toBeDisabled();
  expect(screen.getByTestId('mic-B')).toBeDisabled();
});

test('after two minutes offline, Retry restores the session', async () => {
  const services = await openOfflineSession();
  await advanceTime(130_000);
  expect(getPane('A').getByText('Connection lost.')).toBeOnTheScreen();

  services.interpretation.warmUp.mockResolvedValue();
  await pressButton('Retry');

  expect(screen.getByTestId('mic-A')).toBeEnabled();
});

test('a denied microphone links to the system settings', async () => {
  const services = await openSessionWithoutMicrophone();
  const openSystemSettings = jest.spyOn(
    services.permissions,
    'openSystemSettings',
  );

  await pressButton('Open settings');

  expect(openSystemSettings).toHaveBeenCalled();
});

test('a denied microphone disables the mics and leaves typing', async () => {
  await openSessionWithoutMicrophone();

  expect(screen.getByTestId('mic-B')).toBeDisabled();
  expect(screen.getByTestId('compose-B')).toBeEnabled();
});

test('a microphone that is granted in the system settings works on return', async () => {
  const services = await openSessionWithoutMicrophone();

  services.permissions.statuses.microphone = 'granted';
  act(() => services.isAppInForeground.set(true));
  await advanceTime();

  expect(screen.getByTestId('mic-A')).toBeEnabled();
});

test('a press with no speech shows "Nothing heard" in that pane', async () => {
  await openSession();

  await holdMic('A');
  await releaseMic('A');

  expect(getPane('A').getByText(/Nothing heard/)).toBeOnTheScreen();
});

test.each([
  ['microphoneBusy', /microphone is busy/],
  ['languageUnavailable', /cannot recognize your language/],
  ['failed', /Speech was not recognized/],
] as const)('the recognizer error %s is explained', async (error, message) => {
  const services = await openSession();
  await holdMic('A');

  act(() => services.recognizer.emitEnd(error));
  await advanceTime();

  expect(getPane('A').getByText(message)).toBeOnTheScreen();
});

test('a full disk stops the recording with a message', async () => {
  const services = await openSession();
  services.fileSystem.getFreeBytes = async () => 0;

  await holdMic('B');

  expect(getPane('A').getByText(/Storage is full/)).toBeOnTheScreen();
  expect(screen.queryByTestId('recording-B')).toBeNull();
});
