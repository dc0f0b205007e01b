import {expect} from '@playwright/test';
import type {Speaker} from '../../../app/types/conversation';
import type {LanguageCode} from '../../../contract/languages';
import {DEV_PASSWORD} from '../../../dev/seed/accounts';
import {createStaffAccount} from '../../../dev/seed/admin';
import {DIALOGUES} from '../../../dev/seed/dialogues';
import type {TourContext} from './types';

export async function submitSignIn(
  {phone, t}: TourContext,
  email: string,
): Promise<void> {
  await phone.page.getByLabel(t('account:signIn.email')).fill(email);
  await phone.page
    .getByLabel(t('account:signIn.password'), {exact: true})
    .fill(DEV_PASSWORD);
  await phone.getButton(t('account:signIn.submit')).click();
}

/** Signs in to a new account, whose providers a tour may fail without affecting another. */
export async function signIn(
  context: TourContext,
  visitorLanguage: LanguageCode = 'es',
) {
  const account = await createStaffAccount({
    defaultVisitorLanguage: visitorLanguage,
  });
  await submitSignIn(context, account.email);
  await expect(
    context.phone.getButton(context.t('account:home.start')),
  ).toBeVisible();
  return account;
}

export async function selectSettings(
  {phone, t}: TourContext,
  optionNames: string[],
): Promise<void> {
  await phone.getButton(t('account:settings.title')).click();
  for (const name of optionNames) {
    await phone.page.getByRole('radio', {name, exact: true}).click();
  }
  await phone.getButton(t('common:back')).click();
}

export async function startSession({phone, t}: TourContext): Promise<void> {
  await phone.getButton(t('account:home.start')).click();
  await expect(phone.getMic('A')).toBeEnabled();
}

/** Speaks the first lines of a dialogue, and waits for each translation. */
export async function speakDialogue(
  {phone}: TourContext,
  lineCount: number,
  visitorLanguage: LanguageCode = 'es',
  dialogue = DIALOGUES[0],
): Promise<void> {
  const languages: Record<Speaker, LanguageCode> = {
    A: 'en',
    B: visitorLanguage,
  };
  for (const {speaker, text} of dialogue.lines.slice(0, lineCount)) {
    await phone.speak(speaker, text[languages[speaker]] ?? '');
    await expect(
      phone.getText(text[languages[speaker === 'A' ? 'B' : 'A']] ?? ''),
    ).toHaveCount(1);
  }
}
