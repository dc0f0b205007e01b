import {INSTITUTIONS} from '../../dev/seed/accounts';
import {
  createStaffAccount,
  deleteAccount,
  disableAccount,
  getAdmin,
  updateInstitution,
} from '../../dev/seed/admin';
import {expect, test} from './support/fixtures';
import {ALLERGY_QUESTION, COMPLAINT, GREETING} from './support/sentences';
import {shortenTokenLifetime} from './support/shortenTokenLifetime';

const ACCOUNT_NOT_ACTIVE = 'Account not active; contact your institution.';

test('a relaunch keeps the user signed in and able to translate', async ({
  phone,
}) => {
  await phone.signIn();

  await phone.launch();
  await phone.startSession();
  await phone.speak('A', GREETING.en);

  await expect(phone.getPane('B')).toContainText(GREETING.es);
});

test('an offline relaunch opens Home, and translates once online', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.controls.setNetworkConnected(false);

  await phone.launch();
  await expect(phone.getText(INSTITUTIONS.riverside.name)).toBeVisible();

  await phone.controls.setNetworkConnected(true);
  await phone.startSession();
  await phone.speak('A', GREETING.en);
  await expect(phone.getPane('B')).toContainText(GREETING.es);
});

test("a relaunch picks up the institution's changed record", async ({
  phone,
}) => {
  const account = await createStaffAccount();
  await phone.signIn(account);
  await updateInstitution(account.institutionId, {
    languages: ['en', 'vi'],
    defaultVisitorLanguage: 'vi',
  });

  await phone.launch();

  await expect(phone.getButton('Visitor language: Vietnamese')).toBeVisible();
});

test('an account that is deleted while signed in is signed out at the next launch', async ({
  phone,
}) => {
  const account = await createStaffAccount();
  await phone.signIn(account);
  await deleteAccount(account.uid);

  await phone.launch();

  await expect(phone.getText(ACCOUNT_NOT_ACTIVE)).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('an account that is deleted while signed in is signed out on return to the foreground', async ({
  phone,
}) => {
  const account = await createStaffAccount();
  await phone.signIn(account);
  await phone.controls.setAppInForeground(false);
  await deleteAccount(account.uid);

  await phone.controls.setAppInForeground(true);

  await expect(phone.getText(ACCOUNT_NOT_ACTIVE)).toBeVisible();
  await expect(phone.getButton('Sign in')).toBeVisible();
});

test('a session continues through several silent token refreshes', async ({
  phone,
}) => {
  const {getRefreshCount} = await shortenTokenLifetime(phone);
  await phone.signIn();
  await phone.startSession();

  for (const sentence of [GREETING, COMPLAINT, ALLERGY_QUESTION]) {
    const previousCount = getRefreshCount();
    await expect.poll(getRefreshCount).toBeGreaterThan(previousCount);
    await phone.speak('A', sentence.en);
    await expect(phone.getPane('B')).toContainText(sentence.es);
  }

  await phone.getButton('End').click();
  await expect(phone.getText('3 turns')).toBeVisible();
});

test('a failed token refresh keeps the conversation, and the next sign-in offers it', async ({
  phone,
}) => {
  const account = await createStaffAccount();
  await shortenTokenLifetime(phone);
  await phone.signIn(account);
  await phone.startSession();
  await phone.speak('A', GREETING.en);
  await phone.speak('B', COMPLAINT.es);
  await expect(phone.getPane('A')).toContainText(COMPLAINT.en);

  await disableAccount(account.uid);
  await expect(phone.getText(ACCOUNT_NOT_ACTIVE)).toBeVisible();
  await expect(phone.getText('Recovered session')).toBeHidden();

  await getAdmin().auth.updateUser(account.uid, {disabled: false});
  await phone.submitSignIn(account);

  await expect(phone.getText('Recovered session')).toBeVisible();
  await expect(phone.getText(GREETING.en)).toBeVisible();
  await expect(phone.getText(COMPLAINT.en)).toBeVisible();
});

test('an account that is deleted during a session is signed out', async ({
  phone,
}) => {
  const account = await createStaffAccount();
  await shortenTokenLifetime(phone);
  await phone.signIn(account);
  await phone.startSession();
  await phone.speak('A', GREETING.en);
  await expect(phone.getPane('B')).toContainText(GREETING.es);

  const failedRefresh = phone.page.waitForResponse(
    response => response.url().includes('/v1/token') && !response.ok(),
  );
  await deleteAccount(account.uid);
  await failedRefresh;
  await phone.controls.queueSpeech(ALLERGY_QUESTION.en);
  await phone.getMic('A').click({delay: 1000});

  await expect(phone.getText(ACCOUNT_NOT_ACTIVE)).toBeVisible();
});
