export interface FirebaseConfig {
  apiKey: string;
  projectId: string;
  functionsRegion: string;
  /** The host of the Firebase emulators, or undefined for the real project. */
  emulatorHost?: string;
}

export type FirebaseConfigValues = Record<
  | 'FIREBASE_API_KEY'
  | 'FIREBASE_PROJECT_ID'
  | 'FIREBASE_FUNCTIONS_REGION'
  | 'FIREBASE_EMULATOR_HOST',
  string | undefined
>;

export function parseFirebaseConfig(
  values: FirebaseConfigValues,
): FirebaseConfig {
  function getRequiredValue(name: keyof FirebaseConfigValues): string {
    const value = values[name]?.trim();
    if (!value) {
      throw new Error(
        `configuration value EXPO_PUBLIC_${name} is missing; see .env.example`,
      );
    }
    return value;
  }

  return {
    apiKey: getRequiredValue('FIREBASE_API_KEY'),
    projectId: getRequiredValue('FIREBASE_PROJECT_ID'),
    functionsRegion: getRequiredValue('FIREBASE_FUNCTIONS_REGION'),
    emulatorHost: values.FIREBASE_EMULATOR_HOST?.trim() || undefined,
  };
}
