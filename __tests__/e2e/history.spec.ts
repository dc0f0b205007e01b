import {ACCOUNTS} from '../../dev/seed/accounts';
import {createTestRepository, STARTED_AT} from '../support/testConversations';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/phone';
import {seedConversations} from './support/seedConversations';
import {ALLERGY_QUESTION, COMPLAINT, GREETING} from './support/sentences';
import {swipeRow} from './support/swipeRow';

const SPOKEN_TEXTS = [GREETING.en, COMPLAINT.es, ALLERGY_QUESTION.en];
const RECOVERY_TITLE = 'Recovered session — Save or Discard.';

async function speakThreeTurns(phone: Phone): Promise<void> {
  await phone.signIn();
  await phone.startSession();
  await phone.speak('A', GREETING.en);
  await phone.speak('B', COMPLAINT.es);
  await phone.speak('A', ALLERGY_QUESTION.en);
  await expect(phone.getPane('B')).toContainText(ALLERGY_QUESTION.es);
}

async function saveOneTurn(phone: Phone): Promise<void> {
  await phone.signIn();
  await phone.startSession();
  await phone.speak('B', COMPLAINT.es);
  await expect(phone.getPane('A')).toContainText(COMPLAINT.en);
  await phone.endSession('Save text + audio');
}

async function openHistory(phone: Phone): Promise<void> {
  await phone.getButton(/^History/).click();
}

async function openFirstConversation(phone: Phone): Promise<void> {
  await openHistory(phone);
  await phone.page.getByTestId('history-row').click();
}

async function listPlayedTexts(phone: Phone): Promise<string[]> {
  const playbacks = await phone.controls.getPlaybacks();
  return playbacks
    .filter(({status}) => status === 'ended')
    .map(({text}) => text);
}

test('a force-quit session is offered for recovery with all three turns', async ({
  phone,
}) => {
  await speakThreeTurns(phone);

  await phone.launch();

  await expect(phone.getText(RECOVERY_TITLE)).toBeVisible();
  await expect(phone.page.getByTestId('recovered-turn')).toContainText([
    GREETING.en,
    COMPLAINT.en,
    ALLERGY_QUESTION.en,
  ]);
});

test('a recovered session that is saved with audio plays every turn in order', async ({
  phone,
}) => {
  await speakThreeTurns(phone);
  await phone.launch();
  await phone.getText('Save text + audio').click();
  await openFirstConversation(phone);

  await phone.getButton('Play all').click();

  await expect.poll(() => listPlayedTexts(phone)).toEqual(SPOKEN_TEXTS);
});

test('deleting the only conversation shows the empty state and deletes its audio files', async ({
  phone,
}) => {
  await saveOneTurn(phone);
  expect(await phone.controls.listAudioFiles()).toHaveLength(1);
  await openHistory(phone);

  await swipeRow(phone.page.getByTestId('history-row'));
  await phone.getButton('Delete').click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Delete'})
    .click();

  await expect(phone.getText('No saved conversations.')).toBeVisible();
  expect(await phone.controls.listAudioFiles()).toEqual([]);
});

test("the audio that plays for a turn is that turn's, offline and after a relaunch", async ({
  phone,
}) => {
  await speakThreeTurns(phone);
  await phone.endSession('Save text + audio');
  await phone.controls.setNetworkConnected(false);
  await phone.launch();
  await openFirstConversation(phone);

  const expectedTexts: string[] = [];
  for (const turnNumber of [2, 3, 1]) {
    await phone.getButton(`Play turn ${turnNumber}`).click();
    expectedTexts.push(SPOKEN_TEXTS[turnNumber - 1]);
    await expect.poll(() => listPlayedTexts(phone)).toEqual(expectedTexts);
  }
});

test('two turns of one mic press each play their own part of the recording', async ({
  phone,
}) => {
  await phone.signIn();
  await phone.startSession();
  await phone.controls.queueRecognitionResults([
    {delayMs: 1500, text: GREETING.en, isFinal: true},
    {delayMs: 5000, text: ALLERGY_QUESTION.en, isFinal: true},
  ]);
  await phone.pressMic('A');
  await expect(phone.getPane('B')).toContainText(ALLERGY_QUESTION.es);
  await phone.releaseMic();
  await phone.endSession('Save text + audio');
  await openFirstConversation(phone);

  await phone.getButton('Play all').click();

  await expect
    .poll(() => listPlayedTexts(phone))
    .toEqual([GREETING.en, ALLERGY_QUESTION.en]);
  expect(await phone.controls.listAudioFiles()).toHaveLength(1);
});

test("a second staff member on the same phone has none of the first one's conversations", async ({
  phone,
}) => {
  await saveOneTurn(phone);
  await phone.getButton('Settings').click();
  await phone.getButton(/^Sign out/).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', {name: 'Sign out'})
    .click();
  await phone.signIn(ACCOUNTS.secondStaff);

  await openHistory(phone);

  await expect(phone.getText('No saved conversations.')).toBeVisible();
  expect(await phone.controls.listAudioFiles()).toHaveLength(1);
});

for (const fontScale of [1, 2]) {
  test(`a search result opens a long conversation at its turn, at font scale ${fontScale}`, async ({
    phone,
  }) => {
    const seed = createTestRepository();
    const turns = Array.from({length: 1000}, (_, index) => ({
      sourceText: `Sentence ${index + 1} is long enough to fill several lines of its card.`,
    }));
    await seed.storeSaved({ownerId: ACCOUNTS.staff.uid, turns});
    await phone.signIn();
    await phone.controls.setFontScale(fontScale);
    await seedConversations(phone, seed);
    await openHistory(phone);
    await phone.page.getByLabel('Search conversations').fill('sentence 700');

    await phone.page.getByTestId('search-match').click();

    const list = phone.page.getByTestId('history-turns');
    await expect(list.getByTestId('search-match')).toBeInViewport();
  });
}

test('scrolling History reaches the oldest conversation', async ({phone}) => {
  const seed = createTestRepository();
  for (let index = 0; index < 60; index++) {
    await seed.storeSaved({
      id: `saved-${index}`,
      ownerId: ACCOUNTS.staff.uid,
      startedAt: STARTED_AT + index,
      title: index === 0 ? 'Oldest' : null,
    });
  }
  await phone.signIn();
  await seedConversations(phone, seed);
  await openHistory(phone);
  await phone.page.getByTestId('history-row').first().hover();

  await expect(async () => {
    await phone.page.mouse.wheel(0, 2000);
    await expect(phone.getText('Oldest')).toBeInViewport({timeout: 500});
  }).toPass();
});
