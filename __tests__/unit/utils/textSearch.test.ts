import {createExcerpt, findMatchRange} from '../../../app/utils/textSearch';

function findMatchedText(text: string, query: string): string | null {
  const range = findMatchRange(text, query);
  return range && text.slice(range.start, range.end);
}

test.each([
  ['an omitted accent', '¿Toma medicación?', 'medicacion', 'medicación'],
  ['upper case', '¿Toma medicacion?', 'MEDICACIÓN', 'medicacion'],
  ['decomposed text', 'Un cafe\u0301 ya', 'café', 'cafe\u0301'],
  ['spaces around the query', 'My left  arm', ' left arm ', 'left  arm'],
  ['Vietnamese tones and đ', 'Tôi bị đau đầu', 'dau dau', 'đau đầu'],
  ['Turkish dotted and dotless i', 'İlaç ağrısı', 'ilac agrisi', 'İlaç ağrısı'],
  ['German ß', 'Mein Fuß tut weh', 'fuss', 'Fuß'],
  ['Russian ё', 'Мой ребёнок', 'ребенок', 'ребёнок'],
  ['a typographic apostrophe', 'I can’t', "can't", 'can’t'],
  ['a decomposed Hangul query', '심한 두통', '두통'.normalize('NFD'), '두통'],
  [
    'decomposed Hangul text',
    '심한 두통이'.normalize('NFD'),
    '두통',
    '두통'.normalize('NFD'),
  ],
  ['Arabic vowel marks', 'خُذْ دَوَاءً الآن', 'دواء', 'دَوَاءً'],
  ['an Arabic hamza', 'عندي ألم', 'الم', 'ألم'],
  ['Arabic-Indic digits', 'خذ ١٥ ملغ', '15', '١٥'],
  ['Persian letters on an Arabic keyboard', 'کمی درد', 'كمي', 'کمی'],
  ['full-width characters', 'ビタミンＢ１２です', 'b12', 'Ｂ１２'],
  ['half-width katakana', 'ガンの検査', 'ｶﾞﾝ', 'ガン'],
  ['a zero-width space in Khmer', 'ឈឺ\u200bក្បាល', 'ឈឺក្បាល', 'ឈឺ\u200bក្បាល'],
  ['an emoji before the match', '😀 Pain', 'pain', 'Pain'],
])('matches across %s', (_name, text, query, expectedText) => {
  expect(findMatchedText(text, query)).toBe(expectedText);
});

test.each([
  ['a Thai tone mark', 'ม้า', 'มา'],
  ['a Thai vowel sign', 'กิน', 'กน'],
  ['a Devanagari vowel sign', 'कुल', 'कल'],
  ['a Devanagari nukta', 'ज़रा', 'जरा'],
  ['a Bengali vowel sign', 'চুল', 'চল'],
  ['a Burmese vowel sign', 'ကုသ', 'ကသ'],
  ['a Khmer subscript consonant', 'ក្បាល', 'កបាល'],
  ['a Japanese voicing mark', 'かぎ', 'かき'],
  ['a Hangul final consonant', '간', '가'],
  ['the Cyrillic short i', 'мой', 'мои'],
])('%s changes the letter', (_name, text, query) => {
  expect(findMatchRange(text, query)).toBeNull();
  expect(findMatchRange(query, text)).toBeNull();
});

test.each(['(', '[', '\\', '.*', '+', '$&', '?'])(
  'the query %j is literal text',
  query => {
    expect(findMatchedText(`before ${query} after`, query)).toBe(query);
    expect(findMatchRange('plain words', query)).toBeNull();
  },
);

test.each(['', '  ', '\u0301'])('the blank query %j has no range', query => {
  expect(findMatchRange('Any text', query)).toBeNull();
});

test.each([
  ['Take it with food', 'food', 'Take it with food'],
  ['Take one tablet twice a day with food', 'food', '…twice a day with food'],
  [`${'药'.repeat(30)}发烧了`, '发烧', '…发烧了'],
])('the excerpt of %j for %j is %j', (text, query, expectedExcerpt) => {
  expect(createExcerpt(text, query)).toBe(expectedExcerpt);
});
