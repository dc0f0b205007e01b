import {AccessibilityInfo, DeviceEventEmitter, Linking} from 'react-native';
import {sleep} from '../support/sleep';
import {expoModules} from './support/expo';
import {nativeModules} from './support/nativeModules';
import {deepLinks} from '../../app/services/device/deepLinks';
import {playHaptic} from '../../app/services/device/haptics';
import {setKeepAwake} from '../../app/services/device/keepAwake';
import {createKeyValueStore} from '../../app/services/device/keyValueStore';
import {getPreferredLanguageTags} from '../../app/services/device/languageTags';
import {createNetworkState} from '../../app/services/device/networkState';
import {screenReader} from '../../app/services/device/screenReader';

jest.mock('expo', () => require('./support/expo'));
jest.mock('expo-modules-core', () => require('./support/expo'));

const {RNAsyncStorage, RNCNetInfo, RNLocalize} = nativeModules;

function flushPromises(): Promise<void> {
  return sleep(0);
}

beforeEach(() => jest.clearAllMocks());

describe('network state', () => {
  async function subscribeToNetwork(isConnected: boolean | null) {
    const listener = jest.fn();
    RNCNetInfo.getCurrentState.mockResolvedValue({type: 'wifi', isConnected});
    createNetworkState().subscribe(listener);
    await flushPromises();
    return listener;
  }

  test('a drop and a return are reported, and a change of link type is not', async () => {
    const listener = await subscribeToNetwork(true);

    for (const type of ['cellular', 'none', 'wifi']) {
      DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
        type,
        isConnected: type !== 'none',
      });
    }

    expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  });

  test('an unknown state counts as connected', async () => {
    expect((await subscribeToNetwork(null)).mock.calls.flat()).toEqual([true]);
  });

  test('no reachability request is sent', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('offline'));

    await subscribeToNetwork(true);

    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('screen reader', () => {
  function emitScreenReaderChange(isEnabled: boolean): void {
    const [, listener] = (AccessibilityInfo.addEventListener as jest.Mock).mock
      .lastCall;
    listener(isEnabled);
  }

  beforeEach(() => {
    jest
      .mocked(AccessibilityInfo.isScreenReaderEnabled)
      .mockResolvedValue(false);
  });

  test('the current state is reported, then each change', async () => {
    const listener = jest.fn();
    screenReader.isEnabled.subscribe(listener);
    await flushPromises();

    emitScreenReaderChange(true);

    expect(listener.mock.calls.flat()).toEqual([false, true]);
  });

  test('a slow initial read does not overwrite a newer change', async () => {
    const listener = jest.fn();
    screenReader.isEnabled.subscribe(listener);

    emitScreenReaderChange(true);
    await flushPromises();

    expect(listener.mock.calls.flat()).toEqual([true]);
  });

  test('an announcement carries its language', () => {
    screenReader.announce('¿Dónde le duele?', 'es-MX');

    expect(expoModules.MajuDevice.announce).toHaveBeenCalledWith(
      '¿Dónde le duele?',
      'es-MX',
    );
  });
});

describe('deep links', () => {
  test('a cold start gives its link', async () => {
    jest.mocked(Linking.getInitialURL).mockResolvedValue('maju://join');

    expect(await deepLinks.getInitialUrl()).toBe('maju://join');
  });

  test('a link reaches the running app', () => {
    const listener = jest.fn();
    deepLinks.subscribe(listener);

    jest
      .mocked(Linking.addEventListener)
      .mock.lastCall?.[1]({url: 'maju://translate'});

    expect(listener).toHaveBeenCalledWith('maju://translate');
  });
});

test('setMany is one native transaction on the named database', async () => {
  await createKeyValueStore('maju').setMany({turn: '1', index: '2'});

  expect(RNAsyncStorage.setValues.mock.calls).toEqual([
    [
      'maju',
      [
        {key: 'turn', value: '1'},
        {key: 'index', value: '2'},
      ],
    ],
  ]);
});

test("the language tags keep the phone's order of preference", () => {
  RNLocalize.getLocales.mockReturnValue([
    {languageTag: 'zh-Hans-CN'},
    {languageTag: 'en-US'},
  ]);

  expect(getPreferredLanguageTags()).toEqual(['zh-Hans-CN', 'en-US']);
});

test('the haptic is a light impact', () => {
  playHaptic();

  expect(expoModules.ExpoHaptics.impactAsync).toHaveBeenCalledWith('light');
});

test('the screen is kept awake and released under one tag', () => {
  setKeepAwake(true);
  setKeepAwake(false);

  expect(expoModules.ExpoKeepAwake.activate.mock.calls).toEqual([['session']]);
  expect(expoModules.ExpoKeepAwake.deactivate.mock.calls).toEqual([
    ['session'],
  ]);
});
