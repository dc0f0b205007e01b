import {parseFirebaseConfig, type FirebaseConfig} from '../firebase/config';

declare const process: {env: Record<string, string | undefined>};

/** The bundler inlines a variable from .env only where its full name is written out. */
export function readFirebaseConfig(): FirebaseConfig {
  return parseFirebaseConfig({
    FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    FIREBASE_FUNCTIONS_REGION:
      process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
    FIREBASE_EMULATOR_HOST: process.env.EXPO_PUBLIC_FIREBASE_EMULATOR_HOST,
  });
}
