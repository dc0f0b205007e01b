import {
  findLanguage,
  getLanguage,
  isSameLanguage,
  LANGUAGE_CODES,
} from '../../../contract/languages';

test.each([
  ['KO', 'ko'],
  ['en_us', 'en-US'],
  [' zh-CN', 'zh-Hans'],
  ['zh', 'zh-Hans'],
  ['zh-Hant-HK', 'zh-Hant'],
  ['es-419', 'es-419'],
  ['tl', 'fil'],
])('"%s" is normalized to %s', (input, expectedTag) => {
  expect(findLanguage(input)?.tag).toBe(expectedTag);
});

test.each(['', 'xx', 'Spanish', 'en-', 'constructor'])(
  '"%s" is not in the catalog',
  input => {
    expect(findLanguage(input)).toBeNull();
  },
);

test.each(['zh-Hant', 'zh-TW'])(
  '%s uses traditional script in recognition, translation and voice',
  tag => {
    expect(getLanguage(tag)).toMatchObject({
      recognizerLocale: 'zh-TW',
      translationCode: 'zh-TW',
      voiceCode: 'cmn-TW',
    });
  },
);

test('a regional tag keeps its region for recognition only', () => {
  expect(getLanguage('ar-EG')).toMatchObject({
    recognizerLocale: 'ar-EG',
    translationCode: 'ar',
  });
});

test('tags that differ only in region are the same language', () => {
  expect(isSameLanguage('es', 'es-MX')).toBe(true);
});

test('every catalog code is its own canonical tag', () => {
  expect(LANGUAGE_CODES.map(code => getLanguage(code).tag)).toEqual(
    LANGUAGE_CODES,
  );
});
