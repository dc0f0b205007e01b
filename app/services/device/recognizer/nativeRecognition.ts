import {
  ExpoSpeechRecognitionModule as nativeModule,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import type {
  Recognition,
  RecognitionError,
  RecognitionRequest,
} from '../../interfaces/audio';
import {mapErrorCode} from './recognitionErrors';
import {createRecognitionOptions} from './recognitionOptions';

const START_TIMEOUT_MS = 5000;
/** From a stop or an error to the `end` event. */
const END_TIMEOUT_MS = 2000;
/** From `abort()` to the `end` event. */
const ABORT_TIMEOUT_MS = 1000;

const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

/** Codes that never report a failure to start, so before the start they are the previous run's. */
const TRAILING_ERROR_CODES: ExpoSpeechRecognitionErrorCode[] = [
  'aborted',
  'client',
  'no-speech',
  'speech-timeout',
];

function convertVolumeToLevel(volume: number): number {
  const level = (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
  return Math.min(Math.max(level, 0), 1);
}

/**
 * Runs the native recognizer from one `start()` to its `end`. Native events name no run, and
 * `end` can repeat, so events are ignored until this run has reported a start or a failure.
 */
export function startNativeRecognition(
  request: RecognitionRequest,
): Recognition {
  const options = createRecognitionOptions(
    request.locale,
    request.recordingPath,
  );
  let acceptsEvents = false;
  let hasMicOpened = false;
  let state: 'starting' | 'listening' | 'ending' = 'starting';
  let isStopRequested = false;
  let partialText = '';
  let error: RecognitionError | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function reportMicOpened(): void {
    if (!hasMicOpened) {
      hasMicOpened = true;
      request.onStart();
    }
  }

  /** A final result can be empty or absent; the last partial then takes its place. */
  function finalizeSegment(text = ''): void {
    const finalText = text || partialText;
    partialText = '';
    if (finalText) {
      request.onResult({text: finalText, isFinal: true});
    }
  }

  function finishRecognition(): void {
    state = 'ending';
    clearTimeout(timer);
    subscriptions.forEach(subscription => subscription.remove());
    finalizeSegment();
    request.onEnd(error);
  }

  function abortRecognition(): void {
    state = 'ending';
    acceptsEvents = true;
    setTimer(finishRecognition, ABORT_TIMEOUT_MS);
    nativeModule.abort();
  }

  function waitForEnd(): void {
    if (state !== 'ending') {
      state = 'ending';
      setTimer(abortRecognition, END_TIMEOUT_MS);
    }
  }

  /** A `stop()` during start-up can leave the mic open on iOS, so it waits for `start`. */
  function sendStopIfListening(): void {
    if (isStopRequested && state === 'listening') {
      waitForEnd();
      nativeModule.stop();
    }
  }

  const subscriptions = [
    nativeModule.addListener('audiostart', () => {
      acceptsEvents = true;
      // Android's recording begins here, before the recognizer is ready.
      if (request.recordingPath !== null) {
        reportMicOpened();
      }
    }),
    nativeModule.addListener('start', () => {
      acceptsEvents = true;
      if (state === 'starting') {
        state = 'listening';
        clearTimeout(timer);
        reportMicOpened();
        sendStopIfListening();
      }
    }),
    nativeModule.addListener('result', ({results, isFinal}) => {
      if (!acceptsEvents) {
        return;
      }
      const text = results?.[0]?.transcript?.trim();
      if (isFinal) {
        finalizeSegment(text);
      } else if (text) {
        partialText = text;
        request.onResult({text, isFinal: false});
      }
    }),
    nativeModule.addListener('nomatch', () => finalizeSegment()),
    nativeModule.addListener('volumechange', ({value}) => {
      if (state === 'listening') {
        request.onInputLevel(convertVolumeToLevel(value));
      }
    }),
    nativeModule.addListener('error', ({error: code}) => {
      if (acceptsEvents || !TRAILING_ERROR_CODES.includes(code)) {
        acceptsEvents = true;
        error ??= mapErrorCode(code, isStopRequested);
        waitForEnd();
      }
    }),
    nativeModule.addListener('end', () => {
      if (acceptsEvents) {
        finishRecognition();
      }
    }),
  ];

  setTimer(() => {
    error = 'failed';
    abortRecognition();
  }, START_TIMEOUT_MS);
  nativeModule.start(options);

  return {
    stop() {
      isStopRequested = true;
      sendStopIfListening();
    },
  };
}
