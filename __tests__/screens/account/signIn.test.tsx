import {act, screen} from '@testing-library/react-native';
import {BackendError} from '../../../app/services/interfaces/backend';
import {InstitutionRecordError} from '../../../contract/institution';
import {createTestServices} from '../../support/createTestServices';
import {advanceTime, renderApp} from '../../support/renderApp';
import {submitSignIn} from '../../support/signInScreen';
import {
  TEST_PASSWORD,
  TEST_PROFILE,
  TEST_STAFF,
} from '../../support/testBackend';

const ACCOUNT_INACTIVE = 'Account not active; contact your institution.';

test('a valid account opens Home with its institution', async () => {
  await renderApp({staff: null});

  await submitSignIn();

  expect(screen.getByText(TEST_PROFILE.name)).toBeOnTheScreen();
});

test('an e-mail with spaces and capitals is accepted', async () => {
  const services = await renderApp({staff: null});

  await submitSignIn(' Staff@Clinic.example ');

  expect(services.auth.currentUser.get()?.email).toBe('staff@clinic.example');
});

test.each([
  ['', TEST_PASSWORD, 'Enter your institution e-mail.'],
  ['staff', TEST_PASSWORD, 'Enter an e-mail address like name@example.org.'],
  [TEST_STAFF.email, '', 'Enter your password.'],
  [TEST_STAFF.email, 'wrong', 'The e-mail or password is wrong.'],
])(
  'e-mail "%s" with password "%s" shows "%s"',
  async (email, password, message) => {
    await renderApp({staff: null});

    await submitSignIn(email, password);

    expect(screen.getByText(message)).toBeOnTheScreen();
  },
);

test('a failed sign-in keeps the typed e-mail', async () => {
  await renderApp({staff: null});

  await submitSignIn(TEST_STAFF.email, 'wrong');

  expect(screen.getByDisplayValue(TEST_STAFF.email)).toBeOnTheScreen();
});

test.each([
  [new BackendError('accountInactive'), ACCOUNT_INACTIVE],
  [new BackendError('unreachable'), /No connection/],
  [new BackendError('rateLimited'), /Too many attempts/],
  [new BackendError('multipleInstitutions'), /more than one institution/],
  [
    new InstitutionRecordError('clinic', {
      kind: 'unsupportedLanguage',
      tag: 'xx',
    }),
    /the language “xx”/,
  ],
])('the backend error "%s" is named inline', async (error, message) => {
  const services = await renderApp({staff: null});
  services.institutions.fetchProfile = () => Promise.reject(error);

  await submitSignIn();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('an account that no institution lists is not left signed in', async () => {
  const services = await renderApp({staff: null});
  services.institutions.fetchProfile = () =>
    Promise.reject(new BackendError('accountInactive'));

  await submitSignIn();

  expect(services.auth.currentUser.get()).toBeNull();
});

test("a failed sign-in keeps the phone's anonymous account", async () => {
  const services = await renderApp({staff: null});
  const guest = await services.auth.signInAnonymously();

  await submitSignIn(TEST_STAFF.email, 'wrong');

  expect(services.auth.currentUser.get()).toEqual(guest);
});

test('the stored profile opens Home offline', async () => {
  const services = createTestServices();
  services.auth.refreshToken = () =>
    Promise.reject(new BackendError('unreachable'));

  await renderApp({services});

  expect(screen.getByText(TEST_PROFILE.name)).toBeOnTheScreen();
});

test('an account that was deleted while the app was closed is signed out at launch', async () => {
  const services = createTestServices();
  services.auth.refreshToken = () =>
    Promise.reject(new BackendError('accountInactive'));

  await renderApp({services});

  expect(screen.getByText(ACCOUNT_INACTIVE)).toBeOnTheScreen();
});

test('a sign-out by the SDK shows that the account is not active', async () => {
  const services = await renderApp();

  act(() => services.auth.currentUser.set(null));
  await advanceTime();

  expect(screen.getByText(ACCOUNT_INACTIVE)).toBeOnTheScreen();
});

test('an anonymous user is shown Sign-in', async () => {
  const services = createTestServices();
  await services.auth.signInAnonymously();

  await renderApp({services, staff: null});

  expect(screen.getByRole('button', {name: 'Sign in'})).toBeOnTheScreen();
});

test('a changed institution record applies on return to the foreground', async () => {
  const services = await renderApp();
  services.institutions.fetchProfile = async () => ({
    ...TEST_PROFILE,
    name: 'Renamed Clinic',
  });

  act(() => services.isAppInForeground.set(true));
  await advanceTime();

  expect(screen.getByText('Renamed Clinic')).toBeOnTheScreen();
});
