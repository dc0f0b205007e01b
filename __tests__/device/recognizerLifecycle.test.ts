import type {SpeechRecognizer} from '../../app/services/interfaces/audio';
import {emitSpeechEvent, speechModule} from './support/expo';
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

describe('starting and stopping', () => {
  test('a stop during start-up reaches the recognizer only after it has started', () => {
    const {stop} = startLoggedRecognition(recognizer);

    stop();
    expect(speechModule.stop).not.toHaveBeenCalled();
    emitStart();

    expect(speechModule.stop).toHaveBeenCalledTimes(1);
  });

  test('a repeated stop is sent once', () => {
    const {stop} = startLoggedRecognition(recognizer);
    emitStart();

    stop();
    stop();

    expect(speechModule.stop).toHaveBeenCalledTimes(1);
  });

  test('a stop after the end does not stop the next recognition', () => {
    const previous = startLoggedRecognition(recognizer);
    emitStart();
    emitErrorAndEnd('network');
    startLoggedRecognition(recognizer);
    emitStart();

    previous.stop();

    expect(speechModule.stop).not.toHaveBeenCalled();
  });

  test('a stop between two runs stops the second run', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);
    emitStart();
    emitEnd();

    stop();
    emitStart();
    emitEnd();

    expect(speechModule.stop).toHaveBeenCalledTimes(1);
    expect(callLog).toEqual(['start', 'end']);
  });

  test('recording offsets count from the start of the audio', () => {
    const {callLog} = startLoggedRecognition(recognizer, {
      recordingPath: 'conversation/A-1.wav',
    });

    emitSpeechEvent('audiostart');

    expect(callLog).toEqual(['start']);
  });

  test('a run that records is not restarted over its own file', () => {
    const {callLog} = startLoggedRecognition(recognizer, {
      recordingPath: 'conversation/A-1.wav',
    });

    emitStart();
    emitErrorAndEnd('no-speech');

    expect(speechModule.start).toHaveBeenCalledTimes(1);
    expect(callLog).toEqual(['start', 'end']);
  });

  test('starting while a recognition runs throws', () => {
    startLoggedRecognition(recognizer);

    expect(() => startLoggedRecognition(recognizer)).toThrow('previous onEnd');
  });
});

describe('late and missing events', () => {
  test('a repeated end is reported once', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);
    emitStart();
    stop();

    emitEnd();
    emitEnd();
    jest.runAllTimers();

    expect(callLog).toEqual(['start', 'end']);
  });

  test('late events of the previous recognition do not reach the next one', () => {
    const previous = startLoggedRecognition(recognizer);
    emitStart();
    previous.stop();
    emitEnd();
    const {callLog} = startLoggedRecognition(recognizer);

    emitFinal('previous speaker');
    emitErrorAndEnd('client');
    emitStart();

    expect(callLog).toEqual(['start']);
  });

  test('when the stop brings no end, the recognizer is aborted and the text kept', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);
    emitStart();
    emitPartial('fifteen');
    stop();

    jest.runAllTimers();

    expect(speechModule.abort).toHaveBeenCalledTimes(1);
    expect(callLog).toEqual([
      'start',
      'partial: fifteen',
      'final: fifteen',
      'end',
    ]);
  });

  test('after an abort, the end is reported once the recording is closed', () => {
    const {callLog, stop} = startLoggedRecognition(recognizer);
    emitStart();
    stop();

    jest.advanceTimersToNextTimer();
    expect(callLog).toEqual(['start']);
    emitErrorAndEnd('aborted');

    expect(callLog).toEqual(['start', 'end']);
  });

  test('an error that no end follows still ends the recognition', () => {
    const {callLog} = startLoggedRecognition(recognizer);

    emitSpeechEvent('error', {error: 'not-allowed'});
    jest.runAllTimers();

    expect(callLog).toEqual(['end: permissionDenied']);
  });

  test('a recognizer that never starts fails', () => {
    const {callLog} = startLoggedRecognition(recognizer);

    jest.runAllTimers();

    expect(callLog).toEqual(['end: failed']);
  });

  test('a mic that opens after the start timeout is closed again', () => {
    startLoggedRecognition(recognizer);
    jest.runAllTimers();
    speechModule.abort.mockClear();

    emitStart();

    expect(speechModule.abort).toHaveBeenCalledTimes(1);
  });

  test('an open mic has no timeout of its own', () => {
    const {callLog} = startLoggedRecognition(recognizer);
    emitStart();

    jest.runAllTimers();

    expect(callLog).toEqual(['start']);
  });
});
