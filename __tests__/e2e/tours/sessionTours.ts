import {expect} from '@playwright/test';
import {setProviderControls} from '../../../dev/functions/providerControls';
import {selectSettings, signIn, speakDialogue, startSession} from './steps';
import type {Tour} from './types';

export const tourSession: Tour = async context => {
  const {phone, t, inspect} = context;
  await signIn(context);
  await startSession(context);
  await inspect('session-notice');

  await speakDialogue(context, 3);
  await inspect('session');

  // Growing text keeps the sentence open while it is inspected.
  const words =
    'Sí, a la penicilina y a la aspirina desde que era muy pequeña'.split(' ');
  await phone.controls.queueRecognitionResults(
    words.map((_word, index) => ({
      delayMs: 300,
      text: words.slice(0, index + 1).join(' '),
      isFinal: false,
    })),
  );
  await phone.pressMic('B');
  await expect(phone.page.getByTestId('partial-B')).toContainText('la');
  await inspect('session-visitor-speaking');
  await phone.releaseMic();

  await phone.page.getByTestId('end-session').click();
  await expect(phone.page.getByTestId('end-sheet')).toBeVisible();
  await inspect('session-end');

  await phone.getButton(t('session:end.discard')).click();
  await inspect('session-discard');
};

export const tourSentenceCheck: Tour = async context => {
  const {phone, t, inspect} = context;
  await signIn(context);
  await startSession(context);
  await speakDialogue(context, 2);

  await phone.getPane('B').getByText('Me duele el pecho').click();
  await expect(phone.getPane('B').getByRole('progressbar')).toHaveCount(0);
  await inspect('session-visitor-check');
  await phone.getButton(t('common:close', {lng: 'es'})).click();

  await phone.page.getByTestId('notice-B').click();
  await inspect('session-notice-reopened');

  await phone.speak('A', 'Are you allergic to any medication?');
  await phone.getPane('A').getByText('Are you allergic').click();
  await expect(
    phone.getText('Are you allergic to any medication?'),
  ).toHaveCount(3);
  await inspect('session-check');

  await phone.getButton(t('session:check.edit')).click();
  await phone.page
    .getByTestId('compose-text')
    .fill('Take one tablet twice a day.');
  await inspect('compose');

  await phone.getButton(t('common:back')).click();
  await inspect('compose-discard');
  await phone.getButton(t('session:compose.keepTyping')).click();

  await phone.page.getByTestId('compose-send').click();
  await expect(phone.getText('Tome una')).toBeVisible();
  await inspect('session-edited');
};

export const tourSessionFailures: Tour = async context => {
  const {phone, t, inspect} = context;
  const {uid} = await signIn(context, 'vi');
  await startSession(context);
  await speakDialogue(context, 2, 'vi');

  await setProviderControls(uid, {shouldFailSynthesize: true});
  await phone
    .getPane('A')
    .getByRole('button', {name: t('session:turn.readAloud')})
    .click();
  await expect(phone.getText(t('session:turn.readAloudFailed'))).toBeVisible();
  await inspect('session-read-aloud-failed');

  await setProviderControls(uid, {
    shouldFailTranslate: true,
    translateDelayMs: 2500,
  });
  await phone.speak('B', 'Hai viên paracetamol.');
  await inspect('session-translating');
  await expect(
    phone.getText(t('session:turn.translationFailed')),
  ).toBeVisible();

  await phone.controls.queueRecognitionResults([]);
  await phone.pressMic('A');
  await phone.releaseMic();
  await inspect('session-nothing-heard');

  await phone.controls.setPermission('microphone', 'denied');
  await inspect('session-permission-denied');

  await phone.page.clock.install();
  await phone.controls.setNetworkConnected(false);
  await inspect('session-offline');

  await phone.page.clock.fastForward(130_000);
  await expect(phone.getText(t('session:status.lost'))).toBeVisible();
  await inspect('session-connection-lost');
};

export const tourLargestSubtitles: Tour = async context => {
  const {t, inspect} = context;
  await signIn(context, 'ar');
  await selectSettings(context, [
    t('account:settings.subtitleSizeStep', {size: 5}),
  ]);
  await startSession(context);
  await speakDialogue(context, 2, 'ar');
  await inspect('session-size-5-right-to-left');
};

export const tourUprightLayout: Tour = async context => {
  const {t, inspect} = context;
  await signIn(context, 'ko');
  await selectSettings(context, [t('account:settings.layouts.splitUpright')]);
  await startSession(context);
  await speakDialogue(context, 3, 'ko');
  await inspect('session-upright');
};

export const tourStackedLayout: Tour = async context => {
  const {phone, t, inspect} = context;
  await signIn(context);
  await selectSettings(context, [t('account:settings.layouts.stacked')]);
  await startSession(context);
  await inspect('session-stacked-notice');

  await speakDialogue(context, 4);
  await inspect('session-stacked');

  await phone.page.getByTestId('compose-A').click();
  await inspect('compose-stacked');
};
