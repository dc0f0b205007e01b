import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {COMPLAINT} from './support/sentences';

const DARK_STAFF_PANE_COLOR = 'rgb(22, 33, 62)';
const DARK_VISITOR_PANE_COLOR = 'rgb(35, 29, 69)';

async function chooseSettings(phone: Phone, optionLabels: string[]) {
  await phone.getButton('Settings').click();
  for (const name of optionLabels) {
    await phone.page.getByRole('radio', {name}).click();
  }
  await phone.getButton('Back').click();
}

function getPreviewFontSize({page}: Phone): Promise<number> {
  return page
    .getByTestId('preview-pane-A')
    .getByText('How can I help you?')
    .evaluate(element => parseFloat(getComputedStyle(element).fontSize));
}

test.beforeEach(({phone}) => phone.signIn());

test('subtitle size 5 and the dark theme apply to the Home preview and the session', async ({
  phone,
}) => {
  const defaultFontSize = await getPreviewFontSize(phone);

  await chooseSettings(phone, ['Size 5', 'Dark']);

  await expect(phone.page.getByTestId('preview-pane-A')).toHaveCSS(
    'background-color',
    DARK_STAFF_PANE_COLOR,
  );
  expect((await getPreviewFontSize(phone)) / defaultFontSize).toBeCloseTo(
    42 / 28,
    1,
  );

  await phone.startSession();
  await phone.speak('B', COMPLAINT.es);
  await expect(phone.getPane('A').getByText(COMPLAINT.en)).toHaveCSS(
    'font-size',
    '42px',
  );
  await expect(phone.getPane('A')).toHaveCSS(
    'background-color',
    DARK_STAFF_PANE_COLOR,
  );
  await expect(phone.getPane('B')).toHaveCSS(
    'background-color',
    DARK_VISITOR_PANE_COLOR,
  );
});

test('the system text size multiplies the subtitle size', async ({phone}) => {
  await phone.controls.setFontScale(1.5);
  await phone.startSession();

  await phone.speak('B', COMPLAINT.es);

  await expect(phone.getPane('A').getByText(COMPLAINT.en)).toHaveCSS(
    'font-size',
    `${28 * 1.5}px`,
  );
});

test('the settings and the language pair survive a relaunch', async ({
  phone,
}) => {
  await phone.pickLanguage('Visitor language', 'Korean');
  await chooseSettings(phone, ['Dark']);

  await phone.launch();

  await expect(phone.getButton('Visitor language: Korean')).toBeVisible();
  await expect(phone.page.getByTestId('preview-pane-A')).toHaveCSS(
    'background-color',
    DARK_STAFF_PANE_COLOR,
  );
});
