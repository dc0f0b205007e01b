import {parseFirebaseConfig} from '../../../app/services/firebase/config';

const VALUES = {
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'project',
  FIREBASE_FUNCTIONS_REGION: 'us-central1',
  FIREBASE_EMULATOR_HOST: '',
};

test('a missing value is named', () => {
  expect(() =>
    parseFirebaseConfig({...VALUES, FIREBASE_PROJECT_ID: ' '}),
  ).toThrow('FIREBASE_PROJECT_ID');
});

test('an empty emulator host selects the real project', () => {
  expect(parseFirebaseConfig(VALUES).emulatorHost).toBeUndefined();
});
