import {RESOURCES} from '../../app/i18n/resources';
import {expect, type PhoneOptions, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {
  confirmLanguage,
  decodeQrCode,
  getCodeField,
  getRoomStatus,
  hostRoom,
  openJoinRoom,
  readStoredRoom,
} from './support/rooms';
import {ALLERGY_QUESTION, COMPLAINT, GREETING} from './support/sentences';

const OUTAGE_DURATION_MS = 5000;
const SPANISH = RESOURCES.es.session;

type OpenPhone = (options?: PhoneOptions) => Promise<Phone>;

/** Connects an English host and a Spanish guest. */
async function startRoom(openPhone: OpenPhone) {
  const host = await openPhone();
  await host.signIn();
  const code = await hostRoom(host);
  const guest = await openPhone({link: `maju://join/${code}`});
  await confirmLanguage(guest, 'Español');
  await expect(getRoomStatus(host)).toContainText('Connected');
  await expect(getRoomStatus(guest)).toContainText('Conectado');
  return {host, guest, code};
}

test('a guest scans the drawn QR code and picks Spanish, and each phone shows turns in its own language', async ({
  openPhone,
}) => {
  const host = await openPhone({colorScheme: 'dark'});
  await host.signIn();
  const code = await hostRoom(host);
  await expect.poll(() => decodeQrCode(host)).toBe(`maju://join/${code}`);
  const guest = await openPhone();
  await openJoinRoom(guest);

  await guest.controls.scanQrCode((await decodeQrCode(host))!);
  await confirmLanguage(guest, 'Español');

  await expect(getRoomStatus(host)).toContainText('Connected');
  await expect(getRoomStatus(guest)).toContainText('Conectado');
  await host.speak('A', GREETING.en);
  await expect(guest.getText(GREETING.es)).toBeVisible();
  await guest.speak('B', COMPLAINT.es);
  await expect(host.getText(COMPLAINT.en)).toBeVisible();
  await expect(host.getText(GREETING.en)).toBeVisible();
  await expect(guest.getText(COMPLAINT.es)).toBeVisible();
  await expect(host.getText(COMPLAINT.es)).toHaveCount(0);
  await expect(guest.getText(GREETING.en)).toHaveCount(0);
});

test('a third phone that scans the code of an active room shows "Room is full."', async ({
  openPhone,
}) => {
  const {code} = await startRoom(openPhone);
  const thirdPhone = await openPhone();
  await openJoinRoom(thirdPhone);

  await thirdPhone.controls.scanQrCode(`maju://join/${code}`);

  await expect(thirdPhone.getText('Room is full.')).toBeVisible();
});

test('after 5 s in airplane mode the host reconnects, with every turn once', async ({
  openPhone,
}) => {
  const {host, guest} = await startRoom(openPhone);
  await host.speak('A', GREETING.en);
  await expect(guest.getText(GREETING.es)).toBeVisible();

  await host.controls.setNetworkConnected(false);
  await expect(getRoomStatus(host)).toContainText('Reconnecting');
  await guest.speak('B', COMPLAINT.es);
  await host.page.waitForTimeout(OUTAGE_DURATION_MS);
  await expect(host.getText(COMPLAINT.en)).toHaveCount(0);
  await host.controls.setNetworkConnected(true);

  await expect(getRoomStatus(host)).toContainText('Connected');
  await expect(host.getText(COMPLAINT.en)).toBeVisible();
  await host.speak('A', ALLERGY_QUESTION.en);
  await expect(guest.getText(ALLERGY_QUESTION.es)).toBeVisible();
  for (const sentence of [GREETING, COMPLAINT, ALLERGY_QUESTION]) {
    await expect(host.getText(sentence.en)).toHaveCount(1);
    await expect(guest.getText(sentence.es)).toHaveCount(1);
  }
});

test('with the camera denied, Join Room shows only manual entry, which accepts a code as people type it', async ({
  openPhone,
}) => {
  const host = await openPhone();
  await host.signIn();
  const code = (await hostRoom(host)).toLowerCase();
  const guest = await openPhone();
  await guest.controls.setPermission('camera', 'denied');

  await openJoinRoom(guest);
  await expect(guest.getText('Enter the 6-character code')).toBeVisible();
  await expect(guest.page.getByTestId('camera-preview')).toHaveCount(0);
  await getCodeField(guest).pressSequentially(
    ` ${code.slice(0, 3)}-${code.slice(3)}`,
  );
  await guest.getButton('Continue').click();

  await expect(guest.getText('Riverside General Hospital')).toBeVisible();
});

test('a host who was offline while the guest joined enters the session on reconnecting', async ({
  openPhone,
}) => {
  const host = await openPhone();
  await host.signIn();
  const code = await hostRoom(host);
  await host.controls.setNetworkConnected(false);
  const guest = await openPhone({link: `maju://join/${code}`});
  await confirmLanguage(guest, 'Español');
  await guest.speak('B', COMPLAINT.es);

  await host.controls.setNetworkConnected(true);

  await expect(host.getText(COMPLAINT.en)).toBeVisible();
});

test('a canceled room tells a guest that it is closed', async ({openPhone}) => {
  const host = await openPhone();
  await host.signIn();
  const code = await hostRoom(host);
  await host.getButton('Cancel').click();
  await expect
    .poll(() => readStoredRoom(code))
    .toMatchObject({state: 'closed'});

  const guest = await openPhone({link: `maju://join/${code}`});

  await expect(guest.getText('This room has been closed')).toBeVisible();
});

test('a room conversation is heard, edited, saved on both phones and deleted from the server', async ({
  openPhone,
}) => {
  const {host, guest, code} = await startRoom(openPhone);

  await test.step('the host has the guest’s sentence read aloud', async () => {
    await guest.speak('B', COMPLAINT.es);
    await host.getButton('Read aloud').click();
    await expect
      .poll(host.controls.getPlaybacks)
      .toMatchObject([
        {text: COMPLAINT.en, languageTag: 'en', status: 'ended'},
      ]);
  });

  await test.step('an edit replaces the sentence on the guest’s phone', async () => {
    await host.speak('A', GREETING.en);
    await expect(guest.getText(GREETING.es)).toBeVisible();
    await host.getText(GREETING.en).click();
    await host.getButton('Edit and resend').click();
    await host.page.getByTestId('compose-text').fill(ALLERGY_QUESTION.en);
    await host.page.getByTestId('compose-send').click();
    await expect(guest.getText(ALLERGY_QUESTION.es)).toBeVisible();
    await expect(guest.getText(SPANISH.turn.edited)).toBeVisible();
    await expect(guest.getText(GREETING.es)).toHaveCount(0);
  });

  await test.step('the guest saves and leaves, and the host is told', async () => {
    expect((await readStoredRoom(code)).messageCount).toBeGreaterThan(0);
    await guest.page.getByTestId('end-session').click();
    await guest.page.getByText(SPANISH.end.saveText, {exact: true}).click();
    await expect(getRoomStatus(host)).toContainText('Partner left');
  });

  await test.step('the host saves, and finds the conversation in History', async () => {
    await host.page.getByTestId('end-session').click();
    await host.page.getByText('Save text', {exact: true}).click();
    await host.getButton(/History/).click();
    await host.getButton(/2 turns/).click();
    await expect(host.getText(ALLERGY_QUESTION.es)).toBeVisible();
  });

  await test.step('the guest finds it in History, from Join Room', async () => {
    await openJoinRoom(guest);
    await guest.getButton(/History/).click();
    await guest.getButton(/2 turns/).click();
    await expect(guest.getText(ALLERGY_QUESTION.es)).toBeVisible();
  });

  await expect
    .poll(() => readStoredRoom(code))
    .toEqual({state: 'closed', messageCount: 0});
});

test('a guest who force-quits gets their recovery prompt, and the host is told that they left', async ({
  openPhone,
}) => {
  const {host, guest} = await startRoom(openPhone);
  await guest.speak('B', COMPLAINT.es);
  await expect(host.getText(COMPLAINT.en)).toBeVisible();

  await guest.launch();

  const prompt = guest.page.getByTestId('recovery-sheet');
  await expect(prompt).toContainText(COMPLAINT.es);
  await prompt.getByText('Save text', {exact: true}).click();
  await expect(guest.getButton('Sign in')).toBeVisible();
  await expect(getRoomStatus(host)).toContainText('Partner left');
});
