import {NativeModules} from 'react-native';

/** Registers the libraries' native modules. Import it before the libraries. */

export const nativeModules = {
  RNAsyncStorage: {
    getValues: jest.fn(),
    setValues: jest.fn(),
    removeValues: jest.fn(),
  },
  RNCNetInfo: {
    configure: jest.fn(),
    getCurrentState: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
  },
  RNLocalize: {getLocales: jest.fn()},
  RNPermissions: {
    check: jest.fn(),
    checkMultiple: jest.fn(),
    request: jest.fn(),
    requestMultiple: jest.fn(),
    openSettings: jest.fn(),
  },
};

Object.assign(NativeModules, nativeModules);
