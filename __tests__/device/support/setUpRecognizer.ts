import './nativeFileSystem';
import {createSpeechRecognizer} from '../../../app/services/device/recognizer/createSpeechRecognizer';
import {removeSpeechListeners} from './expo';

export function setUpRecognizer() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.clearAllMocks();
  removeSpeechListeners();
  return createSpeechRecognizer();
}
