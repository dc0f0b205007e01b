import {createI18n} from '../../../app/i18n/createI18n';
import type {DisplayLanguage} from '../../../app/types/settings';
import type {PhoneOptions} from '../support/fixtures';
import type {Phone} from '../support/phone';
import type {Tour} from './types';

/** Covers the slide of a sheet and the fade of its backdrop. */
const ANIMATION_TIMEOUT_MS = 400;

export interface Variant extends PhoneOptions {
  displayLanguage?: DisplayLanguage;
  fontScale?: number;
}

export async function runTour(
  tour: Tour,
  {displayLanguage = 'en', fontScale = 1, ...phoneOptions}: Variant,
  openPhone: (options: PhoneOptions) => Promise<Phone>,
  inspect: (stateName: string, phone: Phone) => Promise<void>,
): Promise<void> {
  const i18n = createI18n();
  await i18n.changeLanguage(displayLanguage);

  async function openVariantPhone(): Promise<Phone> {
    const newPhone = await openPhone({
      ...phoneOptions,
      locale: displayLanguage,
    });
    await newPhone.controls.setFontScale(fontScale);
    return newPhone;
  }

  const phone = await openVariantPhone();
  await tour({
    phone,
    openPhone: openVariantPhone,
    t: i18n.t,
    displayLanguage,
    async inspect(stateName, target = phone) {
      await target.page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await inspect(stateName, target);
    },
  });
}
