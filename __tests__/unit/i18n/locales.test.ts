import './removeNativePluralRules';
import 'intl-pluralrules';
import {RESOURCES} from '../../../app/i18n/resources';
import {LANGUAGE_CODES, type LanguageCode} from '../../../contract/languages';
import {
  getSourceStrings,
  getStrings,
  PLACEHOLDER,
  type LocaleString,
} from './localeStrings';

/** Product names, symbols and examples that every script writes in Latin letters. */
const LATIN_TERMS = /Maju|Google|Apple|QR|MB|A–Z|name@example\.org/g;
const SAMPLE_COUNTS = Array.from({length: 201}, (_, count) => count);

function findPlaceholders(text: string): string[] {
  return [...(text.match(PLACEHOLDER) ?? [])].sort();
}

function hasLatinScript(code: LanguageCode): boolean {
  return new Intl.Locale(code).maximize().script === 'Latn';
}

/** A form that only one count selects may spell that count out, as the Arabic dual does. */
function isCountSpelledOut(
  code: LanguageCode,
  {pluralCategory, text}: LocaleString,
): boolean {
  if (!pluralCategory || text.includes('{{count}}')) {
    return false;
  }
  const rules = new Intl.PluralRules(code);
  const matchingCounts = SAMPLE_COUNTS.filter(
    count => rules.select(count) === pluralCategory,
  );
  return matchingCounts.length === 1;
}

describe.each(LANGUAGE_CODES)('%s', code => {
  const strings = getStrings(code);
  const sourceStrings = getSourceStrings(code);

  test('has exactly the English keys, in each of its plural categories', () => {
    const {pluralCategories} = new Intl.PluralRules(code).resolvedOptions();
    const expectedPaths = sourceStrings.flatMap(({basePath, pluralCategory}) =>
      pluralCategory
        ? pluralCategories.map(category => `${basePath}_${category}`)
        : basePath,
    );

    expect(strings.map(({path}) => path).sort()).toEqual(expectedPaths.sort());
  });

  test('has exactly the English placeholders', () => {
    const mismatches = sourceStrings.flatMap(source =>
      strings
        .filter(({basePath}) => basePath === source.basePath)
        .filter(translation => {
          const expected = findPlaceholders(source.text).filter(
            placeholder =>
              placeholder !== '{{count}}' ||
              !isCountSpelledOut(code, translation),
          );
          return findPlaceholders(translation.text).join() !== expected.join();
        }),
    );

    expect(mismatches).toEqual([]);
  });

  test('has no empty string', () => {
    expect(strings.filter(({text}) => text.trim() === '')).toEqual([]);
  });
});

test.each(LANGUAGE_CODES.filter(code => !hasLatinScript(code)))(
  '%s has no English word left',
  code => {
    const untranslated = getStrings(code).filter(({text}) =>
      /[a-z]/i.test(text.replace(PLACEHOLDER, '').replace(LATIN_TERMS, '')),
    );

    expect(untranslated).toEqual([]);
  },
);

// Thai has no full stop. It separates sentences with the space that joins the lines.
test.each(LANGUAGE_CODES.filter(code => code !== 'th'))(
  '%s ends each spoken line of the opening notice with a full stop',
  code => {
    const {automatic, outsideServices, audioMayBeSaved, audioDeclined} =
      RESOURCES[code].session.notice;
    const lines = [automatic, outsideServices, audioMayBeSaved, audioDeclined];

    expect(lines.filter(line => !/[.。۔।។။]$/.test(line))).toEqual([]);
  },
);
