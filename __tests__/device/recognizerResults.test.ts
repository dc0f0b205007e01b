import {Platform} from 'react-native';
import type {SpeechRecognizer} from '../../app/services/interfaces/audio';
import {emitSpeechEvent, speechModule} from './support/expo';
import {DOCUMENT_DIRECTORY} from './support/nativeFileSystem';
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

describe('options', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a recognition is continuous, with partial results and punctuation', () => {
    startLoggedRecognition(recognizer, {locale: 'zh-TW'});

    expect(speechModule.start.mock.lastCall[0]).toMatchObject({
      lang: 'zh-TW',
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
  });

  test('nothing is recorded without a recording path', () => {
    startLoggedRecognition(recognizer);

    expect(
      speechModule.start.mock.lastCall[0].recordingOptions,
    ).toBeUndefined();
  });

  test('the recording is a 16 kHz 16-bit file in the audio directory', () => {
    startLoggedRecognition(recognizer, {recordingPath: 'conversation/A-1.wav'});

    expect(speechModule.start.mock.lastCall[0].recordingOptions).toEqual({
      persist: true,
      outputDirectory: `${DOCUMENT_DIRECTORY}/audio/conversation`,
      outputFileName: 'A-1.wav',
      outputSampleRate: 16000,
      outputEncoding: 'pcmFormatInt16',
    });
  });

  test('the iOS audio session uses the loudspeaker, outside the quiet measurement mode', () => {
    startLoggedRecognition(recognizer);

    expect(speechModule.start.mock.lastCall[0].iosCategory).toMatchObject({
      categoryOptions: ['defaultToSpeaker'],
      mode: 'default',
    });
  });

  test.each([
    [32, false],
    [33, Platform.OS === 'android'],
  ])(
    'at version %d the Android 13 intent extra is sent: %s',
    (version, isSent) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

      startLoggedRecognition(recognizer);

      expect(
        'androidIntentOptions' in speechModule.start.mock.lastCall[0],
      ).toBe(isSent);
    },
  );

  test.each([true, false])(
    'canRecord is %s when the phone says so',
    canRecord => {
      speechModule.supportsRecording.mockReturnValue(canRecord);

      expect(recognizer.canRecord()).toBe(canRecord);
    },
  );
});

describe('results', () => {
  test('iOS 17: cumulative partials end in one final after the stop', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);

    emitStart();
    emitPartial('My left');
    emitPartial('My left arm is numb');
    stop();
    emitFinal('My left arm is numb.');
    emitEnd();

    expect(callLog).toEqual([
      'start',
      'partial: My left',
      'partial: My left arm is numb',
      'final: My left arm is numb.',
      'end',
    ]);
  });

  test('iOS 18: segment finals lose their leading space, and the empty last result adds nothing', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);

    emitStart();
    emitFinal('my left arm');
    emitPartial(' is numb');
    stop();
    emitFinal(' is numb');
    emitSpeechEvent('result', {isFinal: true, results: []});
    emitEnd();

    expect(callLog).toEqual([
      'start',
      'final: my left arm',
      'partial: is numb',
      'final: is numb',
      'end',
    ]);
  });

  test('Android 13: the last partial becomes final when the stop raises a client error', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);

    emitStart();
    emitFinal('my left arm');
    emitPartial('is numb');
    stop();
    emitErrorAndEnd('client');

    expect(callLog).toEqual([
      'start',
      'final: my left arm',
      'partial: is numb',
      'final: is numb',
      'end',
    ]);
  });

  test('Android 13: a segment that ends in nomatch keeps its partial', () => {
    const {callLog} = startLoggedRecognition(recognizer);

    emitStart();
    emitPartial('fifteen');
    emitSpeechEvent('nomatch');
    emitPartial('milligrams');

    expect(callLog).toEqual([
      'start',
      'partial: fifteen',
      'final: fifteen',
      'partial: milligrams',
    ]);
  });

  test('Android 12: restarts after each sentence appear as one recognition', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);

    emitStart();
    emitFinal('my left arm');
    emitEnd();
    emitStart();
    stop();
    emitFinal('is numb');
    emitEnd();

    expect(speechModule.start).toHaveBeenCalledTimes(2);
    expect(callLog).toEqual([
      'start',
      'final: my left arm',
      'final: is numb',
      'end',
    ]);
  });

  test('Android 12: a restart keeps the last partial of a run that had no final', () => {
    const {callLog} = startLoggedRecognition(recognizer);

    emitStart();
    emitPartial('my left arm');
    emitErrorAndEnd('speech-timeout');
    emitStart();
    emitPartial('is numb');

    expect(callLog).toEqual([
      'start',
      'partial: my left arm',
      'final: my left arm',
      'partial: is numb',
    ]);
  });

  test('a final result with an empty transcript keeps the last partial', () => {
    const {callLog} = startLoggedRecognition(recognizer);

    emitStart();
    emitPartial('fifteen');
    emitFinal('');

    expect(callLog).toEqual(['start', 'partial: fifteen', 'final: fifteen']);
  });

  test.each([[[]], [null], [[{transcript: ' '}]]])(
    'the result list %j is silence, with no result and no error',
    results => {
      const {callLog, stop} = startLoggedRecognition(recognizer);

      emitStart();
      emitSpeechEvent('result', {isFinal: false, results});
      stop();
      emitSpeechEvent('result', {isFinal: true, results});
      emitErrorAndEnd('no-speech');

      expect(callLog).toEqual(['start', 'end']);
    },
  );

  test.each([
    [-5, 0],
    [-2, 0],
    [4, 0.5],
    [10, 1],
    [12, 1],
  ])('volume %d is input level %d', (value, expectedLevel) => {
    const {callLog} = startLoggedRecognition(recognizer);

    emitStart();
    emitSpeechEvent('volumechange', {value});

    expect(callLog).toEqual(['start', `level: ${expectedLevel}`]);
  });
});
