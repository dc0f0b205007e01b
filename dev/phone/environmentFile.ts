import {PROJECT_ID, REGION} from '../emulators/emulatorConfig';

/** Expo reads this file for debug bundles only, and prefers it to .env. */
export const ENVIRONMENT_FILE_NAME = '.env.development.local';

export function createEnvironmentFile(emulatorHost: string): string {
  return [
    '# Written by `npm run android` and `npm run ios`.',
    // The Auth emulator accepts any API key.
    'EXPO_PUBLIC_FIREBASE_API_KEY=emulator',
    `EXPO_PUBLIC_FIREBASE_PROJECT_ID=${PROJECT_ID}`,
    `EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION=${REGION}`,
    `EXPO_PUBLIC_FIREBASE_EMULATOR_HOST=${emulatorHost}`,
    '',
  ].join('\n');
}
