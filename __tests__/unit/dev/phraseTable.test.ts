import type {LanguageCode} from '../../../contract/languages';
import {translatePhrase} from '../../../dev/functions/phraseTable';
import {INSTITUTIONS} from '../../../dev/seed/accounts';
import {DIALOGUES} from '../../../dev/seed/dialogues';

const SEEDED_LANGUAGES = [
  ...new Set([
    ...INSTITUTIONS.riverside.languages,
    ...INSTITUTIONS.harbor.languages,
  ]),
] as LanguageCode[];

test.each(SEEDED_LANGUAGES)(
  'every scripted line translates from %s into every seeded language',
  source => {
    for (const {text} of DIALOGUES.flatMap(({lines}) => lines)) {
      for (const target of SEEDED_LANGUAGES) {
        expect(translatePhrase(text[source]!, source, target)).toBe(
          text[target],
        );
      }
    }
  },
);

test('a lookup ignores case and punctuation', () => {
  expect(translatePhrase('CON COMIDA', 'es', 'en')).toBe('With food?');
});

test('other text is marked with the target language', () => {
  expect(translatePhrase('fifteen', 'en', 'es')).toBe('[es] fifteen');
});
