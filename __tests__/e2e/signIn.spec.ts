import {ACCOUNTS, INSTITUTIONS} from '../../dev/seed/accounts';
import {expect, test} from './support/fixtures';

const ACCOUNT_NOT_ACTIVE = 'Account not active; contact your institution.';

test("after sign-in both pickers list only the institution's languages", async ({
  phone,
}) => {
  const {page} = phone;

  await phone.signIn(ACCOUNTS.noAudioStaff);

  await expect(phone.getText(INSTITUTIONS.harbor.name)).toBeVisible();
  for (const picker of ['My language', 'Visitor language']) {
    await page.getByRole('button', {name: picker}).click();
    await expect(page.getByRole('radio')).toContainText([
      '한국어',
      'English',
      '中文（简体）',
      'Tiếng Việt',
      'العربية',
    ]);
    await expect(page.getByRole('radio')).toHaveCount(5);
    await page.getByRole('radio', {checked: true}).click();
    await expect(page.getByRole('radio')).toHaveCount(0);
  }
});

test('an e-mail with capitals and surrounding spaces signs in', async ({
  phone,
}) => {
  await phone.submitSignIn({email: ' Staff@Riverside.example '});

  await expect(phone.getText(INSTITUTIONS.riverside.name)).toBeVisible();
});

test('a wrong password shows an inline error and keeps the e-mail', async ({
  phone,
}) => {
  const {email} = ACCOUNTS.staff;

  await phone.submitSignIn({email, password: 'wrong-password'});

  await expect(phone.getText('The e-mail or password is wrong.')).toBeVisible();
  await expect(phone.page.getByLabel('Institution e-mail')).toHaveValue(email);
});

test('sign-in shows an inline error offline, and succeeds once online', async ({
  phone,
}) => {
  await phone.controls.setNetworkConnected(false);
  await phone.submitSignIn(ACCOUNTS.staff);
  await expect(
    phone.getText('No connection. Check your network'),
  ).toBeVisible();

  await phone.controls.setNetworkConnected(true);
  await phone.getButton('Sign in').click();

  await expect(phone.getButton('Start')).toBeVisible();
});

test('a disabled account is refused', async ({phone}) => {
  await phone.submitSignIn(ACCOUNTS.disabled);

  await expect(phone.getText(ACCOUNT_NOT_ACTIVE)).toBeVisible();
});

test('an account that no institution lists is refused', async ({phone}) => {
  await phone.submitSignIn(ACCOUNTS.unlisted);

  await expect(phone.getText(ACCOUNT_NOT_ACTIVE)).toBeVisible();
});
