import {AppState, Platform, type AppStateStatus} from 'react-native';
import {nativeModules} from './support/nativeModules';
import {createForegroundState} from '../../app/services/device/appState';
import {createPermissions} from '../../app/services/device/permissions';

const {RNPermissions} = nativeModules;
const isIos = Platform.OS === 'ios';
const MICROPHONE_PERMISSIONS = isIos
  ? ['ios.permission.MICROPHONE', 'ios.permission.SPEECH_RECOGNITION']
  : ['android.permission.RECORD_AUDIO'];

let statuses: Map<string, 'granted' | 'blocked'>;
let showPrompt: jest.Mock<Promise<'granted' | 'blocked'>, [string]>;

/** Android's check says `denied` for everything that is not granted. */
async function checkPermission(name: string) {
  const status = statuses.get(name) ?? 'denied';
  return isIos || status === 'granted' ? status : 'denied';
}

async function requestPermission(name: string) {
  const status = statuses.get(name) ?? (await showPrompt(name));
  statuses.set(name, status);
  return status;
}

function applyToEach(getStatus: (name: string) => Promise<string>) {
  return async (names: string[]) =>
    Object.fromEntries(
      await Promise.all(names.map(async name => [name, await getStatus(name)])),
    );
}

function changeAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
}

beforeEach(() => {
  statuses = new Map();
  showPrompt = jest.fn().mockResolvedValue('granted');
  AppState.currentState = 'active';
  RNPermissions.check.mockImplementation(checkPermission);
  RNPermissions.request.mockImplementation(requestPermission);
  RNPermissions.checkMultiple.mockImplementation(applyToEach(checkPermission));
  RNPermissions.requestMultiple.mockImplementation(
    applyToEach(requestPermission),
  );
});

describe('permissions', () => {
  test('a permission that was never requested is undetermined', async () => {
    expect(await createPermissions().getStatus('camera')).toBe('undetermined');
  });

  test('the microphone request asks for everything that recognition needs', async () => {
    expect(await createPermissions().request('microphone')).toBe('granted');
    expect(showPrompt.mock.calls.flat()).toEqual(MICROPHONE_PERMISSIONS);
  });

  test('one refused prompt denies the microphone', async () => {
    showPrompt.mockResolvedValueOnce('blocked');

    expect(await createPermissions().request('microphone')).toBe('denied');
  });

  test('a refused permission stays denied when it is checked again', async () => {
    const permissions = createPermissions();
    showPrompt.mockResolvedValue('blocked');
    await permissions.request('camera');

    expect(await permissions.getStatus('camera')).toBe('denied');
  });

  test('a permission granted in system settings works without a restart', async () => {
    const permissions = createPermissions();
    showPrompt.mockResolvedValue('blocked');
    await permissions.request('microphone');

    MICROPHONE_PERMISSIONS.forEach(name => statuses.set(name, 'granted'));

    expect(await permissions.getStatus('microphone')).toBe('granted');
  });

  test('a camera that the phone lacks is denied', async () => {
    const getStatus = async () => 'unavailable';
    RNPermissions.check.mockImplementation(getStatus);
    RNPermissions.checkMultiple.mockImplementation(applyToEach(getStatus));

    expect(await createPermissions().getStatus('camera')).toBe('denied');
  });

  test('concurrent requests share one prompt', async () => {
    const {request} = createPermissions();

    await Promise.all([request('camera'), request('camera')]);

    expect(showPrompt).toHaveBeenCalledTimes(1);
  });

  test("system settings open at the app's page", async () => {
    await createPermissions().openSystemSettings();

    expect(RNPermissions.openSettings).toHaveBeenCalledWith('application');
  });
});

describe('foreground state', () => {
  test('leaving the app and returning are each reported once', () => {
    const listener = jest.fn();
    createForegroundState(() => false).subscribe(listener);

    (['inactive', 'background', 'active'] as const).forEach(changeAppState);

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });

  test('a permission prompt does not count as background', async () => {
    const permissions = createPermissions();
    const listener = jest.fn();
    createForegroundState(permissions.isPromptOpen).subscribe(listener);
    showPrompt.mockImplementation(async () => {
      await Promise.resolve();
      changeAppState(isIos ? 'inactive' : 'background');
      changeAppState('active');
      return 'granted';
    });

    await permissions.request('microphone');

    expect(listener.mock.calls.flat()).toEqual([true]);
  });
});
