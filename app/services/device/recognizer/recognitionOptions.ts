import type {ExpoSpeechRecognitionOptions} from 'expo-speech-recognition';
import {Platform} from 'react-native';
import {resolveAudioPath} from '../audioDirectory';

const ANDROID_13_API_LEVEL = 33;

function createRecordingOptions(
  recordingPath: string,
): ExpoSpeechRecognitionOptions['recordingOptions'] {
  const absolutePath = resolveAudioPath(recordingPath);
  const separatorIndex = absolutePath.lastIndexOf('/');
  return {
    persist: true,
    outputDirectory: absolutePath.slice(0, separatorIndex),
    outputFileName: absolutePath.slice(separatorIndex + 1),
    outputSampleRate: 16000,
    outputEncoding: 'pcmFormatInt16',
  };
}

export function createRecognitionOptions(
  locale: string,
  recordingPath: string | null,
): ExpoSpeechRecognitionOptions {
  const options: ExpoSpeechRecognitionOptions = {
    lang: locale,
    interimResults: true,
    continuous: true,
    addsPunctuation: true,
    maxAlternatives: 1,
    volumeChangeEventOptions: {enabled: true, intervalMillis: 100},
    iosTaskHint: 'dictation',
    // The library's default, measurement mode, stays set afterwards and makes VoiceOver quiet.
    iosCategory: {
      category: 'playAndRecord',
      categoryOptions: ['defaultToSpeaker'],
      mode: 'default',
    },
  };
  if (recordingPath !== null) {
    options.recordingOptions = createRecordingOptions(recordingPath);
  }
  // A masked word cannot be translated. The library fails on an extra that the API level lacks.
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13_API_LEVEL) {
    options.androidIntentOptions = {EXTRA_MASK_OFFENSIVE_WORDS: false};
  }
  return options;
}
