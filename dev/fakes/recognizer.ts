import type {
  RecognitionError,
  RecognitionRequest,
  SpeechRecognizer,
} from '../../app/services/interfaces/audio';
import type {DeviceStateStore} from './deviceState';
import type {FakeFileSystem} from './fileSystem';
import {
  fitSpeechSegments,
  getSpeechSegments,
  type RecognitionScript,
  TEXT_LAG_MS,
  type TimedResult,
} from './recognitionScript';
import {createSpeechWav, getSpeechLevel} from './speechAudio';

const INPUT_LEVEL_INTERVAL_MS = 100;
const AMBIENT_LEVEL = 0.05;

interface RecognizerOptions {
  deviceState: DeviceStateStore;
  fileSystem: FakeFileSystem;
  getDefaultScript(locale: string): Promise<RecognitionScript>;
}

function scheduleResult(
  {timeMs, text, isFinal}: TimedResult,
  request: RecognitionRequest,
) {
  let timer: ReturnType<typeof setTimeout>;
  const completion = new Promise<void>(resolve => {
    timer = setTimeout(resolve, timeMs);
  }).then(() => request.onResult({text, isFinal}));
  return {completion, cancel: () => clearTimeout(timer)};
}

/** Emits the events of `script` until `stopped` resolves. Returns what the mic heard. */
async function playScript(
  {results, finalText}: RecognitionScript,
  request: RecognitionRequest,
  stopped: Promise<void>,
) {
  request.onStart();
  const startTime = performance.now();
  const getElapsedMs = () => performance.now() - startTime;

  const allSegments = getSpeechSegments(results);
  const levelTimer = setInterval(() => {
    const level = getSpeechLevel(allSegments, getElapsedMs());
    request.onInputLevel(Math.max(AMBIENT_LEVEL, level));
  }, INPUT_LEVEL_INTERVAL_MS);
  const deliveries = results.map(result => scheduleResult(result, request));

  await stopped;
  const durationMs = getElapsedMs();
  clearInterval(levelTimer);

  let heardResults = results;
  if (finalText === undefined) {
    heardResults = results.filter(
      ({timeMs}) => timeMs <= durationMs + TEXT_LAG_MS,
    );
    await deliveries[heardResults.length - 1]?.completion;
  } else {
    request.onResult({text: finalText, isFinal: true});
  }
  deliveries.forEach(({cancel}) => cancel());

  return {
    durationMs,
    segments: fitSpeechSegments(getSpeechSegments(heardResults), durationMs),
  };
}

export function createFakeRecognizer({
  deviceState,
  fileSystem,
  getDefaultScript,
}: RecognizerOptions) {
  const queuedScripts: RecognitionScript[] = [];
  const requestedLocales: string[] = [];
  let isOpen = false;

  async function runRecognition(
    request: RecognitionRequest,
    stopped: Promise<void>,
  ): Promise<RecognitionError | null> {
    if (deviceState.get().permissions.microphone !== 'granted') {
      return 'permissionDenied';
    }
    const script = await (queuedScripts.shift() ??
      getDefaultScript(request.locale));
    if (script.error) {
      return script.error;
    }
    const {segments, durationMs} = await playScript(script, request, stopped);
    if (request.recordingPath !== null && deviceState.get().canRecord) {
      await fileSystem.writeFile(request.recordingPath, {
        base64: createSpeechWav(segments, durationMs),
        transcript: {languageTag: request.locale, segments},
      });
    }
    return null;
  }

  const recognizer: SpeechRecognizer = {
    canRecord: () => deviceState.get().canRecord,
    start(request) {
      if (isOpen) {
        throw new Error('start() was called before the previous onEnd');
      }
      isOpen = true;
      requestedLocales.push(request.locale);
      let stop = () => {};
      const stopped = new Promise<void>(resolve => (stop = resolve));
      runRecognition(request, stopped)
        .catch((error): RecognitionError => {
          reportError(error);
          return 'failed';
        })
        .then(error => {
          isOpen = false;
          request.onEnd(error);
        });
      return {stop};
    },
  };

  return {...recognizer, queuedScripts, requestedLocales, isOpen: () => isOpen};
}
