import './removeNativePluralRules';
import {createI18n} from '../../../app/i18n/createI18n';
import {RESOURCES} from '../../../app/i18n/resources';
import {LANGUAGE_CODES} from '../../../contract/languages';

const i18n = createI18n();

test('installs the polyfill on an engine without Intl.PluralRules', () => {
  expect(Intl.PluralRules).toHaveProperty('polyfill', true);
});

test('the polyfill has rules for every catalog language', () => {
  expect(Intl.PluralRules.supportedLocalesOf(LANGUAGE_CODES)).toEqual(
    LANGUAGE_CODES,
  );
});

test.each(LANGUAGE_CODES)('resolves %s to its own locale', code => {
  expect(i18n.t('session:notice.visitorTitle', {lng: code})).toBe(
    RESOURCES[code].session.notice.visitorTitle,
  );
});

test.each(LANGUAGE_CODES)('%s never falls back to an English plural', code => {
  const usedLanguages = [0, 1, 2, 3, 4, 11, 21, 100, 1_000_000].map(
    count =>
      i18n.t('turnCount', {lng: code, count, returnDetails: true}).usedLng,
  );

  expect(new Set(usedLanguages)).toEqual(new Set([code]));
});

test.each([
  ['en', 1, '1 turn'],
  ['en', 2, '2 turns'],
  ['es', 0, '0 frases'],
  ['fr', 0, '0 phrase'],
  ['ru', 21, '21 фраза'],
  ['ru', 3, '3 фразы'],
  ['ru', 11, '11 фраз'],
  ['ar', 0, 'لا جمل'],
  ['ar', 1, 'جملة واحدة'],
  ['ar', 2, 'جملتان'],
  ['ar', 3, '3 جمل'],
  ['ar', 11, '11 جملة'],
  ['fil', 3, '3 pangungusap'],
  ['fil', 4, '4 na pangungusap'],
  ['ko', 1, '1문장'],
  ['zh-Hant', 2, '2 句'],
])('%s formats a turn count of %i as "%s"', (lng, count, expected) => {
  expect(i18n.t('turnCount', {lng, count})).toBe(expected);
});
