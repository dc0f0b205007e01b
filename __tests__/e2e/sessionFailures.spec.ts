import {setProviderControls} from '../../dev/functions/providerControls';
import {createStaffAccount} from '../../dev/seed/admin';
import {expect, test} from './support/fixtures';
import {COMPLAINT, GREETING} from './support/sentences';

const RECONNECTING = 'No connection — reconnecting';
const TRANSLATION_FAILED = 'Translation unavailable — retry.';

test('offline, the panes say so and the mics are disabled until the link returns', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.startSession();

  await phone.controls.setNetworkConnected(false);
  await expect(phone.getPane('A')).toContainText(RECONNECTING);
  await expect(phone.getPane('B')).toContainText('Sin conexión');
  await expect(phone.getMic('A')).toBeDisabled();
  await expect(phone.getMic('B')).toBeDisabled();

  await phone.controls.setNetworkConnected(true);
  await phone.speak('A', GREETING.en);
  await expect(phone.getPane('B')).toContainText(GREETING.es);
  await expect(phone.getPane('A')).not.toContainText(RECONNECTING);
});

test('a silent link drop shows as reconnecting, and its sentence is not lost', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.startSession();
  await phone.controls.queueSpeech(COMPLAINT.es);
  await phone.controls.dropNetworkSilently();

  await phone.pressMic('B');
  await phone.releaseMic();
  await expect(phone.getPane('A')).toContainText(RECONNECTING);

  await phone.controls.setNetworkConnected(true);
  await expect(phone.getMic('A')).toBeEnabled();
  await phone
    .getPane('A')
    .getByRole('button', {name: TRANSLATION_FAILED})
    .click();
  await expect(phone.getPane('A')).toContainText(COMPLAINT.en);
});

test('a failed translation shows the source text, and a retry replaces it', async ({
  phone,
}) => {
  const account = await createStaffAccount();
  await setProviderControls(account.uid, {shouldFailTranslate: true});
  await phone.signIn(account);
  await phone.startSession();
  const pane = phone.getPane('A');

  await phone.speak('B', COMPLAINT.es);
  await expect(pane).toContainText(TRANSLATION_FAILED);
  await expect(pane).toContainText(COMPLAINT.es);

  await setProviderControls(account.uid, {shouldFailTranslate: false});
  await pane.getByRole('button', {name: TRANSLATION_FAILED}).click();

  await expect(pane).toContainText(COMPLAINT.en);
  await expect(pane).not.toContainText(TRANSLATION_FAILED);
});

test('a failed read-aloud plays after a retry', async ({phone}) => {
  const account = await createStaffAccount();
  await setProviderControls(account.uid, {shouldFailSynthesize: true});
  await phone.signIn(account);
  await phone.startSession();
  await phone.speak('B', COMPLAINT.es);
  const retryButton = phone.getButton('Could not read aloud — retry.');
  await phone.getPane('A').getByRole('button', {name: 'Read aloud'}).click();
  await expect(retryButton).toBeVisible();

  await setProviderControls(account.uid, {shouldFailSynthesize: false});
  await retryButton.click();

  await expect
    .poll(phone.controls.getPlaybacks)
    .toMatchObject([{text: COMPLAINT.en, status: 'ended'}]);
});
