import {expect} from '@playwright/test';
import type {LanguageCode} from '../../../contract/languages';
import {DIALOGUES} from '../../../dev/seed/dialogues';
import {createTestRepository} from '../../support/testConversations';
import {seedConversations} from '../support/seedConversations';
import {swipeRow} from '../support/swipeRow';
import {signIn} from './steps';
import type {Tour, TourContext} from './types';

const HOUR_MS = 3_600_000;

function createDialogue(dialogueIndex: number, langB: LanguageCode) {
  const turns = DIALOGUES[dialogueIndex].lines.map(({speaker, text}) => ({
    speaker,
    sourceText: text[speaker === 'A' ? 'en' : langB],
    translatedText: text[speaker === 'A' ? langB : 'en'],
  }));
  return {langB, turns};
}

async function openHistory({phone, t}: TourContext): Promise<void> {
  await phone.page
    .getByRole('button', {name: t('account:home.history')})
    .click();
}

export const tourHistory: Tour = async context => {
  const {phone, t, inspect} = context;
  const {uid: ownerId} = await signIn(context);
  await openHistory(context);
  await expect(phone.getText(t('history:empty.title'))).toBeVisible();
  await inspect('history-empty');

  const seed = createTestRepository();
  const conversations = [
    {...createDialogue(0, 'es'), hasAudio: true},
    {...createDialogue(1, 'vi'), title: 'Case 2041'},
    {...createDialogue(0, 'ar'), hasAudio: true},
    createDialogue(2, 'ko'),
  ];
  for (const [index, options] of conversations.entries()) {
    const startedAt = Date.now() - (1 + index * 11) * HOUR_MS;
    await seed.storeSaved({
      ...options,
      id: `saved-${index}`,
      ownerId,
      startedAt,
    });
  }
  await seedConversations(phone, seed);
  await openHistory(context);
  const firstRow = phone.page.getByTestId('history-row').first();
  await expect(firstRow).toBeVisible();
  await inspect('history');

  await firstRow.click();
  await phone.getButton(t('history:playback.playAll')).click();
  await inspect('history-detail-playing');
  await phone.getButton(t('common:back')).click();

  await phone.getButton(t('history:deleteAll.action')).click();
  await inspect('history-delete-all');
  await phone.getButton(t('common:cancel')).click();

  await swipeRow(firstRow, context.displayLanguage === 'ar' ? 'rtl' : 'ltr');
  await inspect('history-swiped');
  await phone.getButton(t('history:delete.action')).click();
  await inspect('history-delete');
  await phone.getButton(t('common:cancel')).click();

  const searchField = phone.page.getByLabel(t('history:search.label'));
  await searchField.fill('no such words');
  await expect(phone.getText(t('history:search.noMatchesTitle'))).toBeVisible();
  await inspect('history-no-matches');
  await searchField.fill('penicil');
  await expect(firstRow).toBeVisible();
  await inspect('history-search');

  await firstRow.click();
  await expect(
    phone.page.getByTestId('history-turns').getByTestId('search-match').first(),
  ).toBeVisible();
  await inspect('history-detail-match');
};

export const tourDamagedHistory: Tour = async context => {
  const {phone, t, inspect} = context;
  const {uid: ownerId} = await signIn(context);
  const seed = createTestRepository();
  const revision = {
    sourceText: 'Take fifty drops.',
    translatedText: 'خذ خمسين قطرة.',
  };
  const {turns} = await seed.storeSaved({
    id: 'room',
    ownerId,
    mode: 'room',
    langB: 'ar',
    hasAudio: true,
    startedAt: Date.now() - HOUR_MS,
    turns: [
      {
        roomSeq: 1,
        sourceText: 'Take fifteen drops.',
        translatedText: 'خذ خمس عشرة قطرة.',
        revisions: [{...revision, kind: 'edited'}],
      },
      {roomSeq: 2, sourceText: 'B12 مرة يوميًا.', translatedText: null},
      {sourceText: 'Yes.', translatedText: 'نعم.'},
      {},
    ],
  });
  await seed.device.fileSystem.removePath(turns[1].audioPath!);
  await seed.storeSaved({id: 'damaged', ownerId});
  seed.corruptRecords('v1/conversation/damaged');
  seed.corruptRecords('v1/turn/room/4');
  await seed.storeUnfinished({
    id: 'unfinished',
    ownerId,
    hasAudio: true,
    startedAt: Date.now() - 2 * HOUR_MS,
  });
  await seedConversations(phone, seed);
  await expect(phone.page.getByTestId('recovery-sheet')).toBeVisible();
  await inspect('recovery');

  await phone.page.getByText(t('session:end.saveText'), {exact: true}).click();
  await expect(phone.page.getByTestId('recovery-sheet')).toBeHidden();
  await openHistory(context);
  const firstRow = phone.page.getByTestId('history-row').first();
  await expect(firstRow).toBeVisible();
  await inspect('history-damaged');

  await firstRow.click();
  await expect(phone.getButton(t('history:rename.add'))).toBeVisible();
  await inspect('history-detail-damaged');

  await phone.getButton(t('history:rename.add')).click();
  await inspect('history-rename');

  const unreadableSeed = createTestRepository();
  await unreadableSeed.storeSaved({id: 'unreadable', ownerId});
  unreadableSeed.corruptRecords('v1/page');
  await seedConversations(phone, unreadableSeed);
  await openHistory(context);
  await expect(phone.getText(t('history:loadFailed.title'))).toBeVisible();
  await inspect('history-load-failed');
};
