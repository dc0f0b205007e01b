import {EventEmitter} from 'node:events';

/** Replaces `expo` and `expo-modules-core`, whose job is to look up native modules. */

const speechEvents = new EventEmitter();

export const speechModule = {
  start: jest.fn(),
  stop: jest.fn(),
  abort: jest.fn(),
  supportsRecording: jest.fn(),
};

export const expoModules = {
  ExpoSpeechRecognition: {
    ...speechModule,
    addListener(name: string, listener: (payload: unknown) => void) {
      speechEvents.on(name, listener);
      return {remove: () => speechEvents.off(name, listener)};
    },
  },
  ExpoHaptics: {impactAsync: jest.fn()},
  ExpoKeepAwake: {activate: jest.fn(), deactivate: jest.fn()},
  MajuDevice: {announce: jest.fn(), isCallActive: jest.fn()},
};

export function requireNativeModule(name: keyof typeof expoModules) {
  return expoModules[name];
}

export const requireOptionalNativeModule = requireNativeModule;

export function emitSpeechEvent(name: string, payload: unknown = null): void {
  // EventEmitter throws on an `error` event that has no listener.
  if (speechEvents.listenerCount(name) > 0) {
    speechEvents.emit(name, payload);
  }
}

export function removeSpeechListeners(): void {
  speechEvents.removeAllListeners();
}
