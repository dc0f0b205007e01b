import {Platform} from 'react-native';
import type {SpeechRecognizer} from '../../app/services/interfaces/audio';
import {expoModules} from './support/expo';
import {setUpRecognizer} from './support/setUpRecognizer';
import {
  emitEnd,
  emitErrorAndEnd,
  emitFinal,
  emitPartial,
  emitStart,
  startLoggedRecognition,
} from './support/speechEvents';

jest.mock('expo', () => require('./support/expo'));

let recognizer: SpeechRecognizer;

beforeEach(() => {
  recognizer = setUpRecognizer();
});

afterEach(() => expoModules.MajuDevice.isCallActive.mockReset());

test.each([
  ['not-allowed', 'permissionDenied'],
  ['language-not-supported', 'languageUnavailable'],
  ['audio-capture', 'microphoneBusy'],
  ['busy', 'microphoneBusy'],
  ['network', 'network'],
  ['service-not-allowed', 'failed'],
  ['too-many-requests', 'failed'],
  ['unknown', 'failed'],
])('%s at start-up ends with %s', (code, expectedError) => {
  const {callLog} = startLoggedRecognition(recognizer);

  emitErrorAndEnd(code);

  expect(callLog).toEqual([`end: ${expectedError}`]);
});

test('a client error without a stop is a failure', () => {
  const {callLog} = startLoggedRecognition(recognizer);

  emitStart();
  emitErrorAndEnd('client');

  expect(callLog).toEqual(['start', 'end: failed']);
});

test('an incoming call ends with a busy microphone and keeps the text', () => {
  const {callLog} = startLoggedRecognition(recognizer);

  emitStart();
  emitPartial('my left arm');
  emitErrorAndEnd('interrupted');

  expect(callLog.slice(-2)).toEqual([
    'final: my left arm',
    'end: microphoneBusy',
  ]);
});

test('pressing the mic during a call ends with a busy microphone', () => {
  expoModules.MajuDevice.isCallActive.mockReturnValue(true);
  const {callLog} = startLoggedRecognition(recognizer);

  if (Platform.OS === 'ios') {
    emitErrorAndEnd('audio-capture');
  } else {
    emitStart();
    emitErrorAndEnd('no-speech');
  }

  expect(callLog.at(-1)).toBe('end: microphoneBusy');
});

test('speech that is recognized during a call is no error', () => {
  expoModules.MajuDevice.isCallActive.mockReturnValue(true);
  const {callLog, stop} = startLoggedRecognition(recognizer);

  emitStart();
  stop();
  emitFinal('fifteen');
  emitEnd();

  expect(callLog).toEqual(['start', 'final: fifteen', 'end']);
});
