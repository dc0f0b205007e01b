export const APPLICATION_ID = 'app.maju.interpreter';
export const URL_SCHEME = 'maju';
export const WIDGET_URLS = ['maju://translate', 'maju://join'];

export const ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.RECORD_AUDIO',
  'android.permission.VIBRATE',
];

/** The handlers of react-native-permissions. Each needs `NS<name>UsageDescription`. */
export const IOS_PERMISSIONS = ['Camera', 'Microphone', 'SpeechRecognition'];

/** Returns a problem for each of `expected` that `actual` lacks. */
export function findMissing(
  location: string,
  expected: readonly unknown[],
  actual: readonly unknown[],
): string[] {
  return expected
    .filter(value => !actual.includes(value))
    .map(value => `${location}: ${value} is missing`);
}

/** Returns a problem for each named value that differs from its expected value. */
export function findMismatches(
  location: string,
  values: Record<string, {actual: unknown; expected: unknown}>,
): string[] {
  return Object.entries(values)
    .filter(([, {actual, expected}]) => actual !== expected)
    .map(
      ([name, {actual, expected}]) =>
        `${location}: ${name} is ${actual}, expected ${expected}`,
    );
}
