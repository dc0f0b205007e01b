import type {
  PlaybackRequest,
  RecognitionError,
  RecognitionRequest,
} from '../../app/services/interfaces/audio';

const RECORDING_SIZE_BYTES = 96_044;

/** A recognizer whose events the test emits. Like a real one, it ends some time after `stop`. */
export function createTestRecognizer(
  addFile: (path: string, sizeBytes: number) => void,
) {
  let current: RecognitionRequest | null = null;

  const recognizer = {
    requests: [] as RecognitionRequest[],
    /** Null leaves a stopped recognition open until the test calls `emitEnd`. */
    endDelayMs: 0 as number | null,
    canRecord: () => true,
    isOpen: () => current !== null,
    start(request: RecognitionRequest) {
      if (current) {
        throw new Error('start() was called before the previous onEnd');
      }
      current = request;
      recognizer.requests.push(request);
      Promise.resolve().then(() => current === request && request.onStart());
      return {
        stop() {
          if (recognizer.endDelayMs !== null) {
            setTimeout(
              () => current === request && recognizer.emitEnd(),
              recognizer.endDelayMs,
            );
          }
        },
      };
    },
    emitResult(text: string, isFinal = false) {
      current?.onResult({text, isFinal});
    },
    emitEnd(error: RecognitionError | null = null) {
      const request = current;
      current = null;
      if (request?.recordingPath) {
        addFile(request.recordingPath, RECORDING_SIZE_BYTES);
      }
      request?.onEnd(error);
    },
  };
  return recognizer;
}

/** A player that plays until the test calls `finishPlayback` or `failPlayback`. */
export function createTestPlayer() {
  let current: {
    resolve(result: 'ended' | 'stopped'): void;
    reject(error: Error): void;
  } | null = null;

  function settlePlayback(result: 'ended' | 'stopped'): void {
    current?.resolve(result);
    current = null;
  }

  const requests: PlaybackRequest[] = [];
  return {
    requests,
    isPlaying: () => current !== null,
    play(request: PlaybackRequest) {
      settlePlayback('stopped');
      requests.push(request);
      return new Promise<'ended' | 'stopped'>((resolve, reject) => {
        current = {resolve, reject};
      });
    },
    stop: async () => settlePlayback('stopped'),
    finishPlayback: () => settlePlayback('ended'),
    failPlayback() {
      current?.reject(new Error('playback failed'));
      current = null;
    },
  };
}
