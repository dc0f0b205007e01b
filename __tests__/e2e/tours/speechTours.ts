import {expect} from '@playwright/test';
import {MAX_UTTERANCE_MS} from '../../../app/interpretation/speech/MicPress';
import {signIn, speakDialogue, startSession} from './steps';
import type {Tour} from './types';

export const tourRecordingAndReadAloud: Tour = async context => {
  const {phone, t, inspect} = context;
  await signIn(context);
  await startSession(context);
  await phone.page.getByTestId('decline-recording').click();
  await inspect('session-voice-declined');

  await phone.controls.setFreeBytes(0);
  await speakDialogue(context, 2);
  await expect(phone.getText(t('session:status.storageFull'))).toBeVisible();
  await phone.getButton(t('session:turn.readAloud')).last().click();
  await inspect('session-reading-storage-full');

  await phone.controls.openDeepLink('maju://join');
  await expect(phone.getText(t('rooms:link.sessionRunning'))).toBeVisible();
  await inspect('session-toast');
};

export const tourRecognition: Tour = async context => {
  const {phone, t, inspect} = context;
  await signIn(context);
  await phone.page.clock.install();
  await startSession(context);

  await phone.controls.queueRecognitionResults([
    {delayMs: 100, text: 'Take fifty drops.', isFinal: false},
    {delayMs: 3000, text: 'Take fifteen drops.', isFinal: true},
  ]);
  await phone.pressMic('A');
  await expect(phone.getText(t('session:turn.corrected')).last()).toBeVisible();
  await phone.page.clock.fastForward(MAX_UTTERANCE_MS - 8000);
  await inspect('session-corrected-countdown');
  await phone.releaseMic();

  await phone.controls.queueRecognitionError('microphoneBusy');
  await phone.getMic('A').click();
  await expect(phone.getText(t('session:status.microphoneBusy'))).toBeVisible();
  await phone.controls.queueRecognitionError('languageUnavailable');
  await phone.getMic('B').click();
  await expect(
    phone.getText(t('session:status.recognizerUnavailable', {lng: 'es'})),
  ).toBeVisible();
  await inspect('session-mic-problems');

  await phone.page.getByTestId('end-session').click();
  await phone.page.getByText(t('session:end.saveText'), {exact: true}).click();
  await expect(phone.getButton(t('account:home.start'))).toBeVisible();
  await inspect('home-saved-without-recognizer');
};
