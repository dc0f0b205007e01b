export type TextDirection = 'ltr' | 'rtl';

interface CatalogEntry {
  nativeName: string;
  direction: TextDirection;
  /** Region-qualified locale for the phone's speech recognizer. */
  recognizerLocale: string;
  /** Cloud Translation language code. */
  translationCode: string;
  /** Cloud Text-to-Speech language code, or null when the service has no voice. */
  voiceCode: string | null;
}

function createEntry(
  nativeName: string,
  recognizerLocale: string,
  translationCode: string,
  voiceCode: string | null,
  direction: TextDirection = 'ltr',
): CatalogEntry {
  return {nativeName, recognizerLocale, translationCode, voiceCode, direction};
}

const CATALOG = {
  en: createEntry('English', 'en-US', 'en', 'en-US'),
  ko: createEntry('한국어', 'ko-KR', 'ko', 'ko-KR'),
  es: createEntry('Español', 'es-US', 'es', 'es-US'),
  fr: createEntry('Français', 'fr-FR', 'fr', 'fr-FR'),
  de: createEntry('Deutsch', 'de-DE', 'de', 'de-DE'),
  pt: createEntry('Português', 'pt-BR', 'pt', 'pt-BR'),
  ru: createEntry('Русский', 'ru-RU', 'ru', 'ru-RU'),
  uk: createEntry('Українська', 'uk-UA', 'uk', 'uk-UA'),
  tr: createEntry('Türkçe', 'tr-TR', 'tr', 'tr-TR'),
  ar: createEntry('العربية', 'ar-SA', 'ar', 'ar-XA', 'rtl'),
  fa: createEntry('فارسی', 'fa-IR', 'fa', null, 'rtl'),
  ur: createEntry('اردو', 'ur-PK', 'ur', 'ur-IN', 'rtl'),
  hi: createEntry('हिन्दी', 'hi-IN', 'hi', 'hi-IN'),
  bn: createEntry('বাংলা', 'bn-BD', 'bn', 'bn-IN'),
  ne: createEntry('नेपाली', 'ne-NP', 'ne', null),
  'zh-Hans': createEntry('中文（简体）', 'zh-CN', 'zh-CN', 'cmn-CN'),
  'zh-Hant': createEntry('中文（繁體）', 'zh-TW', 'zh-TW', 'cmn-TW'),
  ja: createEntry('日本語', 'ja-JP', 'ja', 'ja-JP'),
  vi: createEntry('Tiếng Việt', 'vi-VN', 'vi', 'vi-VN'),
  th: createEntry('ไทย', 'th-TH', 'th', 'th-TH'),
  id: createEntry('Bahasa Indonesia', 'id-ID', 'id', 'id-ID'),
  fil: createEntry('Filipino', 'fil-PH', 'fil', 'fil-PH'),
  km: createEntry('ខ្មែរ', 'km-KH', 'km', null),
  my: createEntry('မြန်မာ', 'my-MM', 'my', null),
  mn: createEntry('Монгол', 'mn-MN', 'mn', null),
  uz: createEntry('Oʻzbekcha', 'uz-UZ', 'uz', null),
};

/** A key of the catalog. A language tag is a code with an optional region, such as `es-MX`. */
export type LanguageCode = keyof typeof CATALOG;

export const LANGUAGE_CODES = Object.keys(CATALOG) as LanguageCode[];

export interface Language extends CatalogEntry {
  code: LanguageCode;
  /** The canonical BCP-47 tag. */
  tag: string;
}

const TAG_PATTERN = /^([a-z]{2,3})(?:-([a-z]{4}))?(?:-([a-z]{2}|\d{3}))?$/;
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];
/** Codes that Android and older documents use for a catalog language. */
const LEGACY_CODES: Record<string, LanguageCode> = {tl: 'fil', in: 'id'};

function getChineseCode(script?: string, region = ''): LanguageCode {
  const isTraditional = script
    ? script === 'hant'
    : TRADITIONAL_CHINESE_REGIONS.includes(region);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Accepts a tag as people type it (`KO`, `en_us`, ` zh-CN`). Returns null outside the catalog. */
export function findLanguage(input: string): Language | null {
  const match = TAG_PATTERN.exec(input.trim().toLowerCase().replace(/_/g, '-'));
  if (!match) {
    return null;
  }
  const [, subtag, script] = match;
  const region = match[3]?.toUpperCase();
  if (subtag === 'zh') {
    const code = getChineseCode(script, region);
    return {...CATALOG[code], code, tag: code};
  }
  const code =
    LEGACY_CODES[subtag] ?? LANGUAGE_CODES.find(entry => entry === subtag);
  if (!code) {
    return null;
  }
  if (!region) {
    return {...CATALOG[code], code, tag: code};
  }
  const tag = `${code}-${region}`;
  return {...CATALOG[code], code, tag, recognizerLocale: tag};
}

/** Like `findLanguage`, for a tag that has already been validated. */
export function getLanguage(tag: string): Language {
  const language = findLanguage(tag);
  if (!language) {
    throw new Error(`language tag "${tag}" is not in the catalog`);
  }
  return language;
}

/** Compares without the region, because `es` and `es-MX` translate identically. */
export function isSameLanguage(firstTag: string, secondTag: string): boolean {
  return getLanguage(firstTag).code === getLanguage(secondTag).code;
}
