import {ACCOUNTS} from '../../dev/seed/accounts';
import {expect, test} from './support/fixtures';
import {getCodeField} from './support/rooms';
import {GREETING} from './support/sentences';

test('the widget’s "Join room" opens Join Room directly in a closed, signed-in app', async ({
  phone,
}) => {
  await phone.signIn();

  await phone.launch('maju://join');

  await expect(getCodeField(phone)).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton('Start')).toBeVisible();
});

test('the widget’s "Join room" opens Join Room in a running app', async ({
  phone,
}) => {
  await phone.signIn();

  await phone.controls.openDeepLink('maju://join');

  await expect(getCodeField(phone)).toBeVisible();
});

test('the widget’s "Join room" continues after Sign-in', async ({
  openPhone,
}) => {
  const phone = await openPhone({link: 'maju://join'});

  await phone.submitSignIn(ACCOUNTS.staff);

  await expect(getCodeField(phone)).toBeVisible();
});

test('the widget’s "Translate" opens a session with its mic closed, ahead of the recovery prompt', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.startSession();
  await phone.speak('A', GREETING.en);
  await expect(phone.getText(GREETING.es)).toBeVisible();

  await phone.launch('maju://translate');

  await expect(phone.getMic('A')).toBeEnabled();
  expect(await phone.controls.getRecognitionLocales()).toEqual([]);
  await phone.getButton('End').click();
  await expect(phone.page.getByTestId('recovery-sheet')).toContainText(
    GREETING.en,
  );
});
