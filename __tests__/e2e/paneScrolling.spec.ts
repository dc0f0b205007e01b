import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';

const LONG_SENTENCE = `First ${'and then another instruction '.repeat(12)}last`;

async function speakNumberedSentences(phone: Phone, count: number) {
  for (let number = 1; number <= count; number++) {
    await phone.speak('B', `Frase número ${number} de la conversación larga`);
  }
}

function getSubtitle(phone: Phone, number: number) {
  return phone.getPane('A').getByText(`[en] Frase número ${number} `);
}

test.beforeEach(async ({phone}) => {
  await phone.signIn();
  await phone.startSession();
});

test('both panes follow new turns', async ({phone}) => {
  await speakNumberedSentences(phone, 7);

  await expect(getSubtitle(phone, 7)).toBeInViewport({ratio: 0.99});
  await expect(phone.getPane('B').getByText('número 7')).toBeInViewport({
    ratio: 0.99,
  });
});

test('a pane that was scrolled back stays there until its reader returns', async ({
  phone,
}) => {
  await speakNumberedSentences(phone, 7);
  await getSubtitle(phone, 7).hover();
  await phone.page.mouse.wheel(0, -2000);
  await expect(getSubtitle(phone, 1)).toBeInViewport();

  await phone.speak('B', 'Frase número 8 de la conversación larga');
  await expect(getSubtitle(phone, 1)).toBeInViewport();

  await phone.getButton('Go to the newest sentence').click();
  await expect(getSubtitle(phone, 8)).toBeInViewport({ratio: 0.99});
});

test('a sentence taller than the pane opens at its first line and offers the rest', async ({
  phone,
}) => {
  await speakNumberedSentences(phone, 1);

  await phone.speak('B', LONG_SENTENCE);

  const pane = phone.getPane('A');
  await expect(pane.getByRole('button', {name: 'Show the rest'})).toBeVisible();
  // The read-aloud button is level with the sentence's first line.
  await expect(
    pane.getByRole('button', {name: 'Read aloud'}).last(),
  ).toBeInViewport({ratio: 0.99});
});
