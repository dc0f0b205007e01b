import {LANGUAGE_CODES} from '../../contract/languages';

export const DEV_PASSWORD = 'maju-dev-password';

export interface SeedAccount {
  uid: string;
  email: string;
  description: string;
  isDisabled?: boolean;
}

/** The fields of an `institutions/{id}` document. */
export interface InstitutionRecord {
  name: string;
  languages: string[];
  defaultVisitorLanguage: string;
  audioSaveAllowed: boolean;
  staffUids: string[];
}

export const ACCOUNTS = {
  staff: {
    uid: 'riverside-staff',
    email: 'staff@riverside.example',
    description: 'Riverside General Hospital',
  },
  secondStaff: {
    uid: 'riverside-nurse',
    email: 'nurse@riverside.example',
    description: 'Riverside General Hospital, second account',
  },
  noAudioStaff: {
    uid: 'harbor-staff',
    email: 'staff@harbor.example',
    description: 'Harbor Immigration Office, which forbids saving audio',
  },
  allLanguagesStaff: {
    uid: 'lakeside-staff',
    email: 'staff@lakeside.example',
    description: 'Lakeside School, which lists every language',
  },
  disabled: {
    uid: 'riverside-disabled',
    email: 'disabled@riverside.example',
    description: 'A disabled account',
    isDisabled: true,
  },
  unlisted: {
    uid: 'unlisted',
    email: 'unlisted@riverside.example',
    description: 'An account that no institution lists',
  },
} satisfies Record<string, SeedAccount>;

/** Keyed by document id. */
export const INSTITUTIONS = {
  riverside: {
    name: 'Riverside General Hospital',
    languages: [
      'en',
      'es',
      'ko',
      'zh-Hans',
      'vi',
      'ar',
      'ru',
      'fr',
      'th',
      'km',
    ],
    defaultVisitorLanguage: 'es',
    audioSaveAllowed: true,
    staffUids: [
      ACCOUNTS.staff.uid,
      ACCOUNTS.secondStaff.uid,
      ACCOUNTS.disabled.uid,
    ],
  },
  harbor: {
    name: 'Harbor Immigration Office',
    languages: ['ko', 'en', 'zh-Hans', 'vi', 'ar'],
    defaultVisitorLanguage: 'en',
    audioSaveAllowed: false,
    staffUids: [ACCOUNTS.noAudioStaff.uid],
  },
  allLanguages: {
    name: 'Lakeside School',
    languages: LANGUAGE_CODES,
    defaultVisitorLanguage: 'es',
    audioSaveAllowed: true,
    staffUids: [ACCOUNTS.allLanguagesStaff.uid],
  },
} satisfies Record<string, InstitutionRecord>;
