import {Platform} from 'react-native';
import type {
  RecognitionRequest,
  SpeechRecognizer,
} from '../../../app/services/interfaces/audio';
import {emitSpeechEvent} from './expo';

/** The event sequences of ExpoSpeechService.kt and ExpoSpeechRecognizer.swift. */

export function emitStart(): void {
  const names =
    Platform.OS === 'ios' ? ['start', 'audiostart'] : ['audiostart', 'start'];
  names.forEach(name => emitSpeechEvent(name));
}

export function emitPartial(transcript: string): void {
  emitSpeechEvent('result', {isFinal: false, results: [{transcript}]});
}

export function emitFinal(transcript: string): void {
  emitSpeechEvent('result', {isFinal: true, results: [{transcript}]});
}

export function emitEnd(): void {
  emitSpeechEvent('audioend');
  emitSpeechEvent('end');
}

export function emitErrorAndEnd(error: string): void {
  emitSpeechEvent('error', {error, message: error});
  emitEnd();
}

/** Starts a recognition, and logs its callbacks in call order. */
export function startLoggedRecognition(
  recognizer: SpeechRecognizer,
  overrides: Partial<RecognitionRequest> = {},
) {
  const callLog: string[] = [];
  const {stop} = recognizer.start({
    locale: 'en-US',
    recordingPath: null,
    onStart: () => callLog.push('start'),
    onResult: ({text, isFinal}) =>
      callLog.push(`${isFinal ? 'final' : 'partial'}: ${text}`),
    onInputLevel: level => callLog.push(`level: ${level}`),
    onEnd: error => callLog.push(error ? `end: ${error}` : 'end'),
    ...overrides,
  });
  return {callLog, stop};
}
