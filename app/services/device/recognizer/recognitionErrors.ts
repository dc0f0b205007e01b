import type {ExpoSpeechRecognitionErrorCode} from 'expo-speech-recognition';
import type {RecognitionError} from '../../interfaces/audio';

/** Returns null for a code that only reports silence or a requested stop. */
export function mapErrorCode(
  code: ExpoSpeechRecognitionErrorCode,
  isStopRequested: boolean,
): RecognitionError | null {
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
    case 'aborted':
      return null;
    // Android can raise this in response to `stop()`.
    case 'client':
      return isStopRequested ? null : 'failed';
    case 'not-allowed':
      return 'permissionDenied';
    case 'language-not-supported':
      return 'languageUnavailable';
    case 'audio-capture':
    case 'busy':
    case 'interrupted':
      return 'microphoneBusy';
    case 'network':
      return 'network';
    default:
      return 'failed';
  }
}
