// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import {RESOURCES} from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof RESOURCES.en;
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  instance.init({
    resources: RESOURCES,
    lng: 'en',
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}
