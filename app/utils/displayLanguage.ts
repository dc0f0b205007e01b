import {findLanguage} from '../../contract/languages';
import {DISPLAY_LANGUAGES, type DisplayLanguage} from '../types/settings';

export function isDisplayLanguage(
  code: string | undefined,
): code is DisplayLanguage {
  return DISPLAY_LANGUAGES.some(displayLanguage => displayLanguage === code);
}

/** Returns the first of the phone's languages that the app is translated into, or English. */
export function findDisplayLanguage(preferredTags: string[]): DisplayLanguage {
  return (
    preferredTags.map(tag => findLanguage(tag)?.code).find(isDisplayLanguage) ??
    'en'
  );
}
