import {getLocales} from 'react-native-localize';

export function getPreferredLanguageTags(): string[] {
  return getLocales().map(locale => locale.languageTag);
}
