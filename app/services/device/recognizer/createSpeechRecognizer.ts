import {ExpoSpeechRecognitionModule as nativeModule} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import type {
  Recognition,
  RecognitionError,
  RecognitionRequest,
  SpeechRecognizer,
} from '../../interfaces/audio';
import {majuDeviceModule} from '../majuDeviceModule';
import {startNativeRecognition} from './nativeRecognition';

/** During a call Android delivers silence to other apps, and reports no error. */
function isMicSilencedByCall(): boolean {
  return Platform.OS === 'android' && majuDeviceModule.isCallActive();
}

/** Restarts the native recognizer when it ends by itself, as Android 12 does after each sentence. */
function startContinuousRecognition(request: RecognitionRequest): Recognition {
  let hasStarted = false;
  let hasText = false;
  let isStopRequested = false;
  let currentRun = startRun();

  function startRun(): Recognition {
    let hasRunStarted = false;
    return startNativeRecognition({
      ...request,
      onStart() {
        hasRunStarted = true;
        if (!hasStarted) {
          hasStarted = true;
          request.onStart();
        }
      },
      onResult(result) {
        hasText = true;
        request.onResult(result);
      },
      onEnd: error => handleRunEnd(error, hasRunStarted),
    });
  }

  function handleRunEnd(
    error: RecognitionError | null,
    hasRunStarted: boolean,
  ): void {
    // A restart would overwrite the recording.
    const canRestart = hasRunStarted && request.recordingPath === null;
    if (error !== null) {
      request.onEnd(error);
    } else if (!hasText && isMicSilencedByCall()) {
      request.onEnd('microphoneBusy');
    } else if (canRestart && !isStopRequested) {
      currentRun = startRun();
    } else {
      request.onEnd(null);
    }
  }

  return {
    stop() {
      isStopRequested = true;
      currentRun.stop();
    },
  };
}

export function createSpeechRecognizer(): SpeechRecognizer {
  let isRunning = false;

  // iOS cannot cancel its start-up, so the mic can open after the start timeout has expired.
  nativeModule.addListener('start', () => {
    if (!isRunning) {
      nativeModule.abort();
    }
  });

  return {
    canRecord: () => nativeModule.supportsRecording(),
    start(request) {
      if (isRunning) {
        throw new Error('start() was called before the previous onEnd');
      }
      isRunning = true;
      return startContinuousRecognition({
        ...request,
        onEnd(error) {
          isRunning = false;
          request.onEnd(error);
        },
      });
    },
  };
}
