import type {LanguageCode} from '../../../contract/languages';
import {RESOURCES} from '../../../app/i18n/resources';
import {isDisplayLanguage} from '../../../app/utils/displayLanguage';

const VISITOR_NAMESPACES = ['common', 'session', 'guest'];
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
export const PLACEHOLDER = /{{.*?}}/g;

export interface LocaleString {
  /** The namespace and key, with any plural suffix: `common.turnCount_one`. */
  path: string;
  /** `path` without the plural suffix. */
  basePath: string;
  pluralCategory: string | undefined;
  text: string;
}

function flattenStrings(node: object, prefix: string): LocaleString[] {
  return Object.entries(node).flatMap(([key, value]) => {
    const path = prefix + key;
    if (typeof value !== 'string') {
      return flattenStrings(value, `${path}.`);
    }
    return {
      path,
      basePath: path.replace(PLURAL_SUFFIX, ''),
      pluralCategory: PLURAL_SUFFIX.exec(path)?.[1],
      text: value,
    };
  });
}

export function getStrings(code: LanguageCode): LocaleString[] {
  return flattenStrings(RESOURCES[code], '');
}

/** Returns the English strings that `code` must translate, with one entry for each plural key. */
export function getSourceStrings(code: LanguageCode): LocaleString[] {
  return getStrings('en')
    .filter(({pluralCategory = 'other'}) => pluralCategory === 'other')
    .filter(
      ({path}) =>
        isDisplayLanguage(code) ||
        VISITOR_NAMESPACES.includes(path.split('.')[0]),
    );
}
