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

function sleep(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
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
  const emitResult = ({text, isFinal}: TimedResult) =>
    request.onResult({text, isFinal});

  const allSegments = getSpeechSegments(results);
  const levelTimer = setInterval(() => {
    const level = getSpeechLevel(allSegments, getElapsedMs());
    request.onInputLevel(Math.max(AMBIENT_LEVEL, level));
  }, INPUT_LEVEL_INTERVAL_MS);
  const resultTimers = results.map(result =>
    setTimeout(() => emitResult(result), result.timeMs),
  );

  await stopped;
  const durationMs = getElapsedMs();
  clearInterval(levelTimer);

  const heardResults =
    finalText === undefined
      ? results.filter(({timeMs}) => timeMs <= durationMs + TEXT_LAG_MS)
      : results;
  if (finalText === undefined) {
    await sleep((heardResults.at(-1)?.timeMs ?? 0) - durationMs + 1);
  } else {
    request.onResult({text: finalText, isFinal: true});
  }
  resultTimers.forEach(clearTimeout);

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

  async function recognize(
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
      recognize(request, stopped)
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
