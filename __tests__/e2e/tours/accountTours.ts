import {expect} from '@playwright/test';
import {ACCOUNTS} from '../../../dev/seed/accounts';
import {selectSettings, signIn, submitSignIn} from './steps';
import type {Tour} from './types';

export const tourSignIn: Tour = async context => {
  const {phone, t, inspect} = context;
  await expect(phone.getButton(t('account:signIn.submit'))).toBeVisible();
  await inspect('sign-in');

  await phone.getButton(t('account:signIn.submit')).click();
  await inspect('sign-in-missing-fields');

  await submitSignIn(context, ACCOUNTS.disabled.email);
  await expect(
    phone.getText(t('account:problem.accountInactive')),
  ).toBeVisible();
  await inspect('sign-in-inactive');
};

export const tourHomeAndSettings: Tour = async context => {
  const {phone, t, inspect} = context;
  await submitSignIn(context, ACCOUNTS.staff.email);
  await expect(phone.getButton(t('account:home.start'))).toBeVisible();
  await inspect('home');

  await phone.page
    .getByRole('button', {name: t('account:home.visitorLanguage')})
    .click();
  await inspect('home-language-picker');
  await phone.page.getByRole('radio', {name: t('languages:es')}).click();

  await phone.getButton(t('account:settings.title')).click();
  await inspect('settings');

  await phone.getText(t('account:settings.appLanguage')).click();
  await inspect('settings-app-language');
  await phone.page.keyboard.press('Escape');

  await phone.getText(t('account:settings.signOut')).scrollIntoViewIfNeeded();
  await inspect('settings-end');
  await phone.getText(t('account:settings.signOut')).click();
  await inspect('settings-sign-out');
};

export const tourHomePreview: Tour = async context => {
  const {t, inspect} = context;
  await signIn(context, 'ar');
  await selectSettings(context, [
    t('account:settings.layouts.splitUpright'),
    t('account:settings.subtitleSizeStep', {size: 5}),
  ]);
  await inspect('home-upright-size-5');

  await selectSettings(context, [
    t('account:settings.layouts.stacked'),
    t('account:settings.subtitleSizeStep', {size: 3}),
  ]);
  await inspect('home-stacked');
};
