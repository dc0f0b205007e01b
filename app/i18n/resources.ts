import * as ar from './locales/ar';
import * as en from './locales/en';
import * as es from './locales/es';
import * as ko from './locales/ko';

/** Every locale has `common`, `session` and `guest`. Only display languages have the other namespaces. */
export const RESOURCES = {
  en,
  ko,
  es,
  ar,
};
