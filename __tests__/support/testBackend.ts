import type {InstitutionProfile} from '../../contract/institution';
import type {
  SynthesizeRequest,
  TranslateRequest,
} from '../../contract/interpretation';
import {
  type AuthService,
  type AuthUser,
  BackendError,
  type InstitutionService,
  type InterpretationService,
} from '../../app/services/interfaces/backend';
import type {StaffAccount} from '../../app/types/account';
import {createObservable} from '../../dev/fakes/createObservable';

export const TEST_PASSWORD = 'test-password';

export const TEST_PROFILE: InstitutionProfile = {
  id: 'clinic',
  name: 'Test Clinic',
  languages: ['en', 'es', 'ko', 'ar', 'th', 'km'],
  defaultVisitorLanguage: 'es',
  audioSaveAllowed: true,
};

export const TEST_STAFF: StaffAccount = {
  uid: 'staff',
  email: 'staff@clinic.example',
  profile: TEST_PROFILE,
};

/** Accepts any e-mail with `TEST_PASSWORD`. The uid is the e-mail's local part. */
export function createTestAuth() {
  const currentUser = createObservable<AuthUser | null>(null);

  function setUser(user: AuthUser): AuthUser {
    currentUser.set(user);
    return user;
  }

  return {
    currentUser,
    async signInWithPassword(email: string, password: string) {
      if (password !== TEST_PASSWORD) {
        throw new BackendError('invalidCredentials');
      }
      return setUser({uid: email.split('@')[0], email});
    },
    signInAnonymously: async () => setUser({uid: 'anonymous', email: null}),
    async refreshToken() {},
    signOut: async () => currentUser.set(null),
  } satisfies AuthService;
}

export function createTestInstitutions(
  profile = TEST_PROFILE,
): InstitutionService {
  return {fetchProfile: async () => profile};
}

/** Translates `text` to `[targetLanguage] text`. */
export function createTestInterpretation() {
  return {
    translate: jest.fn(
      async ({text, targetLanguage}: TranslateRequest) =>
        `[${targetLanguage}] ${text}`,
    ),
    synthesize: jest.fn(async ({text}: SynthesizeRequest) => ({
      audioBase64: Buffer.from(text).toString('base64'),
      fileExtension: 'mp3' as const,
    })),
    warmUp: jest.fn(async () => {}),
  } satisfies InterpretationService;
}
