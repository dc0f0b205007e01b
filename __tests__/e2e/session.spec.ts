import {expect, test} from './support/fixtures';
import {getRotationDegrees} from './support/getRotationDegrees';
import {ALLERGY_QUESTION, COMPLAINT, GREETING} from './support/sentences';

test.beforeEach(({phone}) => phone.signIn());

test('a conversation is spoken, translated, heard, saved and read in History', async ({
  phone,
}) => {
  const {page, controls} = phone;
  await phone.startSession();

  // Partial text is transient, so the page itself checks for it on every frame.
  await Promise.all([
    page.waitForFunction(() =>
      document
        .querySelector('[data-testid=partial-A]')
        ?.textContent?.includes('Good morning'),
    ),
    phone.pressMic('A'),
  ]);
  await phone.releaseMic();
  const translation = phone.getPane('B').getByText(GREETING.es);
  await expect(translation).toBeInViewport();
  expect(await getRotationDegrees(translation)).toBe(180);

  await phone
    .getPane('B')
    .getByRole('button', {name: 'Leer en voz alta'})
    .click();
  await expect
    .poll(controls.getPlaybacks)
    .toMatchObject([{text: GREETING.es, status: 'ended'}]);

  await phone.endSession('Save text');
  await page.getByRole('button', {name: 'History'}).click();
  await phone.getText(GREETING.en).click();

  await expect(phone.getText(GREETING.es)).toBeVisible();
  expect(await controls.listAudioFiles()).toEqual([]);
});

test('Korean spoken on the bottom pane appears in English on the top pane, rotated 180 degrees', async ({
  phone,
}) => {
  await phone.pickLanguage('My language', 'Korean');
  await phone.pickLanguage('Visitor language', 'English');
  await phone.startSession();

  await phone.speak('A', ALLERGY_QUESTION.ko);

  const translation = phone.getPane('B').getByText(ALLERGY_QUESTION.en);
  const source = phone.getPane('A').getByText(ALLERGY_QUESTION.ko);
  await expect(translation).toBeInViewport();
  expect(await getRotationDegrees(translation)).toBe(180);
  expect(await getRotationDegrees(source)).toBe(0);
  const translationBox = (await translation.boundingBox())!;
  expect(translationBox.y + translationBox.height).toBeLessThan(
    phone.page.viewportSize()!.height / 2,
  );
  expect(await phone.controls.getRecognitionLocales()).toEqual(['ko-KR']);
});

test('with auto-read off, the speaker icon reads its sentence in the target language', async ({
  phone,
}) => {
  await phone.startSession();
  await expect(
    phone.page.getByRole('switch', {name: 'Auto-read'}),
  ).not.toBeChecked();
  await phone.speak('B', COMPLAINT.es);
  await phone.speak('B', ALLERGY_QUESTION.es);
  await expect(phone.getPane('A')).toContainText(ALLERGY_QUESTION.en);

  await phone
    .getPane('A')
    .getByRole('button', {name: 'Read aloud'})
    .first()
    .click();

  await expect
    .poll(phone.controls.getPlaybacks)
    .toMatchObject([{text: COMPLAINT.en, languageTag: 'en', status: 'ended'}]);
});

test('with auto-read on, a translation is read without a tap', async ({
  phone,
}) => {
  await phone.startSession();
  await phone.page.getByRole('switch', {name: 'Auto-read'}).click();

  await phone.speak('A', GREETING.en);

  await expect
    .poll(phone.controls.getPlaybacks)
    .toMatchObject([{text: GREETING.es, languageTag: 'es', status: 'ended'}]);
});

test('a denied microphone works without a restart once system settings grant it', async ({
  phone,
}) => {
  await phone.controls.setPermission('microphone', 'denied');
  await phone.getButton('Start').click();
  await expect(phone.getMic('A')).toBeDisabled();
  await phone.getPane('A').getByRole('button', {name: 'Open settings'}).click();
  expect(await phone.controls.getSystemSettingsOpenCount()).toBe(1);

  await phone.controls.setPermission('microphone', 'granted');
  await phone.speak('A', GREETING.en);

  await expect(phone.getPane('B')).toContainText(GREETING.es);
});
